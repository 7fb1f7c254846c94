import { mapQueryState, useLiveQuery } from '@/shared/api';
import { MAX_MAP_TRUCKS, selectAvailableTrucks } from '@/shared/api/queries/trucks';
import { useCurrentPosition } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useToast } from '@/shared/ui';
import { filterAvailableTrucks, getSearchArea } from '../lib/nearbyTrucks';
import { useLatestLoad } from './useLatestLoad';

export function useNearbyTrucks(now: number) {
  const { t } = useTranslation('shipperHome');
  const showToast = useToast();
  const { position, requestPosition } = useCurrentPosition();
  const latestLoadState = useLatestLoad();

  const lastOrigin = latestLoadState.data?.origin ?? null;
  const area = getSearchArea(position, lastOrigin);
  const isAreaPending = area === null && latestLoadState.status === 'loading';
  const state = useLiveQuery(isAreaPending ? null : selectAvailableTrucks(area));

  async function locateUser(): Promise<void> {
    if ((await requestPosition()) === null) showToast(t('trucks.noPosition'), 'info');
  }

  return {
    trucksState: mapQueryState(state, (trucks) => filterAvailableTrucks(trucks, area, now)),
    isTruncated: state.data?.length === MAX_MAP_TRUCKS,
    area,
    hasPosition: position !== null,
    lastOrigin,
    locateUser: () => void locateUser(),
  };
}
