import { TRUCK_TYPES, type TruckType } from '@camelbell/domain';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Button, ChipGroup, Row, Sheet, SwitchRow, type Option } from '@/shared/ui';
import { listLoadingDays } from '../lib/filters';
import type { Board } from '../model/useBoard';

/** Each change applies at once. The sheet is open while it is mounted. */
export function FilterSheet({ board }: { board: Board }) {
  const { t } = useTranslation(['board', 'common']);
  const { formatDay, formatTonnes, formatTruckBody } = useFormat();
  const { filters, updateFilters } = board;
  const { truck, now } = board.driver;

  const typeOptions: Option<TruckType | 'any'>[] = [
    { value: 'any', label: t('filters.anyType') },
    ...TRUCK_TYPES.map((type) => ({ value: type, label: t(`common:truckType.${type}`) })),
  ];
  const dayOptions: Option<number | 'any'>[] = [
    { value: 'any', label: t('filters.anyDay') },
    ...listLoadingDays(now).map((day) => ({ value: day, label: formatDay(day, now) })),
  ];
  const truckHint = truck
    ? joinFacts(formatTruckBody(truck.truck_type, truck.length_m), formatTonnes(truck.capacity_t))
    : t('filters.noTruck');

  return (
    <Sheet title={t('filters.title')} onClose={board.closeEditor}>
      <SwitchRow
        icon="truck"
        label={t('filters.fitsTruck')}
        hint={truckHint}
        value={filters.fitsTruck}
        disabled={truck === null}
        onChange={(fitsTruck) => updateFilters({ fitsTruck, truckType: null })}
      />
      <ChipGroup
        label={t('filters.truckType')}
        options={typeOptions}
        value={filters.fitsTruck ? null : (filters.truckType ?? 'any')}
        onChange={(type) =>
          updateFilters({ truckType: type === 'any' ? null : type, fitsTruck: false })
        }
      />
      <ChipGroup
        label={t('filters.loadingDay')}
        options={dayOptions}
        value={filters.loadingDay ?? 'any'}
        onChange={(day) => updateFilters({ loadingDay: day === 'any' ? null : day })}
      />
      <Row>
        <Button variant="outline" label={t('filters.clear')} onPress={board.clearFilters} />
        <Button flex label={t('filters.showLoads')} onPress={board.closeEditor} />
      </Row>
    </Sheet>
  );
}
