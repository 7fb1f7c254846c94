import type { Load } from '@camelbell/domain';
import { OpenOrderButton } from '@/features/common/threads';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { BottomBar, Button, type Action } from '@/shared/ui';

/** The bottom bar of a booked, cancelled or expired load. */
export function ClosedLoadBar({ load }: { load: Load }) {
  const { t } = useTranslation('shipments');
  const navigation = useAppNavigation();
  const orderId = load.order_id;
  const repostAction: Action = {
    label: t('postAgain'),
    onPress: () => navigation.navigate('PostLoad', { repostLoadId: load.id }),
  };

  if (orderId === null) {
    return (
      <BottomBar>
        <Button {...repostAction} />
      </BottomBar>
    );
  }
  return (
    <BottomBar leading={<Button variant="outline" {...repostAction} />}>
      <OpenOrderButton orderId={orderId} />
    </BottomBar>
  );
}
