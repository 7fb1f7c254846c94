import { expect, test } from 'vitest';
import { buildMessage, buildThread } from '../testing/fixtures';
import { getUnreadThreadIds, isThreadUnread } from './unread';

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

test('a reopened load is unread for the driver only', () => {
  const thread = buildThread({
    last_message: buildMessage(null, { kind: 'event', event: 'load_reopened' }),
  });
  expect(isThreadUnread(thread, 'driver', null)).toBe(true);
  expect(isThreadUnread(thread, 'shipper', null)).toBe(false);
});

test('a read mark applies to its own thread only', () => {
  const threads = [buildThread(), buildThread({ id: 'other' })];
  expect(getUnreadThreadIds(threads, 'shipper', [FIRST_MESSAGE_MARK])).toEqual(new Set(['other']));
});
