import { formatYuan, getShipperTotal } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Row, Text } from '@/shared/ui';
import { estimateCharges } from '../lib/estimates';
import type { ValidatedField } from '../lib/validation';
import type { LoadForm } from '../model/useLoadForm';

/** Names what blocks the form or, once it is valid, repeats its window and total. */
export function FormSummary({ loadForm }: { loadForm: LoadForm }) {
  const { t } = useTranslation(['postLoad', 'common']);
  const { formatWindow } = useFormat();
  const { values, now, invalidFields, missingFields } = loadForm;

  function joinFieldLabels(names: ValidatedField[]): string {
    return names.map((name) => t(`fields.${name}`).toLowerCase()).join(t('submit.listSeparator'));
  }

  if (invalidFields.length > 0 || loadForm.isRouteRefused) {
    const fields = joinFieldLabels(loadForm.isRouteRefused ? ['origin', 'dest'] : invalidFields);
    return (
      <Text variant="meta" tone="danger">
        {t('submit.invalid', { fields })}
      </Text>
    );
  }
  if (missingFields.length > 0) {
    return (
      <Text variant="meta" tone="secondary">
        {t('submit.missing', { fields: joinFieldLabels(missingFields) })}
      </Text>
    );
  }
  const charges = estimateCharges(values);
  const totalKey = values.instant_booking ? 'submit.fixedTotal' : 'submit.total';
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text variant="meta" tone="secondary">
        {formatWindow(values.window, now)}
      </Text>
      <Text variant="label">
        {charges
          ? t(totalKey, { amount: formatYuan(getShipperTotal(charges)) })
          : t('common:money.negotiable')}
      </Text>
    </Row>
  );
}
