import { createEmptyPosting, DAY_MS, toLoadInput } from '@camelbell/domain';
import { FOSHAN, LOAD, NOW } from '@camelbell/domain/src/testing/fixtures';
import { describe, expect, test } from 'vitest';
import {
  createBlankValues,
  listChangedFields,
  toEditValues,
  toPastedValues,
  toRepostValues,
} from './formValues';
import { getDefaultWindow } from './loadingWindow';
import { parseLoadInput } from './validation';

const EMPTY_POSTING = createEmptyPosting();

test('an unedited load parses back to the same input', () => {
  const load = { ...LOAD, insured: true, volume_m3: 42.5, target_price_cny: 3800, notes: '北门进' };
  expect(parseLoadInput(toEditValues(load, 80_000))).toEqual(toLoadInput(load, 80_000));
});

test('a repost changes only the window', () => {
  const repostValues = toRepostValues(LOAD, null, NOW + 5 * DAY_MS);
  expect(listChangedFields(toEditValues(LOAD, null), repostValues)).toEqual(['window']);
});

describe('toPastedValues', () => {
  test('leaves every unparsed field blank', () => {
    const { values } = toPastedValues({ ...EMPTY_POSTING, weight_t: 7.5 }, NOW);
    expect(values).toEqual({ ...createBlankValues(NOW), weight_t: '7.5' });
  });

  test('does not list the default window as parsed', () => {
    expect(toPastedValues({ ...EMPTY_POSTING, origin: FOSHAN }, NOW).parsedFields).toEqual([
      'origin',
    ]);
  });

  test('lists a parsed window that equals the default', () => {
    const posting = { ...EMPTY_POSTING, ...getDefaultWindow(NOW) };
    expect(toPastedValues(posting, NOW).parsedFields).toEqual(['window']);
  });
});
