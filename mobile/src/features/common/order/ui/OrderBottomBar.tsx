import { getOtherRole, isOrderEnded, type Order } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { BottomBar, IconButton } from '@/shared/ui';
import { useMaskedCall } from '../model/useMaskedCall';

/** The chat and call buttons, beside the main button in `children`. */
export function OrderBottomBar({ order, children }: { order: Order; children: ReactNode }) {
  const { t } = useTranslation('order');
  const navigation = useAppNavigation();
  const otherRole = getOtherRole(useRole());
  const maskedCall = useMaskedCall(order.id);

  function openThread(): void {
    // `pop` returns to the thread that led here instead of stacking a second copy.
    navigation.navigate(
      'Thread',
      { loadId: order.load_id, driverId: order.driver_id },
      { pop: true },
    );
  }

  const contactButtons = (
    <>
      <IconButton
        variant="outline"
        icon="chatbubble-ellipses-outline"
        label={t(`chat.${otherRole}`)}
        onPress={openThread}
      />
      {!isOrderEnded(order) && (
        <IconButton
          variant="outline"
          icon="call-outline"
          label={t(`call.${otherRole}`)}
          loading={maskedCall.isPending}
          disabled={maskedCall.isOffline}
          onPress={() => void maskedCall.startCall()}
        />
      )}
    </>
  );
  return <BottomBar leading={contactButtons}>{children}</BottomBar>;
}
