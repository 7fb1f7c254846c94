import { DAY_MS, HOUR_MS, MINUTE_MS } from '@camelbell/domain';
import { expect, test } from 'vitest';
import { createFormatters } from './createFormatters';

const en = createFormatters('en');
const zh = createFormatters('zh');

test.each([
  [45, '45 min', '45分钟'],
  [59.6, '1 h', '1小时'],
  [560, '9 h 20 min', '9小时20分钟'],
  [1450, '1 day', '1天'],
  [3070, '2 days 3 h', '2天3小时'],
])('formats a duration of %d minutes', (minutes, ...expected) => {
  expect([en.formatDuration(minutes), zh.formatDuration(minutes)]).toEqual(expected);
});

test.each([
  [-MINUTE_MS, '刚刚'],
  [MINUTE_MS, '1分钟前'],
  [DAY_MS - 1, '23小时前'],
  [3 * DAY_MS, '3天前'],
])('formats an age of %i ms', (ageMs, expected) => {
  expect(zh.formatAge(0, ageMs)).toBe(expected);
});

test.each([
  [-5000, '00:00'],
  [1, '00:01'],
  [30 * MINUTE_MS, '30:00'],
  [72 * HOUR_MS, '72:00:00'],
])('formats a countdown of %i ms', (remainingMs, expected) => {
  expect(en.formatCountdown(remainingMs)).toBe(expected);
});

test('does not round a small weight to zero', () => {
  expect(en.formatTonnes(0.0005)).toBe('0.0005 t');
});

test('omits a missing volume from the cargo line', () => {
  const load = {
    cargo_name: '瓷砖',
    weight_t: 10,
    volume_m3: null,
    truck_type: 'stake',
    min_length_m: 9.6,
  };
  expect(zh.formatCargo(load)).toBe('瓷砖 · 10吨 · 9.6米高栏');
});

test.each([
  [2130, '+¥2,130'],
  [0, '¥0'],
  [-500, '-¥500'],
])('signs the amount %i', (amountCny, expected) => {
  expect(en.formatSignedYuan(amountCny)).toBe(expected);
});

test.each([
  ['佛山市', '佛山'],
  ['芒市', '芒市'],
  ['阿拉善盟', '阿拉善盟'],
])('shows the city %s as %s', (city, expected) => {
  expect(zh.formatCity({ city })).toBe(expected);
});

test('names a municipality once in an address', () => {
  const place = {
    province: '上海市',
    province_en: 'Shanghai',
    city: '上海市',
    city_en: 'Shanghai',
    district: '嘉定区',
    district_en: 'Jiading',
    address: '园区路8号',
  };
  expect([en.formatAddress(place), zh.formatAddress(place)]).toEqual([
    '园区路8号, Jiading, Shanghai',
    '上海市嘉定区园区路8号',
  ]);
});

test.each([
  ['driver', '王', 'Driver 王', '王师傅'],
  ['shipper', '李', 'Shipper 李', '李老板'],
  ['driver', '', 'Deleted user', '已注销用户'],
])('names a %s with surname "%s"', (role, surname, ...expected) => {
  expect([en, zh].map((format) => format.formatPartyName({ role, surname }))).toEqual(expected);
});

test('shows no score for an unrated driver', () => {
  expect(en.formatRating({ role: 'driver', rating_sum: 0, rating_count: 0 })).toBe('New driver');
});
