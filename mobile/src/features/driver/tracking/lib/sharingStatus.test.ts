import { expect, test } from 'vitest';
import { getPermittedMode, getSharingStatus } from './sharingStatus';

const FULL_ACCESS = { permission: 'background', accuracy: 'precise', isForegroundOnly: false };

test.each([
  ['background', false, 'background'],
  ['background', true, 'foreground'],
  ['foreground', false, 'foreground'],
  ['denied', true, 'off'],
  ['undetermined', false, 'off'],
])('permission=%s with isForegroundOnly=%s permits %s', (permission, isForegroundOnly, mode) => {
  expect(getPermittedMode({ permission, isForegroundOnly })).toBe(mode);
});

test.each([
  [{}, 'sharing'],
  [{ permission: 'undetermined' }, 'not_started'],
  [{ permission: 'denied' }, 'denied'],
  [{ permission: 'denied', accuracy: 'disabled' }, 'disabled'],
  [{ accuracy: 'approximate' }, 'approximate'],
  [{ isForegroundOnly: true }, 'foreground_preference'],
])('a started trip with access %j has the status %s', (access, expected) => {
  const trip = { isStarted: true, hasRecentFix: true };
  expect(getSharingStatus({ ...FULL_ACCESS, ...access }, trip)).toBe(expected);
});
