import type { LoadingWindow } from '@camelbell/domain';
import {
  DAY_MS,
  getChinaDayStart,
  HOUR_MS,
  MAX_LOADING_HORIZON_MS,
  MINUTE_MS,
} from '@camelbell/domain';

/** A suggested window starts at least this long after `now`, which leaves time to post it. */
const LEAD_TIME_MS = 30 * MINUTE_MS;
const LATE_WINDOW_DURATION_MS = 4 * HOUR_MS;
const DAY_CHIP_COUNT = 3;

export const TIME_SLOTS = ['all_day', 'morning', 'afternoon', 'evening'] as const;
export type TimeSlot = (typeof TIME_SLOTS)[number];

const SLOT_HOURS: Record<TimeSlot, { startHour: number; endHour: number }> = {
  all_day: { startHour: 8, endHour: 18 },
  morning: { startHour: 8, endHour: 12 },
  afternoon: { startHour: 14, endHour: 18 },
  evening: { startHour: 18, endHour: 22 },
};

function getEarliestStart(now: number): number {
  return Math.ceil((now + LEAD_TIME_MS) / LEAD_TIME_MS) * LEAD_TIME_MS;
}

function getFullSlotWindow(dayStart: number, slot: TimeSlot): LoadingWindow {
  const { startHour, endHour } = SLOT_HOURS[slot];
  return { load_from: dayStart + startHour * HOUR_MS, load_to: dayStart + endHour * HOUR_MS };
}

function shiftWindow(window: LoadingWindow, offsetMs: number): LoadingWindow {
  return { load_from: window.load_from + offsetMs, load_to: window.load_to + offsetMs };
}

/** Returns the part of `window` from the earliest start, or null if there is none. */
function clampWindowStart(window: LoadingWindow, now: number): LoadingWindow | null {
  const load_from = Math.max(window.load_from, getEarliestStart(now));
  return load_from < window.load_to ? { load_from, load_to: window.load_to } : null;
}

function clampWindowEnd({ load_from, load_to }: LoadingWindow, now: number): LoadingWindow {
  const latestEnd = Math.floor((now + MAX_LOADING_HORIZON_MS) / MINUTE_MS) * MINUTE_MS;
  return { load_from, load_to: Math.min(load_to, latestEnd) };
}

export function isSameWindow(first: LoadingWindow, second: LoadingWindow): boolean {
  return first.load_from === second.load_from && first.load_to === second.load_to;
}

export function getDefaultWindow(now: number): LoadingWindow {
  return getFullSlotWindow(getChinaDayStart(now) + DAY_MS, 'all_day');
}

/** Returns the midnights of the next days on which loading can still start. */
export function listLoadingDays(now: number): number[] {
  const firstDayStart = getChinaDayStart(getEarliestStart(now));
  return Array.from({ length: DAY_CHIP_COUNT }, (_, index) => firstDayStart + index * DAY_MS);
}

/** Returns the slot that `window` equals, or the shortest started slot whose remainder it is. */
export function findTimeSlot(window: LoadingWindow, now: number): TimeSlot | null {
  const matchingSlots = TIME_SLOTS.filter((slot) => {
    const { load_from, load_to } = getFullSlotWindow(getChinaDayStart(window.load_from), slot);
    const latestStart = Math.max(load_from, getEarliestStart(now));
    return (
      window.load_to === load_to && window.load_from >= load_from && window.load_from <= latestStart
    );
  });
  return matchingSlots.at(-1) ?? null;
}

/** Returns null if the slot has passed, or if a shorter slot covers its remainder. */
export function getSlotWindow(dayStart: number, slot: TimeSlot, now: number): LoadingWindow | null {
  const window = clampWindowStart(getFullSlotWindow(dayStart, slot), now);
  return window && findTimeSlot(window, now) === slot ? window : null;
}

/** Keeps the time of day. If that has passed on `dayStart`, returns the next possible window. */
export function moveWindowToDay(
  window: LoadingWindow,
  dayStart: number,
  now: number,
): LoadingWindow {
  const slot = findTimeSlot(window, now);
  const sameTimeOfDay = slot
    ? getFullSlotWindow(dayStart, slot)
    : shiftWindow(window, dayStart - getChinaDayStart(window.load_from));
  const earliestStart = getEarliestStart(now);
  return (
    clampWindowStart(clampWindowEnd(sameTimeOfDay, now), now) ??
    TIME_SLOTS.map((otherSlot) => getSlotWindow(dayStart, otherSlot, now)).find(Boolean) ?? {
      load_from: earliestStart,
      load_to: earliestStart + LATE_WINDOW_DURATION_MS,
    }
  );
}

/** Moves the end too if `loadFrom` passes it, or takes a one-day window to another day. */
export function setWindowStart(window: LoadingWindow, loadFrom: number): LoadingWindow {
  const isMultiDay = window.load_to - window.load_from > DAY_MS;
  const isSameDay = getChinaDayStart(loadFrom) === getChinaDayStart(window.load_from);
  return loadFrom < window.load_to && (isSameDay || isMultiDay)
    ? { load_from: loadFrom, load_to: window.load_to }
    : shiftWindow(window, loadFrom - window.load_from);
}

/** Moves a past window by whole days to its next occurrence. A future window is unchanged. */
export function rollWindowForward(window: LoadingWindow, now: number): LoadingWindow {
  const dayCount = Math.max(0, Math.ceil((now + LEAD_TIME_MS - window.load_from) / DAY_MS));
  return clampWindowEnd(shiftWindow(window, dayCount * DAY_MS), now);
}
