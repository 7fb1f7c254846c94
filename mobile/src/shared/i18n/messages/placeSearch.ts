import { defineMessages } from '@camelbell/domain';

export const placeSearch = defineMessages({
  en: {
    label: 'Search places',
    regionPlaceholder: 'City or province',
    cityPlaceholder: 'City',
    prompt: 'Search by name',
    promptBody: 'Chinese, pinyin or initials all work: 长沙, changsha, cs.',
    noResults: 'No place found',
    noResultsBody: 'Start with the name of a city or county in mainland China.',
    wholeProvince: 'Whole province',
  },
  zh: {
    label: '搜索地点',
    regionPlaceholder: '城市或省份',
    cityPlaceholder: '城市',
    prompt: '输入名称搜索',
    promptBody: '支持汉字、拼音或首字母，如 长沙、changsha、cs',
    noResults: '没有找到这个地点',
    noResultsBody: '请先输入中国大陆的城市或区县名称',
    wholeProvince: '全省',
  },
});
