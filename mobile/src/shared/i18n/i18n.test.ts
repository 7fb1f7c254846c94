import {
  HANDLING_TAGS,
  INPUT_ISSUES,
  ORDER_STATUSES,
  TRUCK_TYPES,
  WALLET_TXN_TYPES,
} from '@camelbell/domain';
import { expect, test } from 'vitest';
import { i18n } from './i18n';
import { common, issues } from './messages';

test.each(['<b>&"', '{{second}}', '$t(appName)', '$& $1'])('interpolates %s verbatim', (text) => {
  expect(i18n.t('quantity.pair', { lng: 'en', first: text, second: 'end' })).toBe(`${text} end`);
});

test.each([
  ['en', 1, '1 trip'],
  ['en', 2, '2 trips'],
  ['zh', 1, '成交1单'],
])('selects the %s plural form for %i', (lng, count, expected) => {
  expect(i18n.t('party.trips', { lng, count })).toBe(expected);
});

test('has a message for every input issue', () => {
  expect(Object.keys(issues.zh).sort()).toEqual([...INPUT_ISSUES].sort());
});

test.each([
  ['truckType', TRUCK_TYPES],
  ['handlingTag', HANDLING_TAGS],
  ['orderStatus', ORDER_STATUSES],
  ['walletTxnType', WALLET_TXN_TYPES],
])('has a name for every %s', (key, values) => {
  expect(Object.keys(common.zh[key]).sort()).toEqual([...values].sort());
});

test('Chinese messages have no space between a character and a placeholder', () => {
  const messagesJson = JSON.stringify(i18n.getDataByLanguage('zh'));
  expect(messagesJson.match(/\p{Script=Han}+ \{\{\w+|\w+\}\} \p{Script=Han}+/gu)).toBeNull();
});
