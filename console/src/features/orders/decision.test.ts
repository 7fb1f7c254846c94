import {
  applyCommands,
  DISPUTE,
  MARK_LOADED,
  NOW,
  PAY,
} from '@camelbell/domain/src/testing/fixtures';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createDecisionSchema } from './decision';

test('a decision carries the refund that its preview shows', () => {
  const orderCase = { order: applyCommands([PAY, MARK_LOADED, DISPUTE]), driver_available_cny: 40 };
  const values = { outcome: 'never_loaded', deduction: '' };

  expect(v.parse(createDecisionSchema(orderCase, NOW), values).refund_cny).toBe(2070);
});
