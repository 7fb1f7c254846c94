import { Linking } from 'react-native';
import { useCall, useErrorMessage } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useToast } from '@/shared/ui';

export function useMaskedCall(orderId: string) {
  const { t } = useTranslation('order');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { send, isPending, isOffline } = useCall('startMaskedCall');

  async function startCall(): Promise<void> {
    const outcome = await send({ order_id: orderId });
    if (!outcome.ok) {
      const code = outcome.error.refusal?.code;
      const hasOwnMessage = code === 'order_state_changed' || code === 'limit_reached';
      showToast(hasOwnMessage ? getErrorMessage(outcome.error) : t('call.failed'), 'danger');
      return;
    }
    const proxyNumber = outcome.result.proxy_number;
    await Linking.openURL(`tel:${proxyNumber}`).catch(() =>
      showToast(t('call.noDialer', { number: proxyNumber }), 'info'),
    );
  }

  return { startCall, isPending, isOffline };
}
