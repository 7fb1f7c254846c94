import type { Order } from '@camelbell/domain';
import { useCall } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { ErrorNotice } from '@/shared/ui';
import { getStatementDraftKey } from '../lib/statements';
import { useStatementForm } from '../model/useStatementForm';

export function ResponseForm({ order }: { order: Order }) {
  const { t } = useTranslation('dispute');
  const { send, isOffline, errorMessage } = useCall('respondToDispute');
  const form = useStatementForm(getStatementDraftKey(order), async (text) => {
    const outcome = await send({ order_id: order.id, text });
    return outcome.ok;
  });

  return (
    <form.AppForm>
      <form.AppField name="text">
        {(field) => (
          <field.TextField
            multiline
            hideLabel
            label={t('response.label')}
            placeholder={t('placeholder')}
            hint={t('response.hint')}
          />
        )}
      </form.AppField>
      <ErrorNotice message={errorMessage} />
      <form.SubmitButton label={t('response.submit')} disabled={isOffline} />
    </form.AppForm>
  );
}
