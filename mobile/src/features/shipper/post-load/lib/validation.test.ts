import { DAY_MS, HOUR_MS } from '@camelbell/domain';
import { FOSHAN, LOAD, NOW } from '@camelbell/domain/src/testing/fixtures';
import { describe, expect, test } from 'vitest';
import { createBlankValues, toEditValues } from './formValues';
import { toStop } from './stops';
import { findFormIssues, groupIssueFields, parseLoadInput } from './validation';

const VALUES = toEditValues({ ...LOAD, insured: false }, null);

test('a blank form has missing fields and no invalid one', () => {
  expect(groupIssueFields(findFormIssues(createBlankValues(NOW), NOW))).toEqual({
    missingFields: ['origin', 'dest', 'cargo_name', 'weight_t', 'truck_type'],
    invalidFields: [],
  });
});

test('an old draft flags only its window', () => {
  expect(findFormIssues(VALUES, NOW + 3 * DAY_MS)).toEqual({ window: 'window_in_past' });
});

test.each([
  [{ weight_t: '1,500' }, { weight_t: 'ambiguous_separator' }],
  [{ weight_t: '100.5' }, { weight_t: 'weight_too_high' }],
  [{ target_price_cny: '200/吨' }, { target_price_cny: 'price_per_unit' }],
  [
    { instant_booking: true, target_price_cny: ' ' },
    { target_price_cny: 'price_required_for_instant_booking' },
  ],
  [{ insured: true }, { cargo_value_cny: 'required' }],
  [{ insured: true, cargo_value_cny: '101万' }, { cargo_value_cny: 'cargo_value_too_high' }],
  [{ notes: '注'.repeat(501) }, { notes: 'message_too_long' }],
  [{ dest: { place: null, searchText: '长沙' } }, { dest: 'required' }],
  [{ origin: toStop({ ...FOSHAN, address: '路'.repeat(201) }) }, { origin: 'address_too_long' }],
])('invalid values %# give their issue', (changes, expectedIssues) => {
  expect(findFormIssues({ ...VALUES, ...changes }, NOW)).toEqual(expectedIssues);
});

test('the same place is flagged while other fields are still blank', () => {
  const values = { ...createBlankValues(NOW), origin: toStop(FOSHAN), dest: toStop(FOSHAN) };
  expect(findFormIssues(values, NOW).dest).toBe('same_place');
});

test('a cargo value is ignored while insurance is off', () => {
  expect(parseLoadInput({ ...VALUES, cargo_value_cny: '999万' }).cargo_value_cny).toBeNull();
});

describe('editing a load whose window has started', () => {
  const now = LOAD.load_from + HOUR_MS;

  test('accepts the unchanged window', () => {
    expect(findFormIssues(VALUES, now, LOAD)).toEqual({});
  });

  test('validates a changed window', () => {
    const window = { ...VALUES.window, load_to: LOAD.load_to + HOUR_MS };
    expect(findFormIssues({ ...VALUES, window }, now, LOAD)).toEqual({ window: 'window_in_past' });
  });
});
