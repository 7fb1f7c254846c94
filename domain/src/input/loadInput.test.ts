import { describe, expect, it } from 'vitest';
import { getLoadStatus } from '../model';
import { LOAD, NOW } from '../testing/fixtures';
import { DAY_MS, HOUR_MS } from '../time';
import {
  findWindowIssue,
  isMaterialEdit,
  isSamePlace,
  loadInputSchema,
  toLoadInput,
} from './loadInput';
import { parseField } from './typedFields';

const INPUT = toLoadInput(LOAD, 100_000);

describe('loadInputSchema', () => {
  it('accepts a valid load unchanged', () => {
    expect(parseField(loadInputSchema, INPUT)).toEqual({ ok: true, value: INPUT });
  });

  it.each([
    ['weight_not_positive', { weight_t: 0 }],
    ['weight_too_high', { weight_t: 100.5 }],
    ['invalid', { weight_t: NaN }],
    ['required', { cargo_name: '  ' }],
    ['name_too_long', { cargo_name: '货'.repeat(61) }],
    ['message_too_long', { notes: '急'.repeat(501) }],
    ['address_too_long', { dest: { ...INPUT.dest, address: '路'.repeat(201) } }],
    ['price_too_low', { target_price_cny: 49 }],
    ['not_whole_yuan', { target_price_cny: 99.5 }],
    ['cargo_value_too_high', { cargo_value_cny: 1_000_001 }],
    ['same_place', { dest: INPUT.origin }],
    ['price_required_for_instant_booking', { instant_booking: true, target_price_cny: null }],
  ])('refuses with %s', (issue, overrides) => {
    expect(parseField(loadInputSchema, { ...INPUT, ...overrides })).toEqual({ ok: false, issue });
  });
});

describe('isSamePlace', () => {
  const pin = { lat: 23, lng: 113 };

  it.each([
    ['one city without addresses', {}, {}, true],
    ['two addresses in one city', { address: '季华路1号' }, { address: '季华路2号' }, false],
    [
      'two spellings of one address',
      { address: '季华路 １号Ａ仓' },
      { address: '季华路1号a仓' },
      true,
    ],
    [
      'one address in two cities',
      { address: '人民路' },
      { address: '人民路', code: '430100' },
      false,
    ],
    ['pins 190 m apart', { pin }, { pin: { ...pin, lat: 23.0017 } }, true],
    ['pins 210 m apart', { pin }, { pin: { ...pin, lat: 23.0019 } }, false],
    ['a pin and the centre of its city', { pin }, {}, false],
  ])('compares %s', (_description, origin, dest, expected) => {
    expect(isSamePlace({ ...INPUT.origin, ...origin }, { ...INPUT.origin, ...dest })).toBe(
      expected,
    );
  });
});

describe('findWindowIssue', () => {
  it.each([
    ['starts now', 0, HOUR_MS, 'window_in_past'],
    ['has no duration', HOUR_MS, HOUR_MS, 'window_ends_before_start'],
    ['ends in exactly 30 days', 1, 30 * DAY_MS, null],
    ['ends after 30 days', 1, 30 * DAY_MS + 1, 'window_too_far'],
  ])('checks a window that %s', (_description, startOffsetMs, endOffsetMs, expected) => {
    const window = { load_from: NOW + startOffsetMs, load_to: NOW + endOffsetMs };
    expect(findWindowIssue(window, NOW)).toBe(expected);
  });
});

describe('isMaterialEdit', () => {
  it.each([
    { dest: { ...INPUT.dest, address: '高桥大市场' } },
    { weight_t: 19 },
    { truck_type: 'box' },
    { min_length_m: 13 },
    { load_to: LOAD.load_to + HOUR_MS },
  ])('is true for %o', (overrides) => {
    expect(isMaterialEdit(LOAD, { ...INPUT, ...overrides })).toBe(true);
  });

  it.each([{ target_price_cny: 2400 }, { notes: '南门进' }])('is false for %o', (overrides) => {
    expect(isMaterialEdit(LOAD, { ...INPUT, ...overrides })).toBe(false);
  });
});

describe('getLoadStatus', () => {
  it.each([
    ['open', -1, 'open'],
    ['open', 0, 'expired'],
    ['booked', 0, 'booked'],
  ])('reports a stored status %s, %i ms from load_to, as %s', (status, offsetMs, expected) => {
    expect(getLoadStatus({ ...LOAD, status }, LOAD.load_to + offsetMs)).toBe(expected);
  });
});
