import { appendToGroup, createLazyGetter, groupBy } from '../collections';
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

const LATIN_LETTER = /[a-z]/i;

export const listSearchableDivisions = createLazyGetter(() =>
  listDivisions().filter((division) => !isMunicipalityProvince(division)),
);

function splitNames(names: string): string[] {
  return names === '' ? [] : names.split(' ');
}

/** Chinese names by their stem. */
export const getChineseLexicon = createLazyGetter(() => {
  const lexicon = new Map<string, LexiconEntry[]>();
  for (const division of listSearchableDivisions()) {
    appendToGroup(lexicon, division.stem, {
      kind: 'official',
      name: division.officialName,
      division,
    });
  }
  for (const [code, aliases, zones, townships] of loadDataFile('names')) {
    const division = getDivisionsByCode().get(code);
    if (!division) throw new RangeError(`names.json has an unknown code=${code}`);
    for (const name of splitNames(aliases).filter((alias) => !LATIN_LETTER.test(alias))) {
      appendToGroup(lexicon, getDivisionStem(name), { kind: 'alias', name, division });
    }
    for (const name of splitNames(zones)) {
      appendToGroup(lexicon, name, { kind: 'zone', name, division });
    }
    for (const name of splitNames(townships)) {
      appendToGroup(lexicon, getTownshipStem(name), { kind: 'township', name, division });
    }
  }
  return lexicon;
});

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
