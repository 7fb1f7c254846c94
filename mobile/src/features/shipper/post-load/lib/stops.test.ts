import { CHANGSHA, FOSHAN } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { findUnambiguousPlace } from './stops';

test.each(['长沙', 'ChangSha'])(
  '"%s" resolves despite a county of that name in the city',
  (text) => {
    const county = {
      ...CHANGSHA,
      code: '430121',
      district: '长沙县',
      district_en: 'Changsha County',
    };
    expect(findUnambiguousPlace(text, [CHANGSHA, county])).toBe(CHANGSHA);
  },
);

test('a name that two cities share stays unresolved', () => {
  const results = [CHANGSHA, FOSHAN].map((city) => ({
    ...city,
    district: '城关区',
    district_en: 'Chengguan',
  }));
  expect(findUnambiguousPlace('城关区', results)).toBeNull();
});

test('initials stay unresolved', () => {
  expect(findUnambiguousPlace('cs', [CHANGSHA])).toBeNull();
});

test('text without results stays unresolved', () => {
  expect(findUnambiguousPlace('老仓库', [])).toBeNull();
});
