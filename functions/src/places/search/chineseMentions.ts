import { getCity, listLineage } from '../divisions';
import { ETHNIC_GROUP } from '../stems';
import { readChineseContext } from './chineseContext';
import type { LexiconEntry } from './lexicon';
import { findChineseEntries, getHomophoneLexicon, toSoundKey } from './lexicon';
import type { Mention } from './mention';
import { createOccurrenceLimiter } from './mention';

const MIN_STEM_LENGTH = 2;
const MAX_STEM_LENGTH = 10;
const MAX_HOMOPHONE_LENGTH = 4;
const MAX_SUFFIX_LENGTH = 18;

const LEADING_HAN_RUN = /^\p{Script=Han}+/u;
const DIVISION_SUFFIX = new RegExp(
  `^(?:${ETHNIC_GROUP}*族?自治[区州县旗]|${ETHNIC_GROUP}+[区县]|群岛(?:的岛礁及其海域)?|行政委员会|` +
    '[地新林矿特]区|市(?!场)|[省县区盟旗州])',
);
const TOWNSHIP_SUFFIX = new RegExp(
  `^${ETHNIC_GROUP}*(?:街道(?:办事处|办)?|民族乡|镇|乡|苏木|地区)`,
);
const GENERIC_NAME = /^(?:[城郊矿东西新园]区$|高新|经开|经济|开发区|工业园|保税)/;
/** Many subdistricts are named after a road that other cities have too. */
const ROAD_NAME = /..(?:路|街|大道)$/;
/** A name that is complete without a further suffix, such as 唐县 or 达茂旗. */
const SELF_SUFFIXED_NAME = /[县旗盟州镇乡]$/;

/** A span of text that spells the stem of each of `entries`. */
interface StemMatch {
  start: number;
  stem: string;
  entries: LexiconEntry[];
  isHomophone: boolean;
}

function findHomophoneEntries(stem: string): LexiconEntry[] {
  if (stem.length > MAX_HOMOPHONE_LENGTH) return [];
  const characters = [...stem];

  return (getHomophoneLexicon().get(toSoundKey(stem)) ?? [])
    .filter((division) => division.stem !== stem)
    .filter((division) => characters.some((character, index) => division.stem[index] === character))
    .map((division) => ({ kind: 'official', name: division.officialName, division }));
}

/** Returns the stems that start at the index `start`. */
export function findStemMatchesAt(text: string, start: number): StemMatch[] {
  const run = LEADING_HAN_RUN.exec(text.slice(start, start + MAX_STEM_LENGTH))?.[0] ?? '';
  const matches: StemMatch[] = [];
  for (let length = MIN_STEM_LENGTH; length <= run.length; length++) {
    const stem = run.slice(0, length);
    const entries = findChineseEntries(stem);
    if (entries.length > 0) matches.push({ start, stem, entries, isHomophone: false });
    const homophones = findHomophoneEntries(stem);
    if (homophones.length > 0)
      matches.push({ start, stem, entries: homophones, isHomophone: true });
  }
  return matches;
}

/** True if the stem alone means an ancestor: that of 长沙县, or of 连云区 in the text 连云港. */
function isNamedAsAncestor(
  { kind, division }: LexiconEntry,
  stem: string,
  textFromStem: string,
): boolean {
  if (kind === 'township') return listLineage(division).some((ancestor) => ancestor.stem === stem);
  if (division.level !== 'county') return false;
  const cityStem = getCity(division).stem;
  if (kind === 'official' && division.stem === cityStem) return true;
  return cityStem.startsWith(stem) && textFromStem.startsWith(cityStem);
}

function getZoneSuffix(name: string): Mention['suffix'] {
  if (GENERIC_NAME.test(name)) return 'changed';
  return /(?:区|镇|街道)$/.test(name) ? 'exact' : 'none';
}

function getSpelling({ kind }: LexiconEntry, isHomophone: boolean): Mention['spelling'] {
  if (isHomophone) return 'homophone';
  return kind === 'alias' ? 'alias' : 'official';
}

/** Reads each entry both without and with its suffix, since the 市 of 济南市中区 is not a suffix. */
function toMentions(text: string, { start, stem, entries, isHomophone }: StemMatch): Mention[] {
  const stemEnd = start + stem.length;
  const followingText = text.slice(stemEnd, stemEnd + MAX_SUFFIX_LENGTH);
  const divisionSuffix = DIVISION_SUFFIX.exec(followingText)?.[0];
  const townshipSuffix = TOWNSHIP_SUFFIX.exec(followingText)?.[0];
  const stemContext = readChineseContext(text, start, stemEnd, false);

  return entries.flatMap((entry): Mention[] => {
    const { kind, name, division } = entry;
    const level = kind === 'township' || kind === 'zone' ? kind : division.level;
    const spelling = getSpelling(entry, isHomophone);

    function createMention(end: number, suffix: Mention['suffix']): Mention {
      const context = suffix === 'none' ? stemContext : readChineseContext(text, start, end, true);
      const isRoadName = kind === 'township' && suffix === 'none' && ROAD_NAME.test(stem);
      const isGeneric = isRoadName || GENERIC_NAME.test(stem);
      return { start, end, division, level, suffix, spelling, isGeneric, ...context };
    }

    if (kind === 'zone') return [createMention(stemEnd, getZoneSuffix(name))];
    const needsExactSuffix = isNamedAsAncestor(entry, stem, stem + followingText);
    const isSelfSuffixed = name === stem && SELF_SUFFIXED_NAME.test(name);
    const stemMention = createMention(stemEnd, isSelfSuffixed ? 'exact' : 'none');
    const suffixText = kind === 'township' ? townshipSuffix : divisionSuffix;
    if (suffixText?.includes(name.slice(-1))) {
      const fullMention = createMention(stemEnd + suffixText.length, 'exact');
      return needsExactSuffix
        ? [fullMention]
        : [fullMention, { ...stemMention, enclosure: 'word' }];
    }
    if (needsExactSuffix) return [];
    return suffixText
      ? [stemMention, createMention(stemEnd + suffixText.length, 'changed')]
      : [stemMention];
  });
}

/** Returns every reading of the place names that start at the index `start`. */
export function findChineseMentionsAt(text: string, start: number): Mention[] {
  return findStemMatchesAt(text, start).flatMap((match) => toMentions(text, match));
}

/** Returns every reading of every place name in `text`, which must be in simplified characters. */
export function findChineseMentions(text: string): Mention[] {
  const isWithinLimit = createOccurrenceLimiter();
  return Array.from({ length: text.length }, (_, start) => findStemMatchesAt(text, start))
    .flat()
    .filter(({ stem, isHomophone }) => isWithinLimit(`${stem} ${isHomophone}`))
    .flatMap((match) => toMentions(text, match));
}
