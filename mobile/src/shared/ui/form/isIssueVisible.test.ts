import { expect, test } from 'vitest';
import { isIssueVisible } from './isIssueVisible';

const PRISTINE = { isDirty: false, isBlurred: false, wasSubmitted: false, deferUntilBlur: false };

test('hides "required" in a new form', () => {
  expect(isIssueVisible('required', PRISTINE)).toBe(false);
});

test.each(['isDirty', 'wasSubmitted'])('shows "required" once %s is set', (flag) => {
  expect(isIssueVisible('required', { ...PRISTINE, [flag]: true })).toBe(true);
});

test('shows the expired window of a restored draft', () => {
  expect(isIssueVisible('window_in_past', PRISTINE)).toBe(true);
});

test.each([false, true])('shows a deferred issue only after blur (isBlurred=%s)', (isBlurred) => {
  const interaction = { ...PRISTINE, isDirty: true, deferUntilBlur: true, isBlurred };
  expect(isIssueVisible('phone_too_short', interaction)).toBe(isBlurred);
});
