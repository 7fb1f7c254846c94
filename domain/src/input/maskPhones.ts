import { PLATE_PROVINCES } from './identifiers';
import { replaceChineseDigits } from './numbers';

export const PHONE_MASK = '***********';

/** Spaces, punctuation or emoji between digits. Shorter than PHONE_MASK, so it never spans one. */
const GAP = String.raw`[^\dA-Za-z\u3400-\u9FFF〇:¥]{0,6}`;
const COUNTRY_CODE = String.raw`(?:\(\+?86\)|(?:\+|00)?86)${GAP}`;
const UNBROKEN_MOBILE = String.raw`(?:(?:${COUNTRY_CODE})?1[3-9]\d{9})`;
const GROUPED_MOBILE = String.raw`(?:(?:${COUNTRY_CODE})?1[3-9]\d(?!\d)${GAP}\d{4}(?!\d)${GAP}\d{4})`;
/** A price, weight or time typed against a mobile number with no separator. */
const ADJACENT_NUMBER = String.raw`(?:\d{0,4}|\d{3}00)`;
const AREA_CODE = String.raw`(?:10|2\d|[3-9]\d\d)`;

/** Values whose digits never belong to a phone number. */
const PROTECTED_PATTERN = new RegExp(
  [
    String.raw`(?<!\d)20[23]\d[-/.][01]?\d[-/.][0-3]?\d(?!\d)`, // Date
    String.raw`(?<!\d)[0-2]?\d:[0-5]\d(?!\d)`, // Time
    String.raw`(?<!\d,?)\d{1,3}(?:,\d{3}){1,2}(?!,?\d)`, // Amount with thousands separators
    String.raw`[${PLATE_PROVINCES}][A-Za-z][ ·]?[A-Z\d]{5}(?=\D|$|1[3-9]\d{9})`, // Plate
    String.raw`[单编卡]号[: ]{0,2}[A-Z]{0,4}\d{12,}`, // Waybill or card number
  ].join('|'),
  'g',
);

interface PhoneFormat {
  pattern: RegExp;
  /** True if a list of prices or weights can have this format too. */
  isAmbiguous: boolean;
}

function defineFormat(source: string, { isAmbiguous = false } = {}): PhoneFormat {
  return { pattern: new RegExp(source, 'g'), isAmbiguous };
}

/** From the most to the least certain, so that a loose format cannot take part of a clear one. */
const PHONE_FORMATS = [
  // 13800138000, at the start or the end of a run of digits
  defineFormat(String.raw`(?<!\d)${UNBROKEN_MOBILE}+(?=${ADJACENT_NUMBER}(?!\d))`),
  defineFormat(String.raw`(?<=(?<!\d)${ADJACENT_NUMBER})${UNBROKEN_MOBILE}+(?!\d)`),
  // 138 0013 8000, and any mobile numbers typed against its end
  defineFormat(String.raw`(?<!\d)${GROUPED_MOBILE}(?:${GROUPED_MOBILE}|${UNBROKEN_MOBILE})*`),
  // 0755-12345678, (010) 1234 5678, +86 21 1234 5678
  defineFormat(
    String.raw`(?<!\d)(?:\(0${AREA_CODE}\)|(?:(?:\+|00)86${GAP}0?|0)${AREA_CODE})${GAP}\d{3,4}${GAP}\d{4}(?!\d)`,
  ),
  // A mobile number or a landline in any other grouping
  defineFormat(String.raw`(?<!\d)(?:${COUNTRY_CODE})?1${GAP}[3-9](?:${GAP}\d){9}(?!\d)`, {
    isAmbiguous: true,
  }),
  defineFormat(String.raw`(?<!\d)(?:0${AREA_CODE}(?:${GAP}\d){7,8}|0(?: \d){10,11})(?!\d)`),
  // 400-123-4567
  defineFormat(String.raw`(?<!\d)[48]00(?:${GAP}\d){7}(?!\d)`, { isAmbiguous: true }),
  // Hong Kong, Macao and Taiwan
  defineFormat(String.raw`(?<!\d)(?:\+|00)(?:85[23]|886)(?:${GAP}\d){8,9}(?!\d)`),
  // A landline without its area code, which only a label identifies
  defineFormat(
    String.raw`(?<=(?:电话|座机|固话|[Tt]el|TEL)[: ]{0,2})[2-9]\d{2,3}[ -]?\d{4}(?!\d)`,
    {
      isAmbiguous: true,
    },
  ),
];

/** A count, a weight or length with decimals, or a round price. */
const QUANTITY_PATTERN = /^(?:[1-9]?\d(?:\.\d{1,2})?|[1-9]\d{1,3}0(?:\.00)?|[1-9]\d0000)$/;
const MAX_LISTED_QUANTITIES = 5;

/** True for digits that read as separate quantities, such as `1500 1600 800` or `13.5 14.5 15000`. */
function isQuantityList(text: string): boolean {
  const numbers = text.match(/\d+(?:\.\d+)*/g) ?? [];
  return (
    numbers.length <= MAX_LISTED_QUANTITIES &&
    numbers.every((number) => QUANTITY_PATTERN.test(number))
  );
}

/** Folds full-width, circled and styled characters, keeping the length of `text`. */
function foldWidth(text: string): string {
  return text.replace(/[^ -~\u4E00-\u9FFF]/gu, (character) => {
    const folded = character.normalize('NFKC');
    return folded.length === 1 ? folded.padStart(character.length) : character;
  });
}

/** Also folds Chinese digits and the letter O typed for zero, keeping the length of `text`. */
function foldSpelledDigits(text: string): string {
  return replaceChineseDigits(foldWidth(text)).replace(/(?<![a-z])o+(?![a-z])/gi, (letters) =>
    '0'.repeat(letters.length),
  );
}

/** Masks the ranges of `text` at which `format` matches `foldedText`, a string of equal length. */
function maskFormat(text: string, foldedText: string, format: PhoneFormat): string {
  const searchText = foldedText.replace(PROTECTED_PATTERN, (value) => 'x'.repeat(value.length));
  const { pattern } = format;
  let maskedText = '';
  let copiedLength = 0;
  for (let match = pattern.exec(searchText); match; match = pattern.exec(searchText)) {
    if (format.isAmbiguous && isQuantityList(match[0])) {
      pattern.lastIndex = match.index + 1;
    } else {
      // A styled digit is a surrogate pair, and the match starts at its second half.
      const precedingText = text.slice(copiedLength, match.index).replace(/[\uD800-\uDBFF]$/, '');
      maskedText += precedingText + PHONE_MASK;
      copiedLength = pattern.lastIndex;
    }
  }
  return maskedText + text.slice(copiedLength);
}

/** Replaces each phone number in `text` by PHONE_MASK and leaves all else as typed. */
export function maskPhones(text: string): string {
  let maskedText = text;
  // Arabic digits go first, so that the 三 of 张三13800138000 is not counted as a digit.
  for (const foldText of [foldWidth, foldSpelledDigits]) {
    for (const format of PHONE_FORMATS) {
      maskedText = maskFormat(maskedText, foldText(maskedText), format);
    }
  }
  // A mask creates a digit boundary, which can expose a number typed against the masked one.
  return maskedText === text ? text : maskPhones(maskedText);
}
