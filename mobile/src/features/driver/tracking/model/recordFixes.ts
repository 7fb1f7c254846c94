import { coordinatesSchema } from '@camelbell/domain';
import * as v from 'valibot';
import { getNow, toServerTime } from '@/shared/api';
import type { LocationFix } from '@/shared/device';
import { isPingDue, type Ping } from '../lib/pingSchedule';
import { enqueuePings } from './pingQueue';
import { listTrips, updateTrip } from './tripStore';

function toPing({ lat, lng, speedKmh, timestamp }: LocationFix, now: number): Ping {
  // The server drops pings from the future, and a fix may be dated by the satellites' clock.
  return { lat, lng, speed_kmh: speedKmh, recorded_at: Math.min(toServerTime(timestamp), now) };
}

function selectDuePings(candidates: Ping[], lastPing: Ping | null): Ping[] {
  const duePings: Ping[] = [];
  for (const candidate of candidates) {
    const previousPing = duePings.at(-1) ?? lastPing;
    if (previousPing === null || isPingDue(previousPing, candidate)) duePings.push(candidate);
  }
  return duePings;
}

/** Enqueues the fixes that are due as pings of each tracked trip. Returns true if any was. */
export function recordFixes(fixes: LocationFix[]): boolean {
  const now = getNow();
  const candidates = fixes
    .filter((fix) => v.is(coordinatesSchema, fix))
    .map((fix) => toPing(fix, now))
    .sort((first, second) => first.recorded_at - second.recorded_at);

  let hasEnqueued = false;
  for (const { orderId, lastPing } of listTrips()) {
    // After a clock correction, a last ping in the future must not suppress new ones.
    const isLastPingValid = lastPing !== null && lastPing.recorded_at <= now;
    const pings = selectDuePings(candidates, isLastPingValid ? lastPing : null);
    const newestPing = pings.at(-1);
    if (newestPing === undefined) continue;
    enqueuePings({ order_id: orderId, pings });
    updateTrip(orderId, { lastPing: newestPing });
    hasEnqueued = true;
  }
  return hasEnqueued;
}
