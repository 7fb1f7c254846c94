import {
  AUTO_RELEASE_DELAY_MS,
  getShipperTotal,
  HOUR_MS,
  splitPayment,
  type Order,
} from '@camelbell/domain';
import { useChargeRows } from '@/features/common/order';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useOwnWallet } from '@/shared/session';
import { Badge, ErrorNotice, FactGrid, Notice, Receipt, Sheet, Stack, Text } from '@/shared/ui';
import { isPaymentUnresolved } from '../lib/paymentPhase';
import { useInsurance } from '../model/useInsurance';
import type { Payment } from '../model/usePayment';
import { CargoValueDialog } from './CargoValueDialog';
import { InsuranceRow } from './InsuranceRow';
import { PaymentButtons } from './PaymentButtons';
import { PaymentNotice } from './PaymentNotice';

const RELEASE_HOURS = String(AUTO_RELEASE_DELAY_MS / HOUR_MS);

interface PaymentSheetProps {
  order: Order;
  now: number;
  payment: Payment;
  onClose: () => void;
}

/** The sheet is open while it is mounted. */
export function PaymentSheet({ order, now, payment, onClose }: PaymentSheetProps) {
  const { t } = useTranslation(['payment', 'common', 'errors']);
  const { formatCountdown, formatLane, formatYuan } = useFormat();
  const { data: wallet } = useOwnWallet();
  const insurance = useInsurance(order);
  const getChargeRows = useChargeRows();

  const totalCny = getShipperTotal(order);
  const split = wallet ? splitPayment(totalCny, wallet.available_cny) : null;
  const showsTerms = payment.isPaying || !isPaymentUnresolved(payment.phase);
  const isBlocked = payment.isOffline || insurance.isPending;
  const timeLeft = t('timeLeft', { time: formatCountdown(order.payment_due_at - now) });

  return (
    <>
      <Sheet title={t('title')} dismissible={!payment.isPaying} onClose={onClose}>
        <Stack testID="payment-sheet">
          <Receipt
            caption={formatLane(order.load)}
            amount={totalCny}
            badge={<Badge tone="warning" icon="time-outline" label={timeLeft} />}
            rows={getChargeRows(order)}
            total={{ label: t('common:money.total'), value: totalCny, testID: 'charge-total' }}
          />
          {showsTerms && split && (
            <FactGrid
              facts={[
                { label: t('fromWallet'), value: formatYuan(split.fromWalletCny) },
                { label: t('fromBank'), value: formatYuan(split.shortfallCny) },
              ]}
            />
          )}
          {showsTerms && (
            <InsuranceRow
              order={order}
              insurance={insurance}
              disabled={isBlocked || payment.isPaying}
            />
          )}
          <PaymentNotice order={order} payment={payment} />
          {payment.isOffline && (
            <Notice tone="warning" icon="cloud-offline" message={t('errors:offline')} />
          )}
          <ErrorNotice message={payment.refusalMessage} />
          <Stack gap="sm">
            <PaymentButtons payment={payment} totalCny={totalCny} disabled={isBlocked} />
            <Text variant="meta" tone="secondary" align="center">
              {t('escrowTerms', { hours: RELEASE_HOURS })}
            </Text>
          </Stack>
        </Stack>
      </Sheet>
      {insurance.isEditing && <CargoValueDialog insurance={insurance} />}
    </>
  );
}
