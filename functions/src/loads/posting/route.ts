import type { ParsedPosting, Place } from '@camelbell/domain';
import { findPlaceMention } from '../../places';
import { findPlaceByStem } from './placeNames';
import type { PostingScanner } from './scanner';
import type { Stop } from './stops';
import { findStops } from './stops';

/** A stop with the text that separates it from the previous and the next one. */
interface StopInContext extends Stop {
  before: string;
  after: string;
}

type RouteStops = Partial<Record<'origin' | 'dest', StopInContext>>;

interface ParsedRoute extends Pick<ParsedPosting, 'origin' | 'dest'> {
  /** Whether the text states the lane more than once. */
  isRepeated: boolean;
}

const ORIGIN_LABEL =
  /(?:(?:[装发提取][货车]?|起运|始发|出发|起始?)(?:地[点址]?|[点站]|城市|(?= ?:))|\b(?:from|origin|pick ?up|load(?:ing)?(?=:| at| in))(?: at| in)?)[\s:█]*$/i;
const DEST_LABEL =
  /(?:(?:[卸收送到][货车]?|目的|[到送]达|终)(?:地[点址]?|[点站]|城市|(?= ?:))|\b(?:destination|dest|delivery?|drop(?:[ -]?off)?|unload(?:ing)?)(?: at| in| to)?)[\s:█]*$/i;

const CONNECTOR = String.raw`(?:→|[-~]+|[发送运拉开][往到至去]?|[到至去往回]|\bto\b)`;
/** All that may stand between the two ends: an unknown locality or a remark, then the connector. */
const LINK = new RegExp(String.raw`^(?:[^\n,。;→装卸]{0,20}?[\s,]*${CONNECTOR}|一+)[\s:]*$`, 'i');
/** Directly after the first stop, this verb belongs to it and is not the next stop's label. */
const OPENING_VERB = /^(?:装[货车]?[:,。\n]|发[货车]?:)/;
const ORIGIN_PREFIX = /(?:[从←]|(?:^|[\s,█])装[货车]?) ?$/;
const ORIGIN_SUFFIX =
  /^[\u4E00-\u9FFF]{0,6}?[ █]*(?:(?<![服包袋桶箱散吨瓶])装|提货|出发|发[货车]|起运|有货)/;
const ORIGIN_CONNECTOR = new RegExp(`^ ?${CONNECTOR}`, 'i');
const DEST_PREFIX = new RegExp(String.raw`(?:${CONNECTOR}|卸[货车在]?)[\s:]*$`, 'i');
const DEST_SUFFIX = /^(?:(?!装)[\u4E00-\u9FFF]){0,6}?[ █]*(?:[卸←]|收货|方向)/;
const WORD_BEFORE_LINK = new RegExp(
  String.raw`(?<![\u4E00-\u9FFF])从?([\u4E00-\u9FFF]{2,3}?) ?${CONNECTOR} ?$`,
);
const WORD_AFTER_LINK = new RegExp(
  String.raw`^ ?${CONNECTOR} ?([\u4E00-\u9FFF]{2,3})(?![\u4E00-\u9FFF])`,
);
const ALTERNATIVE = /^ ?(?:或者?|or) ?$/i;

/** False for a name inside a longer word, such as the 烟台 of 烟台苹果. */
function isWholeWord({ before, after }: StopInContext): boolean {
  return !/[\u4E00-\u9FFF]$/.test(before) && !/^[\u4E00-\u9FFF]/.test(after);
}

/** After a connector a stop is the destination, except in 到佛山装货, "go to Foshan to load". */
function hasLoadingVerb({ before, after }: StopInContext): boolean {
  if (!DEST_PREFIX.test(before)) return ORIGIN_PREFIX.test(before) || ORIGIN_SUFFIX.test(after);
  return /(?<![\u4E00-\u9FFF])[先要需]?[到去]$/.test(before) && /^(?:装|提货)/.test(after);
}

/** Returns the first and last stop of each run that connectors join: `A→B→C` gives A and C. */
function listLinkedRoutes(stops: StopInContext[]): RouteStops[] {
  const routes: RouteStops[] = [];
  for (const [index, dest] of stops.entries()) {
    const origin = stops[index - 1];
    if (!origin || !LINK.test(dest.before)) continue;
    const lastRoute = routes.at(-1);
    if (lastRoute?.dest === origin) lastRoute.dest = dest;
    else routes.push({ origin, dest });
  }
  return routes;
}

/** Pairs each labelled origin with the labelled destination after it, if both are unambiguous. */
function listLabelledRoutes(stops: StopInContext[]): RouteStops[] {
  const hasLabel = (stop: StopInContext | undefined, label: RegExp) =>
    stop !== undefined && !stop.isAmbiguous && label.test(stop.before);
  return stops
    .map((origin, index) => ({ origin, dest: stops[index + 1] }))
    .filter(({ origin, dest }) => hasLabel(origin, ORIGIN_LABEL) && hasLabel(dest, DEST_LABEL));
}

