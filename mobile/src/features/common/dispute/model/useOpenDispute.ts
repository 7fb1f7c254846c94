import type { Order } from '@camelbell/domain';
import { useCall } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useConfirm } from '@/shared/ui';
import { appendPhrase, getStatementDraftKey } from '../lib/statements';
import { useStatementForm } from './useStatementForm';

export function useOpenDispute(order: Order) {
  const { t } = useTranslation('dispute');
  const confirm = useConfirm();
  const { send, isOffline, errorMessage } = useCall('openDispute');

  const form = useStatementForm(getStatementDraftKey(order), async (reason) => {
    const isConfirmed = await confirm({
      title: t('open.confirmTitle'),
      body: t('open.confirmBody'),
      rows: [{ label: t('open.frozenAmount'), value: order.escrow_cny }],
      confirmLabel: t('open.submit'),
      destructive: true,
    });
    return isConfirmed && (await send({ order_id: order.id, reason })).ok;
  });

  return {
    form,
    addPhrase: (phrase: string) => form.setFieldValue('text', (text) => appendPhrase(text, phrase)),
    isOffline,
    errorMessage,
  };
}
