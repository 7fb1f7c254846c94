import type { Place } from '@camelbell/domain';
import { findPlaceMention, hasPlaceStemAt } from '../../places';
import { findCityByEnglishName, NON_PLACE_WORDS } from './placeNames';
import type { TextRange } from './scanner';

/** A place name in a posting, with the street line that follows it. */
export interface Stop extends TextRange {
  place: Place;
  /** The division names as typed. */
  name: string;
  isAmbiguous: boolean;
}

/** After a place name, these make it the name of a road or a product. */
const NON_PLACE_SUFFIX = /^(?:[东南西北中]?(?:路|街|大[道街])|啤酒|牌)/;
const STREET_LINE =
  /^ ?(?![有求装卸拉找要需])(?:(?![到至去卸]|发[往货]|[送运]往)[\u4E00-\u9FFFA-Z\d#]){0,30}(?:[路街巷镇村园厂仓库港站区栋城场]|大道|[国省]道|\d号门?|码头|公司|中心|基地|工地)(?![\u4E00-\u9FFF](?<![到至去发装卸送运提有求附出]))/;
/** A market or village without a suffix, which only the verb after it identifies: 北京新发地卸. */
const LOCALITY =
  /^(?:(?![到至去有货要装卸服包袋桶散])[\u4E00-\u9FFF]){2,5}(?=[装卸][货车]?(?![\u4E00-\u9FFF]))/;
const NAME_START = /[\u4E00-\u9FFF](?=[\u4E00-\u9FFF])|\b[a-z]/gi;
const LEVEL_SEPARATOR = /(?<=[\u4E00-\u9FFF])[-/,.](?=[\u4E00-\u9FFF])/g;

/** Bounds the work on a text full of names such as 城关, which over 100 places share. */
export const MAX_NAME_LOOKUPS = 80;

function findStopAt(text: string, startIndex: number): Stop | null {
  const mention = findPlaceMention(text, startIndex);
  if (!mention || NON_PLACE_WORDS.test(text.slice(startIndex))) return null;
  const endIndex = startIndex + mention.length;
  if (NON_PLACE_SUFFIX.test(text.slice(endIndex))) return null;
  const name = text.slice(startIndex, endIndex);
  const place = mention.ambiguous ? findCityByEnglishName(name, text) : mention.place;
  return { place: place ?? mention.place, name, isAmbiguous: !place, startIndex, endIndex };
}

function appendStreetLine(stop: Stop, text: string): Stop {
  const followingText = text.slice(stop.endIndex);
  const streetLine = (STREET_LINE.exec(followingText) ?? LOCALITY.exec(followingText))?.[0];
  if (!streetLine || (streetLine.startsWith(' ') && findStopAt(text, stop.endIndex + 1)))
    return stop;
  // A suffix alone needs the name before it: 宁波港.
  const prefix = stop.place.address || (streetLine.length === 1 ? stop.name : '');
  const place = { ...stop.place, address: prefix + streetLine.trim() };
  return { ...stop, place, endIndex: stop.endIndex + streetLine.length };
}

function scanStops(text: string): Stop[] {
  const stops: Stop[] = [];
  let lookupCount = 0;
  for (const { index } of text.matchAll(NAME_START)) {
    if (index < (stops.at(-1)?.endIndex ?? 0) || !hasPlaceStemAt(text, index)) continue;
    if (lookupCount === MAX_NAME_LOOKUPS) break;
    lookupCount += 1;
    const stop = findStopAt(text, index);
    if (stop) stops.push(appendStreetLine(stop, text));
  }
  return stops;
}

/** Returns the places that `text` names, in order. */
export function findStops(text: string): Stop[] {
  const stops = scanStops(text);
  // 苏州-昆山 alone is a route, but in 苏州-昆山→杭州 the dash joins the levels of one place.
  const hasJoinedLevels =
    (stops.length > 2 || text.includes('→')) && text.search(LEVEL_SEPARATOR) >= 0;
  return hasJoinedLevels ? scanStops(text.replace(LEVEL_SEPARATOR, '·')) : stops;
}
