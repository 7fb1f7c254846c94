import type { Load, LoadingWindow, LoadInput, PlaceRef } from '@camelbell/domain';
import { encodePolyline, findWindowIssue, getGeoCells, maskPhones } from '@camelbell/domain';
import { estimateRoute, resolvePlace } from '../places';
import { createInputRefusal } from '../platform/input';

function resolveStop(ref: PlaceRef) {
  return resolvePlace({ ...ref, address: maskPhones(ref.address) });
}

/** Returns the stored fields that follow from the form: places resolved, text masked, route added. */
export function buildLoadFields(input: LoadInput) {
  const { cargo_value_cny, ...publicInput } = input;
  const origin = resolveStop(input.origin);
  const dest = resolveStop(input.dest);
  const route = estimateRoute(origin, dest);
  return {
    ...publicInput,
    origin,
    dest,
    cargo_name: maskPhones(input.cargo_name),
    notes: maskPhones(input.notes),
    handling_tags: [...new Set(input.handling_tags)],
    insured: cargo_value_cny !== null,
    distance_km: route.distance_km,
    duration_min: route.duration_min,
    route_polyline: encodePolyline(route.path),
    route_approximate: route.approximate,
    geo_cells: getGeoCells(origin),
  } satisfies Partial<Load>;
}

export function assertValidWindow(window: LoadingWindow, now: number): void {
  const issue = findWindowIssue(window, now);
  if (issue === null) return;
  throw createInputRefusal(issue === 'window_in_past' ? 'load.load_from' : 'load.load_to', issue);
}
