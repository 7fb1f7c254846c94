import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import isDate from 'validator/lib/isDate';
import isIdentityCard from 'validator/lib/isIdentityCard';
import isLuhnNumber from 'validator/lib/isLuhnNumber';
import { MAX_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from '../limits';
import type { ReadResult } from './issues';
import { acceptValue, refuseValue } from './issues';
import { normalizeIdentifier, normalizeText } from './normalize';
import { replaceChineseDigits } from './numbers';

const MOBILE_NUMBER_LENGTH = 11;
/** The country code, the trunk prefix 0, or both. */
const DIALLING_PREFIX = /^(?:\+?0{0,2}86)?0?/;
const MIN_CARD_LENGTH = 16;
const MAX_CARD_LENGTH = 19;

export const PLATE_PROVINCES = '京津沪渝冀豫云辽黑湘皖鲁新苏浙赣鄂桂甘晋蒙陕吉闽贵粤青藏川宁琼';
const SIMPLIFIED_PLATE_CHARACTERS: Record<string, string> = {
  滬: '沪',
  雲: '云',
  遼: '辽',
  魯: '鲁',
  蘇: '苏',
  贛: '赣',
  晉: '晋',
  陝: '陕',
  閩: '闽',
  貴: '贵',
  粵: '粤',
  寧: '宁',
  瓊: '琼',
  掛: '挂',
};
/** A standard plate, a trailer or cross-border plate, or a small or large new-energy plate. */
const PLATE_PATTERN = /^.[A-Z](?:[A-Z\d]{5}|[A-Z\d]{4}[挂港澳]|[A-K][A-Z\d]\d{4}|\d{5}[A-K])$/;
const PLATE_COLOR_SUFFIX = /\(?(?:黄绿|[黄蓝绿])[牌色]?\)?$/;

/** Rare name characters lie in the private use area, or are newer than the engine's Unicode. */
const NAME_LETTERS = /[\p{L}〇\uE000-\uF8FF\u{20000}-\u{3FFFD}]/gu;

/** Drops a label, bank or person's name pasted around a number: `卡号:6222…(工行)`. */
function removeSurroundingWords(identifier: string): string {
  return identifier
    .replace(/^[^\d:]*:/, '')
    .replace(/^[\u4E00-\u9FFF(),]+/, '')
    .replace(/[\u4E00-\u9FFF(),;]{1,30}$/, '');
}

/** Returns a mainland mobile number in E.164. */
export function readPhone(text: string): ReadResult<string> {
  const identifier = normalizeIdentifier(text).replace(/^TEL|[()]/g, '');
  const digits = [replaceChineseDigits(identifier), removeSurroundingWords(identifier)].find(
    (candidate) => /^\+?\d+$/.test(candidate),
  );
  const nationalNumber = digits?.replace(DIALLING_PREFIX, '') ?? '';
  if (!/^1(?:[3-9]|$)/.test(nationalNumber)) return refuseValue('phone_not_mobile');
  if (nationalNumber.length < MOBILE_NUMBER_LENGTH) return refuseValue('phone_too_short');
  if (nationalNumber.length > MOBILE_NUMBER_LENGTH) return refuseValue('phone_too_long');

  const phoneNumber = parsePhoneNumberFromString(nationalNumber, 'CN');
  return phoneNumber?.isValid() ? acceptValue(phoneNumber.number) : refuseValue('phone_not_mobile');
}

/** Accepts the digits alone, grouped or not, or the whole pasted SMS. */
export function readSignInCode(text: string): ReadResult<string> {
  const identifier = normalizeIdentifier(text);
  const digitRuns = /^\d+$/.test(identifier) ? [identifier] : normalizeText(text).match(/\d+/g);
  const [code, ...otherCodes] = new Set(
    digitRuns?.filter((run) => run.length === SIGN_IN_CODE_LENGTH),
  );
  return code && otherCodes.length === 0 ? acceptValue(code) : refuseValue('code_malformed');
}

export function readIdNumber(text: string): ReadResult<string> {
  // Multiplication signs, Greek chi and Cyrillic ha all look like the check character X.
  const idNumber = removeSurroundingWords(normalizeIdentifier(text)).replace(
    /[×✕✖\u03A7\u0425]$/,
    'X',
  );
  if (!/^\d{17}[\dX]$/.test(idNumber)) return refuseValue('id_number_length');
  const birthDate = `${idNumber.slice(6, 10)}/${idNumber.slice(10, 12)}/${idNumber.slice(12, 14)}`;
  if (!/^(?:19|20)/.test(birthDate) || !isDate(birthDate)) {
    return refuseValue('id_number_birth_date');
  }
  if (!isIdentityCard(idNumber, 'zh-CN')) return refuseValue('id_number_check_digit');
  return acceptValue(idNumber);
}

export function readLegalName(text: string): ReadResult<string> {
  const name = normalizeText(text)
    .replace(/\s+/g, ' ')
    .replace(/^(?:(?:真实)?姓名|name) ?[: ] ?|[。.,]$/gi, '')
    .replace(/’/g, "'")
    .replace(/ ?[·•・‧∙⋅●.。] ?/g, '·')
    .replace(/([A-Za-z])·/g, '$1 ')
    .replace(/(?<![A-Za-zÀ-ž]) | (?![A-Za-zÀ-ž])/g, '');
  if ([...name].length > MAX_NAME_LENGTH) return refuseValue('name_too_long');
  // Two or more letters, with at most one separator between any two.
  const isWellFormed = /^a(?:[· '-]?a)+$/.test(name.replace(NAME_LETTERS, 'a'));
  return isWellFormed ? acceptValue(name) : refuseValue('legal_name_malformed');
}

export function readPlate(text: string): ReadResult<string> {
  const plate = normalizeIdentifier(text)
    .replace(/^车牌?号?码?:?/, '')
    .replace(PLATE_COLOR_SUFFIX, '')
    .replace(/\W/g, (character) => SIMPLIFIED_PLATE_CHARACTERS[character] ?? character);
  if (plate === '' || !PLATE_PROVINCES.includes(plate.charAt(0))) {
    return refuseValue('plate_no_province');
  }
  if (/[IO]/.test(plate)) return refuseValue('plate_has_i_or_o');
  return PLATE_PATTERN.test(plate) ? acceptValue(plate) : refuseValue('plate_malformed');
}

/** Does not test the check digit, because a few real cards fail it; see `hasCardCheckDigit`. */
export function readCardNumber(text: string): ReadResult<string> {
  const cardNumber = removeSurroundingWords(normalizeIdentifier(text));
  if (!/^\d+$/.test(cardNumber)) return refuseValue('card_not_digits');
  if (cardNumber.length < MIN_CARD_LENGTH) return refuseValue('card_too_short');
  if (cardNumber.length > MAX_CARD_LENGTH) return refuseValue('card_too_long');
  return acceptValue(cardNumber);
}

/** If this is false, the user must confirm the number before it is used. */
export function hasCardCheckDigit(cardNumber: string): boolean {
  return isLuhnNumber(cardNumber);
}