function hasSeveralLanes(routes: RouteStops[]): boolean {
  const lanes = routes.map(
    ({ origin, dest }) => `${origin?.place.city_code}_${dest?.place.city_code}`,
  );
  return new Set(lanes).size > 1;
}

/** A headline may name the cities, and a later line their districts. */
function findMostSpecificRoute(routes: RouteStops[]): RouteStops {
  const hasDistrict = ({ origin, dest }: RouteStops) =>
    Boolean(origin?.place.district || dest?.place.district);
  return routes.find(hasDistrict) ?? routes[0] ?? {};
}

/** Returns the stops that their context marks as places. Another may be a cargo: 石棉, asbestos. */
function listCertainStops(stops: StopInContext[]): StopInContext[] {
  const isLinkedToPrevious = (index: number) => index > 0 && LINK.test(stops[index]?.before ?? '');
  const isRepeated = (stop: Stop) =>
    stops.some((other) => other !== stop && other.name.includes(stop.name));
  return stops.filter(
    (stop, index) =>
      isLinkedToPrevious(index) ||
      isLinkedToPrevious(index + 1) ||
      [ORIGIN_LABEL, DEST_LABEL].some((label) => label.test(stop.before)) ||
      /^[装卸]/.test(stop.after) ||
      (isWholeWord(stop) && (!stop.place.district || isRepeated(stop))),
  );
}

/** After an opening such as 深圳装, a label counts only if it gives an address in that city. */
function findStatedOrigin(candidates: StopInContext[], firstStop: StopInContext | undefined) {
  const labelledStops = candidates.filter(({ before }) => ORIGIN_LABEL.test(before));
  const opening = candidates.find((stop) => stop === firstStop && OPENING_VERB.test(stop.after));
  if (!opening) return labelledStops[0];
  return labelledStops.find(({ place }) => place.city_code === opening.place.city_code) ?? opening;
}

function findRouteStops(stops: StopInContext[], linkedRoute: RouteStops): RouteStops {
  const labelledDest = stops.find(({ before }) => DEST_LABEL.test(before));
  const originCandidates = stops.filter((stop) => stop !== labelledDest);
  const origin =
    findStatedOrigin(originCandidates, stops[0]) ??
    linkedRoute.origin ??
    originCandidates.find(hasLoadingVerb) ??
    originCandidates.find(
      ({ before, after }) => ORIGIN_CONNECTOR.test(after) && !DEST_PREFIX.test(before),
    );
  const destCandidates = stops.filter((stop) => stop !== origin);
  const dest =
    labelledDest ??
    destCandidates.find((stop) => stop === linkedRoute.dest) ??
    destCandidates.find(({ before }) => DEST_PREFIX.test(before)) ??
    destCandidates.find(({ after }) => DEST_SUFFIX.test(after));

  // Without a cue, two names on their own are the origin and then the destination.
  const candidates = stops.filter((stop) => stop === origin || stop === dest || isWholeWord(stop));
  const [first, second] = candidates;
  const isOrderedPair = candidates.length === 2 && first !== dest && second !== origin;
  return isOrderedPair ? { origin: first, dest: second } : { origin, dest };
}

/** A name that several divisions share counts only if one of them is in the other end's city. */
function resolveStop(stop: StopInContext, otherStop: Stop | undefined): Place | null {
  if (ALTERNATIVE.test(stop.before) || ALTERNATIVE.test(stop.after)) return null;
  if (!stop.isAmbiguous) return stop.place;
  if (!otherStop?.place.district || otherStop.isAmbiguous) return null;
  const qualifiedName = otherStop.place.city + stop.name;
  const mention = findPlaceMention(qualifiedName, 0);
  return mention?.length === qualifiedName.length
    ? { ...mention.place, address: stop.place.address }
    : null;
}

/** Returns null if the text lists several routes, whose details could not be told apart. */
export function extractRoute(scanner: PostingScanner): ParsedRoute | null {
  const text = scanner.remainingText;
  const stops = findStops(text).map((stop, index, allStops) => ({
    ...stop,
    before: text.slice(allStops[index - 1]?.endIndex ?? 0, stop.startIndex),
    after: text.slice(stop.endIndex, allStops[index + 1]?.startIndex),
  }));
  const linkedRoutes = listLinkedRoutes(stops);
  if ([linkedRoutes, listLabelledRoutes(stops)].some(hasSeveralLanes)) return null;

  const { origin, dest } = findRouteStops(stops, findMostSpecificRoute(linkedRoutes));
  for (const stop of [origin, dest, ...listCertainStops(stops)]) {
    if (stop) scanner.consumeRange(stop);
  }
  return {
    isRepeated: linkedRoutes.length > 1,
    origin: origin
      ? resolveStop(origin, dest)
      : findPlaceByStem(dest?.before.match(WORD_BEFORE_LINK)?.[1]),
    dest: dest
      ? resolveStop(dest, origin)
      : findPlaceByStem(origin?.after.match(WORD_AFTER_LINK)?.[1]),
  };
}
