import { DAY_MS, findWindowIssue, getChinaDayStart, HOUR_MS } from '@camelbell/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  findTimeSlot,
  getDefaultWindow,
  getSlotWindow,
  listLoadingDays,
  moveWindowToDay,
  rollWindowForward,
  setWindowStart,
} from './loadingWindow';

/** Parses `DD HH:mm` in March 2027, China time. */
const parseTime = (text: string) => Date.parse(`2027-03-${text.replace(' ', 'T')}+08:00`);
const createWindow = (from: string, to: string) => ({
  load_from: parseTime(from),
  load_to: parseTime(to),
});

const TODAY = parseTime('10 00:00');
const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const anyNow = fc.integer({ min: TODAY, max: TODAY + DAY_MS });
const anyWindow = fc
  .tuple(
    fc.integer({ min: TODAY - 90 * DAY_MS, max: TODAY + DAY_MS }),
    fc.integer({ min: HOUR_MS, max: 30 * DAY_MS }),
  )
  .map(([load_from, durationMs]) => ({ load_from, load_to: load_from + durationMs }));

test('the default window is the working hours of tomorrow in China', () => {
  expect(getDefaultWindow(parseTime('10 00:10'))).toEqual(createWindow('11 08:00', '11 18:00'));
});

test('the day chips start tomorrow shortly before midnight', () => {
  expect(listLoadingDays(parseTime('10 23:40'))[0]).toBe(parseTime('11 00:00'));
});

describe('getSlotWindow', () => {
  test('returns the remainder of a slot that has started', () => {
    expect(getSlotWindow(TODAY, 'morning', parseTime('10 09:10'))).toEqual(
      createWindow('10 10:00', '10 12:00'),
    );
  });

  test('returns null for a slot that has passed', () => {
    expect(getSlotWindow(TODAY, 'morning', parseTime('10 11:45'))).toBeNull();
  });

  test('returns null for the whole day once only the afternoon remains', () => {
    expect(getSlotWindow(TODAY, 'all_day', parseTime('10 15:00'))).toBeNull();
  });
});

test('custom hours select no slot', () => {
  expect(findTimeSlot(createWindow('11 09:00', '11 12:00'), TODAY)).toBeNull();
});

describe('moveWindowToDay', () => {
  test('keeps custom hours that span midnight', () => {
    const window = createWindow('11 22:00', '12 02:00');
    expect(moveWindowToDay(window, parseTime('12 00:00'), TODAY)).toEqual(
      createWindow('12 22:00', '13 02:00'),
    );
  });

  test('restores the full slot when it leaves today', () => {
    const window = createWindow('10 10:00', '10 12:00');
    expect(moveWindowToDay(window, parseTime('11 00:00'), parseTime('10 09:10'))).toEqual(
      createWindow('11 08:00', '11 12:00'),
    );
  });

  test('gives a valid window on the chosen day for every day chip', () => {
    const property = fc.property(anyWindow, anyNow, (window, now) => {
      for (const dayStart of listLoadingDays(now)) {
        const movedWindow = moveWindowToDay(window, dayStart, now);
        expect(findWindowIssue(movedWindow, now)).toBeNull();
        expect(getChinaDayStart(movedWindow.load_from)).toBe(dayStart);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('setWindowStart', () => {
  const window = createWindow('11 08:00', '11 12:00');

  test('keeps an end that is still later', () => {
    expect(setWindowStart(window, parseTime('11 09:00'))).toEqual(
      createWindow('11 09:00', '11 12:00'),
    );
  });

  test('keeps the duration on an earlier day', () => {
    expect(setWindowStart(window, parseTime('10 09:00'))).toEqual(
      createWindow('10 09:00', '10 13:00'),
    );
  });

  test('keeps the duration if the start passes the end', () => {
    expect(setWindowStart(window, parseTime('20 09:00'))).toEqual(
      createWindow('20 09:00', '20 13:00'),
    );
  });
});

describe('rollWindowForward', () => {
  const window = createWindow('02 14:00', '02 18:00');

  test('uses today if the hours are still ahead', () => {
    expect(rollWindowForward(window, parseTime('10 09:00'))).toEqual(
      createWindow('10 14:00', '10 18:00'),
    );
  });

  test('uses tomorrow if the start is minutes away', () => {
    expect(rollWindowForward(window, parseTime('10 13:50'))).toEqual(
      createWindow('11 14:00', '11 18:00'),
    );
  });

  test('keeps a future window', () => {
    expect(rollWindowForward(window, parseTime('01 09:00'))).toEqual(window);
  });

  test('always gives a valid window', () => {
    const property = fc.property(anyWindow, anyNow, (pastWindow, now) => {
      expect(findWindowIssue(rollWindowForward(pastWindow, now), now)).toBeNull();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
