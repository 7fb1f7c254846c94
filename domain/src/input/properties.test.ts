import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_PASTED_TEXT_LENGTH } from '../limits';
import { formatYuan } from '../money';
import {
  readCardNumber,
  readIdNumber,
  readLegalName,
  readPhone,
  readPlate,
  readSignInCode,
} from './identifiers';
import { INPUT_ISSUES } from './issues';
import { maskPhones } from './maskPhones';
import { readAmount, readLength, readVolume, readWeight } from './quantities';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 1000 };
const READERS = {
  readAmount,
  readCardNumber,
  readIdNumber,
  readLegalName,
  readLength,
  readPhone,
  readPlate,
  readSignInCode,
  readVolume,
  readWeight,
};
const FRAGMENTS = [
  ...'0139 .,-:+*(¥oXkm零一两十千万点半吨米方元粤·\n🚚\uD83D',
  '139',
  '1234',
  '+86',
  '020',
  '13912345678',
];

const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40, size: 'max' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 5 }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 40, size: 'max' }),
);

function isValidResult(result) {
  if (!result.ok) return INPUT_ISSUES.includes(result.issue);
  return typeof result.value === 'string' || Number.isFinite(result.value);
}

describe.each(Object.entries(READERS))('%s', (_name, readValue) => {
  it('returns a value or an issue for any text', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(readValue(text)).toSatisfy(isValidResult);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('terminates on repetitive text of the maximum length', () => {
    for (const fragment of FRAGMENTS) {
      expect(readValue('?'.padStart(MAX_PASTED_TEXT_LENGTH, fragment))).toSatisfy(isValidResult);
    }
  });
});

it('readAmount reads back every amount that formatYuan prints', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), (value) => {
      expect(readAmount(formatYuan(value))).toEqual({ ok: true, value });
    }),
    PROPERTY_OPTIONS,
  );
});

describe('maskPhones', { timeout: 60_000 }, () => {
  it('is idempotent', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const maskedText = maskPhones(text);
        expect(maskPhones(maskedText)).toBe(maskedText);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('leaves any list of round prices unchanged', () => {
    const price = fc.integer({ min: 4, max: 600 }).map((multiple) => multiple * 50);
    const separator = fc.constantFrom(' ', '-', '/', '、');
    fc.assert(
      fc.property(fc.array(price), separator, (prices, delimiter) => {
        expect(maskPhones(prices.join(delimiter))).toBe(prices.join(delimiter));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds a number after repetitive text of the maximum length', () => {
    for (const fragment of FRAGMENTS) {
      const text = '打13712345678'.padStart(MAX_PASTED_TEXT_LENGTH, fragment);
      expect(maskPhones(text)).not.toContain('13712345678');
    }
  });
});
