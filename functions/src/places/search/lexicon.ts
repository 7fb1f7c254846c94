import { appendToGroup, groupBy } from '../iterables';
import { createLazyGetter } from '../lazy';
import { loadDataFile } from '../dataFiles';
import type { Division } from '../divisions';
import { getDivisionsByCode, isMunicipalityProvince, listDivisions } from '../divisions';
import { getDivisionStem, getTownshipStem, toLatinKey } from '../stems';

/** A name that resolves to `division`. An alias is a former, short or foreign name. */
export interface LexiconEntry {
  kind: 'official' | 'alias' | 'zone' | 'township';
  name: string;
  division: Division;
}

const CODE_LENGTH = 6;
const LATIN_LETTER = /[a-z]/i;

export const listSearchableDivisions = createLazyGetter(() =>
  listDivisions().filter((division) => !isMunicipalityProvince(division)),
);

function getDivision(code: string): Division {
  const division = getDivisionsByCode().get(code);
  if (!division) throw new RangeError(`The place data names an unknown code=${code}`);
  return division;
}

function splitNames(names: string): string[] {
  return names === '' ? [] : names.split(' ');
}

/** The Chinese names of divisions and zones, by their stem. */
const getChineseLexicon = createLazyGetter(() => {
  const lexicon = new Map<string, LexiconEntry[]>();
  for (const division of listSearchableDivisions()) {
    appendToGroup(lexicon, division.stem, {
      kind: 'official',
      name: division.officialName,
      division,
    });
  }
  for (const [code, aliases, zones] of loadDataFile('names')) {
    const division = getDivision(code);
    for (const name of splitNames(aliases).filter((alias) => !LATIN_LETTER.test(alias))) {
      appendToGroup(lexicon, getDivisionStem(name), { kind: 'alias', name, division });
    }
    for (const name of splitNames(zones)) {
      appendToGroup(lexicon, name, { kind: 'zone', name, division });
    }
  }
  return lexicon;
});

function indexTownships(townships: string): Map<string, LexiconEntry[]> {
  const entries = splitNames(townships).map((township): LexiconEntry => ({
    kind: 'township',
    name: township.slice(CODE_LENGTH),
    division: getDivision(township.slice(0, CODE_LENGTH)),
  }));
  return groupBy(entries, ({ name }) => getTownshipStem(name));
}

/** There are 39,000 townships, so each first character's are indexed only once a query has it. */
const getTownshipIndexGetters = createLazyGetter(
  () =>
    new Map(
      loadDataFile('townships').map(([firstCharacter, townships]) => [
        firstCharacter,
        createLazyGetter(() => indexTownships(townships)),
      ]),
    ),
);

export function findChineseEntries(stem: string): LexiconEntry[] {
  const getTownshipIndex = getTownshipIndexGetters().get(stem.charAt(0));
  return [...(getChineseLexicon().get(stem) ?? []), ...(getTownshipIndex?.().get(stem) ?? [])];
}

/** Divisions by the Latin key of their pinyin, English name and Latin aliases. */
export const getLatinLexicon = createLazyGetter(() => {
  const aliasesByCode = new Map(loadDataFile('names').map(([code, aliases]) => [code, aliases]));
  const lexicon = new Map<string, Division[]>();
  for (const division of listSearchableDivisions()) {
    const pinyin = division.syllables.join('');
    const aliases = splitNames(aliasesByCode.get(division.code) ?? '');
    const spellings = [pinyin, pinyin.replaceAll('v', 'yu'), division.englishName, ...aliases];
    for (const key of new Set(spellings.map(toLatinKey))) {
      if (key !== '') appendToGroup(lexicon, key, division);
    }
  }
  return lexicon;
});

export const getSyllablesByCharacter = createLazyGetter(() => {
  const syllables = new Map<string, string>();
  for (const [syllable, characters] of loadDataFile('syllables')) {
    for (const character of characters) syllables.set(character, syllable);
  }
  return syllables;
});

/** Reads each character on its own, so that a misspelling and its name get the same key. */
export function toSoundKey(characters: string): string {
  return [...characters].map((character) => getSyllablesByCharacter().get(character)).join(' ');
}

/** Divisions by the sound key of their stem. */
export const getHomophoneLexicon = createLazyGetter(() =>
  groupBy(listSearchableDivisions(), ({ stem }) => toSoundKey(stem)),
);
