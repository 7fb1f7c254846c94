import { expect, test } from 'vitest';
import { readUserQuery } from './userQuery';

test.each([
  ['+86 139-0000-0001', '+8613900000001'],
  ['粤b·12345', '粤B12345'],
  [' 0B6F8A52-3C1D-4E7F-9A2B-5D4C3B2A1F00 ', '0b6f8a52-3c1d-4e7f-9a2b-5d4c3b2a1f00'],
])('reads %j', (text, value) => {
  expect(readUserQuery(text)).toEqual({ ok: true, value });
});

test.each([
  ['139 0000', 'phone_too_short'],
  ['粤B123', 'plate_malformed'],
  ['王建国', 'invalid'],
])('refuses %j as %s', (text, issue) => {
  expect(readUserQuery(text)).toEqual({ ok: false, issue });
});
