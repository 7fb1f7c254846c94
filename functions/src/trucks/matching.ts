import type { AvailableTruck, Load } from '@camelbell/domain';
import {
  assessFit,
  collections,
  getCoveringCells,
  getDistanceKm,
  getMaxFilterValues,
  MAX_INVITATIONS_PER_CALL,
} from '@camelbell/domain';
import type { Query } from 'firebase-admin/firestore';
import { shipperActivities } from '../accounts/activity';
import { getOwnLoad } from '../loads/store';
import type { Database } from '../platform/database';
import { defineHandler } from '../platform/handler';
import { haulCounts } from './haulCounts';

const MATCH_RADIUS_KM = 100;
/** Each query has this many filters, which bounds the values of its list filter. */
const FILTER_COUNT = 5;
const MAX_IDS_PER_QUERY = getMaxFilterValues(FILTER_COUNT);
/** With the haul counts and three other documents, these stay within MAX_RANKED_CANDIDATES reads. */
const NEARBY_READ_BUDGET = 85;
const FAMILIAR_READ_BUDGET = 40;

/** Filters by size in the query, so that trucks that are too small use none of the read budget. */
function selectAvailableTrucks(db: Database, load: Load, now: number): Query<AvailableTruck> {
  return db
    .collection(collections.availableTrucks)
    .where('truck.truck_type', '==', load.truck_type)
    .where('truck.capacity_t', '>=', load.weight_t)
    .where('truck.length_m', '>=', load.min_length_m ?? 0)
    .where('expires_at', '>', now)
    .orderBy('expires_at', 'desc');
}

async function listFamiliarCandidates(
  db: Database,
  query: Query<AvailableTruck>,
  driverIds: string[],
): Promise<AvailableTruck[]> {
  const candidates: AvailableTruck[] = [];
  let remainingReads = FAMILIAR_READ_BUDGET;
  for (let start = 0; start < driverIds.length && remainingReads > 0; start += MAX_IDS_PER_QUERY) {
    const chunk = driverIds.slice(start, start + MAX_IDS_PER_QUERY);
    const trucks = await db.list(query.where('driver_id', 'in', chunk).limit(remainingReads));
    candidates.push(...trucks);
    // An empty result is billed as one read.
    remainingReads -= Math.max(1, trucks.length);
  }
  return candidates;
}

function rankCandidates(load: Load, candidates: AvailableTruck[], familiarIds: Set<string>) {
  const uniqueCandidates = new Map(candidates.map((candidate) => [candidate.driver_id, candidate]));
  return [...uniqueCandidates.values()]
    .map((candidate) => ({
      candidate,
      isFamiliar: familiarIds.has(candidate.driver_id),
      distanceKm: getDistanceKm(candidate.position, load.origin),
    }))
    .filter(({ distanceKm }) => distanceKm <= MATCH_RADIUS_KM)
    .filter(({ candidate }) => assessFit(load, candidate.truck).fits)
    .sort((a, b) => Number(b.isFamiliar) - Number(a.isFamiliar) || a.distanceKm - b.distanceKm);
}

export const listMatchingTrucks = defineHandler(
  'listMatchingTrucks',
  async ({ load_id }, { db, user, now }) => {
    const [load, { familiar_driver_ids }] = await Promise.all([
      getOwnLoad(db, user.id, load_id),
      db.getRequired(db.doc(shipperActivities, user.id)),
    ]);
    const query = selectAvailableTrucks(db, load, now);
    const cells = getCoveringCells(load.origin, MATCH_RADIUS_KM, FILTER_COUNT);
    const nearby = await db.list(
      query.where('geo_cells', 'array-contains-any', cells).limit(NEARBY_READ_BUDGET),
    );
    // Only a truncated result can have missed a familiar truck.
    const isTruncated = nearby.length === NEARBY_READ_BUDGET;
    const familiar = isTruncated
      ? await listFamiliarCandidates(db, query, familiar_driver_ids)
      : [];

    const ranked = rankCandidates(load, [...nearby, ...familiar], new Set(familiar_driver_ids));
    const best = ranked.slice(0, MAX_INVITATIONS_PER_CALL);
    const hauls = await db.getAll(
      best.map(({ candidate }) => db.doc(haulCounts(user.id), candidate.driver_id)),
    );
    return {
      matches: best.map(({ candidate, isFamiliar }, index) => ({
        available_truck: candidate,
        fit: assessFit(load, candidate.truck, {
          position: candidate.position,
          isFamiliar,
          haulCount: hauls[index]?.count,
        }),
      })),
      has_more: isTruncated || ranked.length > best.length,
    };
  },
);
