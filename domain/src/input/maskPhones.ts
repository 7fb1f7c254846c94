import { replaceChineseDigits } from './numbers';

const GAP = String.raw`[\s\-\u2010-\u2015\u200B-\u200F\u202A-\u202E._·()]{0,3}`;
const MOBILE = String.raw`1${GAP}[3-9](?:${GAP}\d){9}`;
const LANDLINE = String.raw`0[1-9]\d{1,2}${GAP}[2-9](?:${GAP}\d){6,7}`;
const PHONE_PATTERN = new RegExp(
  String.raw`(?<!\d)(?:(?:\+|00)?86${GAP})?(?:${MOBILE}|${LANDLINE})(?!\d)`,
  'g',
);

export const PHONE_MASK = '***********';

/** Folds full-width and Chinese digits one code unit at a time, so indexes stay valid. */
function foldDigits(text: string): string {
  const folded = text.replace(/[^ -~]/g, (codeUnit) => {
    const normalized = codeUnit.normalize('NFKC');
    return normalized.length === 1 ? normalized : codeUnit;
  });
  return replaceChineseDigits(folded);
}

/** Replaces each phone number in `text` by PHONE_MASK and leaves all else as typed. */
export function maskPhones(text: string): string {
  let masked = '';
  let copiedLength = 0;
  for (const match of foldDigits(text).matchAll(PHONE_PATTERN)) {
    masked += text.slice(copiedLength, match.index) + PHONE_MASK;
    copiedLength = match.index + match[0].length;
  }
  return masked + text.slice(copiedLength);
}
