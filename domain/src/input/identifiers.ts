import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import isDate from 'validator/lib/isDate';
import isIdentityCard from 'validator/lib/isIdentityCard';
import isLuhnNumber from 'validator/lib/isLuhnNumber';
import { MAX_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from '../limits';
import type { ReadResult } from './issues';
import { acceptValue, refuseValue } from './issues';
import { normalizeIdentifier, normalizeText } from './normalize';

const MOBILE_NUMBER_LENGTH = 11;
const MIN_CARD_LENGTH = 16;
const MAX_CARD_LENGTH = 19;
const PLATE_PROVINCES = '京津沪渝冀豫云辽黑湘皖鲁新苏浙赣鄂桂甘晋蒙陕吉闽贵粤青藏川宁琼';

/** Returns a mainland mobile number in E.164. */
export function readPhone(text: string): ReadResult<string> {
  const phoneNumber = parsePhoneNumberFromString(normalizeIdentifier(text), 'CN');
  if (phoneNumber?.countryCallingCode !== '86') return refuseValue('phone_not_mobile');
  if (phoneNumber.isValid()) return acceptValue(phoneNumber.number);

  const { nationalNumber } = phoneNumber;
  if (!/^1[3-9]/.test(nationalNumber)) return refuseValue('phone_not_mobile');
  if (nationalNumber.length < MOBILE_NUMBER_LENGTH) return refuseValue('phone_too_short');
  if (nationalNumber.length > MOBILE_NUMBER_LENGTH) return refuseValue('phone_too_long');
  return refuseValue('phone_not_mobile');
}

/** Accepts the digits alone or the whole pasted SMS. */
export function readSignInCode(text: string): ReadResult<string> {
  const digitRuns = normalizeText(text).replace(/[\s-]/g, '').match(/\d+/g) ?? [];
  const [code, ...otherCodes] = digitRuns.filter((run) => run.length === SIGN_IN_CODE_LENGTH);
  return code && otherCodes.length === 0 ? acceptValue(code) : refuseValue('code_malformed');
}

export function readIdNumber(text: string): ReadResult<string> {
  const idNumber = normalizeIdentifier(text).replace(/×$/, 'X');
  if (!/^\d{17}[\dX]$/.test(idNumber)) return refuseValue('id_number_length');
  const birthDate = `${idNumber.slice(6, 10)}/${idNumber.slice(10, 12)}/${idNumber.slice(12, 14)}`;
  if (!isDate(birthDate)) return refuseValue('id_number_birth_date');
  if (!isIdentityCard(idNumber, 'zh-CN')) return refuseValue('id_number_check_digit');
  return acceptValue(idNumber);
}

export function readLegalName(text: string): ReadResult<string> {
  const name = normalizeText(text)
    .replace(/\s*[·•・‧∙.。]\s*/g, '·')
    .replace(/\s+/g, ' ')
    .replace(/(?<![A-Za-z]) | (?![A-Za-z])/g, '');
  if ([...name].length > MAX_NAME_LENGTH) return refuseValue('name_too_long');
  // The private use area holds rare name characters on older ID systems.
  const isWellFormed = /^[\p{L}\uE000-\uF8FF][\p{L}\uE000-\uF8FF· '-]*[\p{L}\uE000-\uF8FF]$/u;
  return isWellFormed.test(name) ? acceptValue(name) : refuseValue('legal_name_malformed');
}

export function readPlate(text: string): ReadResult<string> {
  const plate = normalizeIdentifier(text);
  if (!PLATE_PROVINCES.includes(plate.charAt(0))) return refuseValue('plate_no_province');
  if (/[IO]/.test(plate)) return refuseValue('plate_has_i_or_o');
  const isWellFormed = /^.[A-Z]([A-Z\d]{5,6}|[A-Z\d]{4}[挂港澳])$/.test(plate);
  return isWellFormed ? acceptValue(plate) : refuseValue('plate_malformed');
}

/** Does not test the check digit, because a few real cards fail it; see `hasCardCheckDigit`. */
export function readCardNumber(text: string): ReadResult<string> {
  const cardNumber = normalizeIdentifier(text);
  if (!/^\d+$/.test(cardNumber)) return refuseValue('card_not_digits');
  if (cardNumber.length < MIN_CARD_LENGTH) return refuseValue('card_too_short');
  if (cardNumber.length > MAX_CARD_LENGTH) return refuseValue('card_too_long');
  return acceptValue(cardNumber);
}

/** If this is false, the user must confirm the number before it is used. */
export function hasCardCheckDigit(cardNumber: string): boolean {
  return isLuhnNumber(cardNumber);
}
