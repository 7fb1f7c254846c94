import type { Division } from '../divisions';
import { toLatinKey } from '../stems';
import { getLatinLexicon } from './lexicon';
import type { Enclosure, Mention } from './mention';
import { createOccurrenceLimiter } from './mention';

const MIN_KEY_LENGTH = 3;
const MAX_KEY_LENGTH = 28;
const LOOKAHEAD_LENGTH = 40;
const LATIN_LETTER = /\p{Script=Latin}/u;

/** The last characters of the official names that each Latin suffix stands for. */
const SUFFIX_CHARACTERS = Object.entries({
  province: '省',
  sheng: '省',
  autonomousregion: '区',
  autonomousprefecture: '州',
  prefecture: '州区',
  municipality: '市',
  city: '市',
  shi: '市',
  newdistrict: '区',
  newarea: '区',
  xinqu: '区',
  district: '区',
  qu: '区',
  autonomouscounty: '县',
  county: '县',
  xian: '县',
  league: '盟',
  meng: '盟',
  qi: '旗',
});

const DIRECTION = '(?:east|west|north|south|middle|dong|xi|nan|bei|zhong)';
const ENCLOSURE_PATTERNS: [Enclosure, RegExp][] = [
  ['word', /^\p{Script=Latin}/u],
  [
    'road',
    new RegExp(`^ (?:${DIRECTION} ?)?(?:road|rd|street|st|avenue|ave|lu|jie|dadao)\\b`, 'i'),
  ],
  ['estate', /^ (?:garden|plaza|tower|building|mansion|hotel|town|village|zhen|cun)\b/i],
  ['landmark', /^ (?:international )?(?:airport|port|station|university|industrial park)\b/i],
  ['company', /^[a-z ]* (?:co|ltd|company|group)\b/i],
];

/** The Latin letters of a text without anything between them, and the index of each in the text. */
interface LetterSequence {
  letters: string;
  textIndexes: number[];
}

function extractLetters(text: string): LetterSequence {
  const letters = [...text.matchAll(/\p{Script=Latin}/gu)]
    .map((match) => ({ key: toLatinKey(match[0]), index: match.index }))
    .filter(({ key }) => key.length === 1);
  return {
    letters: letters.map(({ key }) => key).join(''),
    textIndexes: letters.map(({ index }) => index),
  };
}

function createMention(
  text: string,
  start: number,
  end: number,
  division: Division,
  suffix: Mention['suffix'],
): Mention {
  const followingText = text.slice(end, end + LOOKAHEAD_LENGTH);
  const isEnglishName = toLatinKey(text.slice(start, end)).startsWith(
    toLatinKey(division.englishName),
  );
  return {
    start,
    end,
    division,
    level: division.level,
    suffix,
    // "Shanxi" is the pinyin of two provinces, but the English name of only one.
    spelling: isEnglishName ? 'official' : 'alias',
    isGeneric: false,
    startsAtBoundary: !LATIN_LETTER.test(text.charAt(start - 1)),
    endsAtBoundary: !LATIN_LETTER.test(text.charAt(end)),
    enclosure: ENCLOSURE_PATTERNS.find(([, pattern]) => pattern.test(followingText))?.[0] ?? null,
  };
}

/** Returns the readings of pinyin and English names, whatever their spaces, apostrophes and tones. */
export function findLatinMentions(text: string): Mention[] {
  const { letters, textIndexes } = extractLetters(text);
  const isWithinLimit = createOccurrenceLimiter();
  const mentions: Mention[] = [];
  const mentionEnds = new Set<number>();

  function addMention(
    start: number,
    endOffset: number,
    division: Division,
    suffix: Mention['suffix'],
  ) {
    const end = (textIndexes[endOffset - 1] ?? start) + 1;
    if (/[^\p{Script=Latin}\s'’-]/u.test(text.slice(start, end))) return;
    mentions.push(createMention(text, start, end, division, suffix));
    mentionEnds.add(end);
  }

  textIndexes.forEach((start, offset) => {
    // A name starts a word, or follows another name as in "foshannanhai".
    if (LATIN_LETTER.test(text.charAt(start - 1)) && !mentionEnds.has(start)) return;
    const maxKeyEnd = Math.min(letters.length, offset + MAX_KEY_LENGTH);
    for (let keyEnd = offset + MIN_KEY_LENGTH; keyEnd <= maxKeyEnd; keyEnd++) {
      const key = letters.slice(offset, keyEnd);
      const divisions = getLatinLexicon().get(key);
      if (!divisions || !isWithinLimit(key)) continue;
      const [suffix, characters] =
        SUFFIX_CHARACTERS.find(([word]) => letters.startsWith(word, keyEnd)) ?? [];
      for (const division of divisions) {
        const isExact = characters?.includes(division.officialName.slice(-1)) ?? false;
        const needsExactSuffix =
          division.level === 'county' && divisions.some((other) => other === division.parent);
        if (!needsExactSuffix) addMention(start, keyEnd, division, 'none');
        if (suffix && (isExact || !needsExactSuffix)) {
          addMention(start, keyEnd + suffix.length, division, isExact ? 'exact' : 'changed');
        }
      }
    }
  });
  return mentions;
}
