import { MAX_ADDRESS_LENGTH } from '@camelbell/domain';
import { expect, test } from 'vitest';
import { searchPlaces } from './searchPlaces';

test.each([
  ['is empty for divisions alone', '中国,广东,广州,天河', ''],
  ['keeps the township', '东莞市长安镇乌沙', '长安镇乌沙'],
  ['keeps a township that starts like its county', '宝鸡市太白河镇', '太白河镇'],
  ['keeps the zone', '苏州工业园区星湖街328号', '工业园区星湖街328号'],
  ['keeps a landmark whole', '武汉大学', '武汉大学'],
  ['keeps the city in an estate name', '广东省深圳市深圳湾一号', '深圳湾一号'],
  [
    'keeps the province in an institution name',
    '四川省成都市青羊区四川省人民医院',
    '四川省人民医院',
  ],
  ['keeps a place that looks like a person', '长沙雨花区万家丽', '万家丽'],
  ['keeps traditional characters', '廣州市天河區體育東路', '體育東路'],
  [
    'keeps an English street',
    'No. 88 Nanjing Road, Huangpu District, Shanghai, China',
    'No. 88 Nanjing Road',
  ],
  ['drops introductory words', '麻烦送到长沙市雨花区高桥大市场', '高桥大市场'],
  ['drops repeated divisions', '广东省深圳市广东省深圳市宝安区福永街道', '福永街道'],
  ['drops a repeated municipality', '上海上海浦东张江镇', '张江镇'],
  ['drops form labels', '收货人:王长安 电话:13800138000 地址:河北省霸州市胜芳镇', '胜芳镇'],
  ['drops a leading contact', '李朝阳13800138000济南市历城区工业北路88号', '工业北路88号'],
  ['drops a trailing contact', '深圳市南山区科技园8栋101王五13800138000', '科技园8栋101'],
  [
    'drops a postcode and a landline',
    '深圳市南山区科苑路15号 518057 王先生 0755-12345678',
    '科苑路15号',
  ],
  ['drops an ID number', '雁塔区高新四路8号 11010519491231002X', '高新四路8号'],
])('the street line %s', (_title, text, address) => {
  expect(searchPlaces(text)[0]?.address).toBe(address);
});

test('the street line fits the address limit', () => {
  expect(searchPlaces(`佛山市${'很长'.repeat(200)}`)[0]?.address).toHaveLength(MAX_ADDRESS_LENGTH);
});
