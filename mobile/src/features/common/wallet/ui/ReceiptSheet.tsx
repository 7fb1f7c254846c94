import type { WalletTxn } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Sheet } from '@/shared/ui';
import { TxnReceipt } from './TxnReceipt';

/** The sheet is open while it is mounted. */
export function ReceiptSheet({ txn, onClose }: { txn: WalletTxn; onClose: () => void }) {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const orderId = txn.order_id;

  return (
    <Sheet title={t('receipt.title')} onClose={onClose}>
      <TxnReceipt txn={txn} />
      {orderId !== null && (
        <Button
          variant="secondary"
          label={t('receipt.viewOrder')}
          onPress={() => {
            onClose();
            navigation.navigate('Order', { orderId });
          }}
        />
      )}
    </Sheet>
  );
}
