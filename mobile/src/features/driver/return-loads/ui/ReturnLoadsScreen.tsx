import { collections, RETURN_LOAD_RADIUS_KM, type Order } from '@camelbell/domain';
import { toRegion } from '@/features/common/place-search';
import { BoardCard, DEFAULT_FILTERS, saveFilters } from '@/features/driver/board';
import { LiveList, QueryView, useLiveDocument } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { EmptyState, Notice, Screen, TopBar } from '@/shared/ui';
import { useReturnLoads } from '../model/useReturnLoads';

function ReturnLoadList({ order }: { order: Order }) {
  const { t } = useTranslation('returnLoads');
  const { formatCity, formatDateTime, formatKm } = useFormat();
  const navigation = useAppNavigation();
  const { state, isTruncated, arrivalAt, truck, now } = useReturnLoads(order);
  const { origin, dest } = order.load;

  function openBoard(): void {
    saveFilters({ ...DEFAULT_FILTERS, originCity: toRegion(dest, 'city') });
    navigation.popTo('Tabs', { screen: 'Board' });
  }

  const boardAction = { label: t('allFromCity', { city: formatCity(dest) }), onPress: openBoard };
  const header = (
    <>
      <Notice
        tone="brand"
        icon="return-down-back"
        title={t('arrival', { time: formatDateTime(arrivalAt, now) })}
        message={t('scope', {
          distance: formatKm(RETURN_LOAD_RADIUS_KM),
          start: formatCity(dest),
          end: formatCity(origin),
        })}
      />
      {isTruncated && <Notice message={t('truncated')} action={boardAction} />}
    </>
  );

  return (
    <LiveList
      state={state}
      getKey={(load) => load.id}
      renderItem={(load) => <BoardCard load={load} truck={truck} position={dest} now={now} />}
      header={header}
      empty={
        <EmptyState
          icon="cube-outline"
          title={t('empty.title')}
          body={t('empty.body')}
          action={boardAction}
        />
      }
    />
  );
}

export function ReturnLoadsScreen() {
  const { t } = useTranslation('returnLoads');
  const { formatLane } = useFormat();
  const navigation = useAppNavigation();
  const { orderId } = useRouteParams<'ReturnLoads'>();
  const orderState = useLiveDocument(collections.orders, orderId);
  const order = orderState.data;
  const lane = order ? formatLane({ origin: order.load.dest, dest: order.load.origin }) : undefined;

  return (
    <Screen
      scroll={!order}
      testID="return-loads-screen"
      topBar={<TopBar title={t('title')} subtitle={lane} onBack={navigation.goBack} />}
    >
      <QueryView state={orderState}>{(data) => <ReturnLoadList order={data} />}</QueryView>
    </Screen>
  );
}
