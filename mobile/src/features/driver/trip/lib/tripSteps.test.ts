import {
  applyCommands,
  ARRIVE,
  CANCEL,
  DELIVER,
  DISPUTE,
  MARK_LOADED,
  NOW,
  PAY,
} from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { listTripSteps } from './tripSteps';

test.each([
  ['before payment', [], []],
  ['after payment', ['arrive', 'load'], [PAY]],
  ['after arrival', ['load'], [PAY, ARRIVE]],
  ['after loading', ['deliver'], [PAY, MARK_LOADED]],
  ['after cancellation', [], [PAY, CANCEL]],
  ['in a dispute', ['deliver'], [PAY, MARK_LOADED, DISPUTE]],
  ['after a delivery in a dispute', [], [PAY, DISPUTE, DELIVER]],
])('%s the driver can mark %j', (_name, expected, commands) => {
  expect(listTripSteps(applyCommands(commands), NOW)).toEqual(expected);
});
