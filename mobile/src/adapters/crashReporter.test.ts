import Bugsnag from '@bugsnag/expo';
import { beforeEach, expect, test, vi } from 'vitest';
import { createCrashReporter } from './crashReporter';

vi.mock('@bugsnag/expo', () => ({ default: { start: vi.fn(), setUser: vi.fn() } }));

beforeEach(() => void vi.clearAllMocks());

function getStartOptions() {
  createCrashReporter('api-key');
  return Bugsnag.start.mock.calls[0][0];
}

test('does not start Bugsnag without an API key', () => {
  createCrashReporter(undefined);
  expect(Bugsnag.start).not.toHaveBeenCalled();
});

test('identifies the user by id alone', () => {
  createCrashReporter('api-key').setUserId('user-1');
  expect(Bugsnag.setUser.mock.calls).toEqual([['user-1']]);
});

test.each(['log', 'request'])('records no %s breadcrumbs', (breadcrumbType) => {
  expect(getStartOptions().enabledBreadcrumbTypes).not.toContain(breadcrumbType);
});

test.each(['phone', 'code', 'token', 'legal_name', 'id_number', 'card_number', 'lat'])(
  'redacts the key %s',
  (key) => {
    expect(getStartOptions().redactedKeys.some((pattern) => pattern.test(key))).toBe(true);
  },
);
