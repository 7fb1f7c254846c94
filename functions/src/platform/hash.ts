import { createHmac } from 'node:crypto';
import type { Settings } from '../ports/types';

/** Separates the uses of the one key, so that equal values hash differently in each. */
type HashPurpose = 'phone' | 'sign_in_code' | 'id_number' | 'request';

export function computeKeyedHash(settings: Settings, purpose: HashPurpose, value: string): string {
  if (settings.hashKey === '') throw new Error(`Cannot hash ${purpose}: settings.hashKey is empty`);
  return createHmac('sha256', settings.hashKey).update(`${purpose}:${value}`).digest('hex');
}
