import { DAY_MS, getChinaDayStart } from '@camelbell/domain';
import { NOW } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { buildMessage, buildThread } from '../testing/fixtures';
import { getReadMarkStartTime, getUnreadThreadIds, isThreadUnread } from './unread';

const FIRST_MESSAGE_MARK = { thread_id: 'thread', sequence: 1, message_at: 0 };

test('a thread without a read mark is unread for the recipient', () => {
  expect(isThreadUnread(buildThread(), 'shipper', null)).toBe(true);
});

test('a thread is never unread for the author of its last message', () => {
  expect(isThreadUnread(buildThread(), 'driver', null)).toBe(false);
});

test('a message after the read mark makes the thread unread again', () => {
  const thread = buildThread({ last_message: { ...buildMessage('driver'), sequence: 2 } });
  expect(isThreadUnread(thread, 'shipper', FIRST_MESSAGE_MARK)).toBe(true);
});

test.each([
  'load_edited',
  'load_cancelled',
  'load_expired',
  'load_booked_by_other',
  'load_reopened',
] as const)('%s is unread for the driver only', (event) => {
  const thread = buildThread({
    last_message: buildMessage(null, { kind: 'event', event }),
  });
  expect(isThreadUnread(thread, 'driver', null)).toBe(true);
  expect(isThreadUnread(thread, 'shipper', null)).toBe(false);
});

test('a read mark applies to its own thread only', () => {
  const threads = [buildThread(), buildThread({ id: 'other' })];
  expect(getUnreadThreadIds(threads, 'shipper', [FIRST_MESSAGE_MARK], 2)).toEqual(
    new Set(['other']),
  );
});

test('a thread older than a full page of read marks counts as read', () => {
  const threads = [buildThread({ id: 'older', updated_at: NOW - 1 })];
  const readMarks = [{ ...FIRST_MESSAGE_MARK, message_at: NOW }];
  expect(getUnreadThreadIds(threads, 'shipper', readMarks, 1)).toEqual(new Set());
});

test('read marks are needed from the day of the oldest received message', () => {
  const threads = [
    buildThread(),
    buildThread({ updated_at: NOW - DAY_MS }),
    buildThread({ updated_at: NOW - 2 * DAY_MS, last_message: buildMessage('shipper') }),
  ];
  expect(getReadMarkStartTime(threads, 'shipper')).toBe(getChinaDayStart(NOW - DAY_MS));
});

test('no read marks are needed if the user wrote every last message', () => {
  expect(getReadMarkStartTime([buildThread()], 'driver')).toBeNull();
});
