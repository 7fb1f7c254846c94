import { pinyin } from 'pinyin-pro';
import type { Division } from './divisions';
import { CHARACTER_READINGS, ENGLISH_NAMES, STEM_READINGS } from './tables/spellings';

const BANNER_QUALIFIERS: Record<string, string> = {
  左: 'Left',
  右: 'Right',
  前: 'Front',
  中: 'Middle',
  后: 'Rear',
};
const BANNER_STEM_PATTERN = /^(.{2,}?)([左右前中后翼]*)$/;

/** Cities whose stem alone would be read as another place. */
const CITY_DISPLAY_NAMES: Record<string, { zh: string; en: string }> = {
  '152200': { zh: '兴安盟', en: 'Hinggan' },
  '632500': { zh: '海南州', en: 'Hainan Prefecture' },
};

export function getDisplayName({ code, level, name, stem }: Division): string {
  if (level !== 'county') return CITY_DISPLAY_NAMES[code]?.zh ?? stem;
  if (name.includes('群岛')) return `${stem}群岛`;
  return /自治|族区/.test(name) ? stem + name.slice(-1) : name;
}

export function getSyllables(text: string): string[] {
  const reading = STEM_READINGS.get(text);
  if (reading) return reading.split(' ');
  const characters = [...text];
  return pinyin(text, { toneType: 'none', type: 'array', v: true }).map(
    (syllable, index) => CHARACTER_READINGS.get(characters[index] ?? '') ?? syllable,
  );
}

function romanizeSyllables(syllables: string[]): string {
  const word = syllables
    .map((syllable, index) => (index > 0 && /^[aeo]/.test(syllable) ? `'${syllable}` : syllable))
    .join('')
    .replaceAll('v', 'ü');
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function translateStem(stem: string): string {
  return ENGLISH_NAMES.get(stem) ?? romanizeSyllables(getSyllables(stem));
}

function translateBanner(stem: string): string {
  const [, base = stem, qualifiers = ''] = BANNER_STEM_PATTERN.exec(stem) ?? [];
  const words = [...qualifiers].flatMap((character) => BANNER_QUALIFIERS[character] ?? []);
  return [translateStem(base), ...words].join(' ');
}

export function getEnglishName({ code, name, stem, parent, level }: Division): string {
  const cityName = CITY_DISPLAY_NAMES[code];
  if (cityName) return cityName.en;
  if (name.endsWith('旗')) return `${translateBanner(stem)} Banner`;
  if (stem.endsWith('翼')) return translateBanner(stem);
  if (name.endsWith('矿区')) {
    return name === stem ? 'Mining District' : `${translateStem(stem)} Mining District`;
  }
  const divisionType = name.endsWith('县') ? 'County' : name.endsWith('市') ? 'City' : 'District';
  if (name === stem && divisionType === 'County') {
    return `${romanizeSyllables(getSyllables(stem).slice(0, -1))} County`;
  }
  const isNamedAsParent = level === 'county' && stem === parent?.stem;
  return isNamedAsParent ? `${translateStem(stem)} ${divisionType}` : translateStem(stem);
}
