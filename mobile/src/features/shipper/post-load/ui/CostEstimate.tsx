import { getShipperTotal, type OrderCharges } from '@camelbell/domain';
import { useChargeRows } from '@/features/common/order';
import { useTranslation } from '@/shared/i18n';
import { Divider, Panel, ValueRow } from '@/shared/ui';

export function CostEstimate({ charges }: { charges: OrderCharges }) {
  const { t } = useTranslation('postLoad');
  const getChargeRows = useChargeRows();
  return (
    <Panel testID="cost-estimate">
      {getChargeRows(charges).map(({ label, value }) => (
        <ValueRow key={label} label={label} value={value} />
      ))}
      <Divider dashed />
      <ValueRow
        emphasized
        tone="brand"
        label={t('price.total')}
        value={getShipperTotal(charges)}
        hint={t('price.totalHint')}
      />
    </Panel>
  );
}
