import { hasCardCheckDigit, readIdNumber } from '@camelbell/domain';

/** Made-up values that pass validation. They are random, so parallel tests get different ones. */

const DIGITS = '0123456789';
const PLATE_CHARACTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ0123456789';
const GIVEN_NAME_CHARACTERS =
  '伟芳敏静丽强磊军洋勇艳杰娟涛明超兰霞平刚英华玉萍红玲辉建国文志海春永金德成忠荣凤林云飞鹏宇浩凯健俊帆';

function generateText(alphabet: string, length: number): string {
  const pickCharacter = () => alphabet.charAt(Math.floor(Math.random() * alphabet.length));
  return Array.from({ length }, pickCharacter).join('');
}

function appendCheckCharacter(body: string, isValid: (value: string) => boolean): string {
  const value = [...`${DIGITS}X`].map((character) => body + character).find(isValid);
  if (!value) throw new Error(`No check character makes ${body} valid`);
  return value;
}

/** Returns E.164. */
export function generatePhone(): string {
  return `+8618${generateText(DIGITS, 9)}`;
}

/** Returns an E.164 number as people type it. */
export function toNationalNumber(phone: string): string {
  return phone.replace(/^\+86/, '');
}

/** 449999 is no real division, so the number belongs to nobody. */
export function generateIdNumber(): string {
  const year = `19${generateText('6789', 1)}${generateText(DIGITS, 1)}`;
  const month = `0${generateText('123456789', 1)}`;
  const day = generateText('012', 1) + generateText('12345678', 1);
  const body = `449999${year}${month}${day}${generateText(DIGITS, 3)}`;
  return appendCheckCharacter(body, (value) => readIdNumber(value).ok);
}

export function generatePlate(): string {
  return `粤${generateText('ABES', 1)}${generateText(PLATE_CHARACTERS, 4)}${generateText(DIGITS, 1)}`;
}

export function generateCardNumber(): string {
  return appendCheckCharacter(`629999${generateText(DIGITS, 12)}`, hasCardCheckDigit);
}

/** The given name is random, because the fake bank tells payees apart by their names. */
export function generateLegalName(surname: string): string {
  return surname + generateText(GIVEN_NAME_CHARACTERS, 2);
}
