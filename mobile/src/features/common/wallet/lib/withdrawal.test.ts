import { parseField } from '@camelbell/domain';
import { expect, test } from 'vitest';
import { formatCardNumber, NEW_CARD, withdrawalSchema } from './withdrawal';

test('a saved card needs no card number', () => {
  const result = parseField(withdrawalSchema, { amount: '10', cardId: 'card', cardNumber: '' });

  expect(result).toMatchObject({ ok: true, value: { amount: 10, cardId: 'card' } });
});

test('reads a pasted amount and card number', () => {
  const values = { amount: '¥２,000', cardId: NEW_CARD, cardNumber: '卡号：6222 0212 3456 7894' };

  expect(parseField(withdrawalSchema, values)).toMatchObject({
    value: { amount: 2000, cardNumber: '6222021234567894' },
  });
});

test.each([
  ['withdrawal_too_low', { amount: '9', cardId: 'card', cardNumber: '' }],
  ['not_whole_yuan', { amount: '10.5', cardId: 'card', cardNumber: '' }],
  ['required', { amount: '10', cardId: NEW_CARD, cardNumber: '' }],
  ['card_too_short', { amount: '10', cardId: NEW_CARD, cardNumber: '6222' }],
])('refuses with %s', (issue, values) => {
  expect(parseField(withdrawalSchema, values)).toEqual({ ok: false, issue });
});

test.each([
  ['6222021234567894', '6222 0212 3456 7894'],
  ['6222021234567894123', '6222 0212 3456 7894 123'],
])('groups the digits of %s', (cardNumber, expected) => {
  expect(formatCardNumber(cardNumber)).toBe(expected);
});
