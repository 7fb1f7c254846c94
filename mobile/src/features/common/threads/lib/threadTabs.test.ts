import { LOAD, NOW } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { buildOffer, buildThread } from '../testing/fixtures';
import { filterTabThreads } from './threadTabs';

const QUOTED = buildThread();
const COUNTERED = buildThread({ offer: buildOffer({ from_role: 'shipper' }) });
const INVITED = buildThread({ status: 'invited', offer: null });
const THREADS = [QUOTED, COUNTERED, INVITED];

test("counter-offers and invitations are the driver's turn", () => {
  expect(filterTabThreads(THREADS, 'own_turn', 'driver', NOW)).toEqual([COUNTERED, INVITED]);
});

test("a driver's quote waits for the other party", () => {
  expect(filterTabThreads(THREADS, 'other_turn', 'driver', NOW)).toEqual([QUOTED]);
});

test('a quote on an expired load needs no answer', () => {
  expect(filterTabThreads(THREADS, 'own_turn', 'shipper', LOAD.load_to)).toEqual([]);
});
