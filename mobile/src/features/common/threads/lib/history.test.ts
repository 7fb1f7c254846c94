import type { Message, Role, ThreadEvent } from '@camelbell/domain';
import { expect, test } from 'vitest';
import { buildMessage } from '../testing/fixtures';
import { buildHistoryRows, getEventKey } from './history';

function buildOfferMessage(fromRole: Role) {
  return buildMessage(fromRole, {
    kind: 'offer',
    offer_id: 'offer',
    price_cny: 2400,
    previous_price_cny: null,
    text: null,
  });
}

function buildEventMessage(event: ThreadEvent) {
  return buildMessage('shipper', { kind: 'event', event });
}

function getQuoteOutcome(...laterMessages: Message[]) {
  const newestFirst = [buildOfferMessage('driver'), ...laterMessages].reverse();
  return buildHistoryRows(newestFirst).at(-1)?.offerOutcome;
}

test.each([
  ['a text message', 'active', buildMessage('shipper')],
  ["the other role's offer", 'countered', buildOfferMessage('shipper')],
  ["its author's next offer", 'inactive', buildOfferMessage('driver')],
  ['a booking', 'accepted', buildEventMessage('booked')],
  ['a withdrawal', 'withdrawn', buildEventMessage('offer_withdrawn')],
  ["a rival's booking", 'rejected', buildEventMessage('load_booked_by_other')],
  ['an edit of the load', 'inactive', buildEventMessage('load_edited')],
])('an offer followed by %s is %s', (_case, expected, nextMessage) => {
  expect(getQuoteOutcome(nextMessage)).toBe(expected);
});

test('a countered offer stays countered after the counter-offer is booked', () => {
  expect(getQuoteOutcome(buildOfferMessage('shipper'), buildEventMessage('booked'))).toBe(
    'countered',
  );
});

test('a day starts at midnight in UTC+8', () => {
  const newestFirst = ['11T08:30', '11T00:00', '10T23:59'].map((time) => ({
    ...buildMessage('driver'),
    created_at: Date.parse(`2027-03-${time}+08:00`),
  }));
  expect(buildHistoryRows(newestFirst).map((row) => row.startsDay)).toEqual([false, true, true]);
});

test.each([
  ['offer_declined', 'shipper', 'own.offer_declined'],
  ['offer_declined', 'driver', 'other.offer_declined'],
  ['load_edited', 'driver', 'driver.load_edited'],
] as const)("the shipper's %s is worded for the %s by %s", (event, readerRole, expected) => {
  expect(getEventKey(event, 'shipper', readerRole)).toBe(expected);
});
