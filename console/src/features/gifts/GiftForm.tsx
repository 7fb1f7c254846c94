import type { Gift } from '@camelbell/domain';
import { formatInteger } from '@camelbell/domain';
import { useNavigate } from 'react-router';
import { useApi } from '../../api/client';
import { Form, useActionForm } from '../../form';
import { useTranslation } from '../../i18n';
import { Button, Card } from '../../ui';
import { giftFormSchema } from './giftSchema';

/** Creates a gift if `gift` is undefined. */
export function GiftForm({ gift }: { gift: Gift | undefined }) {
  const { t } = useTranslation();
  const api = useApi();
  const navigate = useNavigate();
  const closeGift = () => void navigate('/gifts');
  const form = useActionForm({
    draftKey: `saveGift:${gift?.id ?? 'new'}`,
    defaultValues: {
      name: gift?.name ?? '',
      name_en: gift?.name_en ?? '',
      points_cost: String(gift?.points_cost ?? ''),
      stock_change: '',
      reason: '',
    },
    schema: giftFormSchema,
    async onSubmit(output, request_id) {
      await api.call('saveGift', { ...output, request_id, gift_id: gift?.id ?? request_id });
      closeGift();
    },
    successText: t('gifts.saved'),
  });
  const issueTexts = {
    not_a_number: t('gifts.notAnInteger'),
    not_an_integer: t('gifts.notAnInteger'),
    cost_too_low: t('gifts.costTooLow'),
  };

  return (
    <Card title={gift ? t('gifts.edit') : t('gifts.add')}>
      <Form
        form={form}
        submitLabel={t('gifts.save')}
        secondaryActions={gift && <Button onClick={closeGift}>{t('common.close')}</Button>}
      >
        <div className="field-pair">
          <form.Field name="name">
            {(field) => <field.TextField label={t('gifts.name')} />}
          </form.Field>
          <form.Field name="name_en">
            {(field) => <field.TextField label={t('gifts.nameEn')} />}
          </form.Field>
          <form.Field name="points_cost">
            {(field) => <field.TextField label={t('gifts.cost')} issueTexts={issueTexts} />}
          </form.Field>
          <form.Field name="stock_change">
            {(field) => (
              <field.TextField
                label={gift ? t('gifts.stockChange') : t('gifts.initialStock')}
                hint={gift && t('gifts.stockChangeHint', { stock: formatInteger(gift.stock) })}
                issueTexts={issueTexts}
              />
            )}
          </form.Field>
        </div>
        <form.Field name="reason">
          {(field) => <field.TextField label={t('common.reason')} hint={t('common.reasonHint')} />}
        </form.Field>
      </Form>
    </Card>
  );
}
