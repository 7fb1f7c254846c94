import { applyCommands, buildCommand, PAY } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { appendPhrase, getDecisionKind, listStatements } from './statements';

test.each([
  ['driver', ['driver', 'shipper']],
  ['support', ['support', 'shipper', 'driver']],
])('a dispute opened by %s has statements by %j', (opener, expected) => {
  const { dispute } = applyCommands([PAY, buildCommand('dispute', opener)]);

  expect(listStatements(dispute).map(({ author }) => author)).toEqual(expected);
});

test.each([
  [' ', 'Late'],
  ['Two pallets ', 'Two pallets\nLate'],
  ['Late by a day', 'Late by a day'],
])('appending a phrase to %j gives %j', (text, expected) => {
  expect(appendPhrase(text, 'Late')).toBe(expected);
});

test.each([
  ['released', { event: 'decide_for_driver', deduction_cny: 0 }],
  ['deducted', { event: 'decide_for_driver', deduction_cny: 300 }],
  ['never_loaded', { event: 'decide_for_shipper', finding: 'never_loaded' }],
])('classifies a decision as %s', (expected, decision) => {
  expect(getDecisionKind(decision)).toBe(expected);
});
