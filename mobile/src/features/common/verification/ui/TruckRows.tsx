import type { Truck } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { ValueRow } from '@/shared/ui';

/** The type, length and capacity of `truck`. */
export function TruckRows({ truck }: { truck: Truck }) {
  const { t } = useTranslation(['verification', 'common']);
  const { formatMetres, formatTonnes } = useFormat();
  return (
    <>
      <ValueRow label={t('fields.truck_type')} value={t(`common:truckType.${truck.truck_type}`)} />
      <ValueRow label={t('fields.length_m')} value={formatMetres(truck.length_m)} />
      <ValueRow label={t('fields.capacity_t')} value={formatTonnes(truck.capacity_t)} />
    </>
  );
}
