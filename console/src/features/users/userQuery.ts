import type { ReadResult } from '@camelbell/domain';
import {
  idSchema,
  normalizeText,
  parseField,
  readPhone,
  readPlate,
  refuseValue,
} from '@camelbell/domain';

/** Reads a user id, a plate or a phone number. A refusal is for the kind that `text` resembles. */
export function readUserQuery(text: string): ReadResult<string> {
  const query = normalizeText(text);
  const plate = readPlate(query);
  const phone = readPhone(query);
  const accepted = [parseField(idSchema, query), plate, phone].find((result) => result.ok);
  if (accepted) return accepted;
  if (/^[\d\s+()-]+$/.test(query)) return phone;
  if (/^\p{Script=Han}\s*[a-z]/iu.test(query)) return plate;
  return refuseValue('invalid');
}
