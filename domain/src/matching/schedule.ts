import { getDistanceKm } from '../geo';
import { RETURN_LOAD_RADIUS_KM } from '../limits';
import type { Coordinates, LoadSummary } from '../model';
import { HOUR_MS, MINUTE_MS } from '../time';
import { estimateEmptyDistanceKm } from './fit';

const EMPTY_LEG_SPEED_KMH = 60;
/** Loading plus unloading. */
const HANDLING_TIME_MS = 2 * HOUR_MS;
/** A return load ends within this share of the trip's length from the trip's origin. */
const MAX_REMAINING_DISTANCE_RATIO = 0.6;

export interface TripSchedule extends Pick<LoadSummary, 'load_from' | 'load_to' | 'duration_min'> {
  origin: Coordinates;
  dest: Coordinates;
  /** Set once the truck is loaded. */
  loaded_at?: number;
}

export function toTripSchedule({ origin, dest, ...load }: TripSchedule): TripSchedule {
  return {
    origin: { lat: origin.lat, lng: origin.lng },
    dest: { lat: dest.lat, lng: dest.lng },
    load_from: load.load_from,
    load_to: load.load_to,
    duration_min: load.duration_min,
  };
}

export function getEarliestArrival(trip: TripSchedule, now: number): number {
  const departureAt = trip.loaded_at ?? Math.max(trip.load_from, now);
  return Math.max(now, departureAt + trip.duration_min * MINUTE_MS);
}

/** True if `load` starts near the trip's destination, loads after it arrives, and heads back. */
export function isReturnLoad(trip: TripSchedule, load: TripSchedule, now: number): boolean {
  const tripLengthKm = getDistanceKm(trip.dest, trip.origin);
  return (
    getDistanceKm(trip.dest, load.origin) <= RETURN_LOAD_RADIUS_KM &&
    load.load_to > getEarliestArrival(trip, now) &&
    getDistanceKm(load.dest, trip.origin) < tripLengthKm * MAX_REMAINING_DISTANCE_RATIO
  );
}

function canHaulInSequence(first: TripSchedule, second: TripSchedule, now: number): boolean {
  const emptyLegHours = estimateEmptyDistanceKm(first.dest, second.origin) / EMPTY_LEG_SPEED_KMH;
  const readyAt = getEarliestArrival(first, now) + HANDLING_TIME_MS + emptyLegHours * HOUR_MS;
  const isSecondLoaded = second.loaded_at !== undefined;
  return !isSecondLoaded && (readyAt <= second.load_to || isReturnLoad(first, second, now));
}

/** True if one truck cannot haul both loads one after the other, in either sequence. */
export function hasScheduleConflict(trip: TripSchedule, load: TripSchedule, now: number): boolean {
  return !canHaulInSequence(trip, load, now) && !canHaulInSequence(load, trip, now);
}
