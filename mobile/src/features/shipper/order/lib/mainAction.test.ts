import {
  applyCommands,
  CANCEL,
  CONFIRM,
  DELIVER,
  DISPUTE,
  MARK_LOADED,
  NOW,
  PAY,
} from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { getMainAction } from './mainAction';

test.each([
  ['an unpaid', 'pay', []],
  ['a delivered', 'confirm', [PAY, MARK_LOADED, DELIVER]],
  ['a disputed', 'repost', [PAY, MARK_LOADED, DELIVER, DISPUTE]],
  ['a completed', 'repost', [PAY, MARK_LOADED, DELIVER, CONFIRM]],
  ['a cancelled', 'view_load', [CANCEL]],
])('the main action of %s order is %s', (_name, expected, commands) => {
  expect(getMainAction(applyCommands(commands), NOW)).toBe(expected);
});
