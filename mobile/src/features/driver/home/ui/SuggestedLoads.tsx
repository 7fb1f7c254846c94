import type { Load } from '@camelbell/domain';
import { BoardCard, type DriverContext } from '@/features/driver/board';
import { QueryView, type QueryState } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { EmptyState, LoadingState, Section } from '@/shared/ui';

interface SuggestedLoadsProps {
  state: QueryState<Load[]>;
  driver: DriverContext;
}

export function SuggestedLoads({ state, driver }: SuggestedLoadsProps) {
  const { t } = useTranslation('driverHome');
  const { formatCity } = useFormat();
  const navigation = useAppNavigation();
  const { truck, position, chosenCity, now } = driver;
  const kind = truck === null && !driver.isTruckLoading ? 'open' : 'fitting';

  function describeSort(): string {
    if (chosenCity) return t('loads.nearCity', { city: formatCity(chosenCity) });
    return t(position === null && !driver.isLocating ? 'loads.newest' : 'loads.nearest');
  }

  return (
    <Section
      title={t(`loads.title.${kind}`)}
      subtitle={describeSort()}
      action={{
        label: t('loads.all'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Board' }),
      }}
    >
      <QueryView
        state={state}
        loading={<LoadingState cardCount={1} />}
        empty={
          <EmptyState icon="cube-outline" title={t('loads.empty')} body={t('loads.emptyBody')} />
        }
      >
        {(loads) =>
          loads.map((load) => (
            <BoardCard key={load.id} load={load} truck={truck} position={position} now={now} />
          ))
        }
      </QueryView>
    </Section>
  );
}
