import { DAY_MS, getOrderAt, PAYMENT_TIMEOUT_MS } from '@camelbell/domain';
import {
  applyCommands,
  buildOrder,
  CANCEL,
  CHANGSHA,
  CONFIRM,
  DELIVER,
  DISPUTE,
  FOSHAN,
  MARK_LOADED,
  NOW,
  PAY,
} from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { getRemoteDistanceKm, listPastEntries, listUpcomingEntries } from './timeline';

test.each([
  ['an unpaid', [], ['pay', 'arrive', 'load', 'deliver', 'confirm']],
  ['a loaded', [PAY, MARK_LOADED], ['deliver', 'confirm']],
  ['a completed', [PAY, MARK_LOADED, DELIVER, CONFIRM], []],
  ['a cancelled', [CANCEL], []],
  ['a disputed', [PAY, DISPUTE], []],
])('lists the remaining steps of %s order', (_name, commands, expected) => {
  expect(listUpcomingEntries(applyCommands(commands)).map(({ event }) => event)).toEqual(expected);
});

test('projects where each part of the escrow will go', () => {
  const entries = listUpcomingEntries(applyCommands([PAY]));

  expect(entries.flatMap(({ transfers }) => transfers)).toMatchObject([
    { to: 'driver', amount_cny: 100 },
    { to: 'insurer', amount_cny: 30 },
    { to: 'driver', amount_cny: 2000 },
  ]);
});

test('dates a late expiry at the payment deadline', () => {
  const order = getOrderAt(buildOrder(), NOW + DAY_MS);

  expect(listPastEntries(order)).toMatchObject([{ at: NOW + PAYMENT_TIMEOUT_MS }]);
});

test.each([
  ['at the destination', CHANGSHA, null],
  ['without a position', null, null],
  ['at the origin', FOSHAN, expect.closeTo(575, 0)],
])('measures a delivery marked %s', (_name, position, expected) => {
  const order = applyCommands([PAY, MARK_LOADED, { ...DELIVER, position }]);

  expect(getRemoteDistanceKm(order, order.timeline.at(-1))).toEqual(expected);
});
