import { LiveList, useLiveList } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { EmptyState } from '@/shared/ui';
import type { QuoteSummary } from '../lib/quoteSummaries';
import { useShipmentSpecs } from '../model/useShipmentSpecs';
import { LoadCard } from './LoadCard';

interface LoadListProps {
  listName: 'openLoads' | 'endedLoads';
  unansweredQuotes: Map<string, QuoteSummary>;
  now: number;
}

export function LoadList({ listName, unansweredQuotes, now }: LoadListProps) {
  const { t } = useTranslation(['shipments', 'shipperHome']);
  const navigation = useAppNavigation();
  const state = useLiveList(useShipmentSpecs()[listName]);
  const postAction = {
    label: t('shipperHome:postLoad'),
    onPress: () => navigation.navigate('PostLoad'),
  };

  return (
    <LiveList
      state={state}
      getKey={(load) => load.id}
      renderItem={(load) => (
        <LoadCard load={load} now={now} unansweredQuotes={unansweredQuotes.get(load.id)} />
      )}
      empty={
        <EmptyState
          icon="cube-outline"
          title={t(`empty.${listName}.title`)}
          body={t(`empty.${listName}.body`)}
          action={listName === 'openLoads' ? postAction : undefined}
        />
      }
    />
  );
}
