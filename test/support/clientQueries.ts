import { OPEN_ORDER_STATUSES, ROLES } from '@camelbell/domain';

/** Returns the Cartesian product: every way to take one value from each list. */
function listCombinations(...valueLists: (readonly unknown[])[]): unknown[][] {
  return valueLists.reduce<unknown[][]>(
    (combinations, values) =>
      combinations.flatMap((combination) => values.map((value) => [...combination, value])),
    [[]],
  );
}

const ID = 'id';
const LIMIT = 20;
/** Its finest covering has 30 cells, the most that one filter can hold. */
const AREA = { center: { lat: 30.125, lng: 114 }, radiusKm: 60 };

const BOARD_CRITERIA = listCombinations(
  [null, '440600'],
  [null, { level: 'city', code: '430100' }, { level: 'province', code: '430000' }],
  [null, 'box'],
).map(([originCityCode, dest, truckType]) => ({ originCityCode, dest, truckType }));

const RETURN_CRITERIA = [null, '440000'].map((destProvinceCode) => ({
  originArea: AREA,
  arrivalAt: 0,
  destProvinceCode,
}));

/** For each function in mobile/src/shared/api/queries, an argument list for each query shape. */
export const QUERY_ARGUMENTS: Record<string, unknown[][]> = {
  selectActiveLoadThreads: [[ID, ID]],
  selectActiveThreads: listCombinations(ROLES, [ID]),
  selectAvailableTrucks: [[null], [AREA]],
  selectBookedThreads: listCombinations(ROLES, [ID]),
  selectOwnAvailability: [[ID]],
  selectFamiliarTrucks: [[ID]],
  selectGifts: [[]],
  selectInactiveLoadThreads: [[ID, ID]],
  selectLatestExpiredLoads: [[ID]],
  selectLatestOwnLoad: [[ID]],
  selectMessages: [[ID]],
  selectOpenLoads: listCombinations(BOARD_CRITERIA, [null, AREA], [LIMIT]),
  selectOwnEndedLoads: [[ID]],
  selectOwnOpenLoads: [[ID]],
  selectOwnOrders: listCombinations(ROLES, [ID], [OPEN_ORDER_STATUSES]),
  selectOwnThreads: listCombinations(ROLES, [ID]),
  selectPointsEntries: [[ID]],
  selectReadMarks: [[ID, 0]],
  selectRecentLoads: [[ID]],
  selectRedemptions: [[ID]],
  selectReturnCandidates: listCombinations(RETURN_CRITERIA, [LIMIT]),
  selectSavedPlaces: [[ID]],
  selectSupportMessages: [[ID]],
  selectSupportReadMark: [[ID]],
  selectUnansweredQuotes: [[ID]],
  selectWalletTxns: listCombinations([ID], [null, 'release']),
};
