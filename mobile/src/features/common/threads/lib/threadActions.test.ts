import { LOAD, NOW } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { buildOffer, buildThread } from '../testing/fixtures';
import { getCurrentPrice, getOfferKind, getThreadStatus, listThreadActions } from './threadActions';

const THREADS = {
  quoted: buildThread(),
  countered: buildThread({ offer: buildOffer({ from_role: 'shipper' }) }),
  invited: buildThread({ status: 'invited', offer: null }),
  invitationDeclined: buildThread({ status: 'idle', offer: null }),
  withdrawn: buildThread({ status: 'idle', offer: buildOffer({ status: 'withdrawn' }) }),
  booked: buildThread({ status: 'booked', offer: buildOffer({ status: 'accepted' }) }),
  closed: buildThread({ status: 'closed', offer: buildOffer({ status: 'rejected' }) }),
};

test.each([
  ['quoted', 'shipper', ['decline', 'counter', 'accept']],
  ['quoted', 'driver', ['withdraw', 'revise']],
  ['countered', 'shipper', ['withdraw', 'revise']],
  ['countered', 'driver', ['decline', 'counter', 'accept']],
  ['invited', 'shipper', []],
  ['invited', 'driver', ['declineInvitation', 'quote']],
  ['invitationDeclined', 'shipper', ['invite']],
  ['withdrawn', 'shipper', ['propose']],
  ['withdrawn', 'driver', ['quote']],
  ['booked', 'driver', []],
  ['closed', 'driver', []],
] as const)('a thread that is %s offers the %s %j', (name, role, expected) => {
  expect(listThreadActions(THREADS[name], role, NOW)).toEqual(expected);
});

test('a quote cannot be answered from load_to, even before the sweep', () => {
  expect(listThreadActions(THREADS.quoted, 'shipper', LOAD.load_to)).toEqual([]);
});

test('a booked thread stays open after load_to', () => {
  expect(getThreadStatus(THREADS.booked, LOAD.load_to)).toBe('booked');
});

test.each([
  ['quoted', 2400],
  ['booked', 2400],
  ['withdrawn', null],
  ['closed', null],
] as const)('the current price of a thread that is %s is %s', (name, expected) => {
  expect(getCurrentPrice(THREADS[name], NOW)).toBe(expected);
});

test.each([
  ['invited', 'driver', 'quote'],
  ['quoted', 'driver', 'revise'],
  ['quoted', 'shipper', 'counter'],
  ['withdrawn', 'shipper', 'propose'],
] as const)("in a thread that is %s, the %s's offer kind is %s", (name, role, expected) => {
  expect(getOfferKind(THREADS[name], role)).toBe(expected);
});
