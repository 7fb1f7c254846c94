import { describe, expect, test } from 'vitest';
import { MAX_RESULT_COUNT, searchPlaces } from './searchPlaces';

/** Registers one test for each entry of `expectedCodes`, which maps a query to its first result. */
function testFirstCodes(title: string, expectedCodes: Record<string, string>) {
  test.each(Object.entries(expectedCodes))(`${title}: %s`, (text, code) => {
    expect(searchPlaces(text)[0]?.code).toBe(code);
  });
}

describe('Chinese names', () => {
  testFirstCodes('maps an abolished district to its successor', {
    北京市崇文区天坛路1号: '110101',
    上海闸北区: '310106',
    天津塘沽: '120116',
    广州萝岗区: '440112',
  });
  testFirstCodes('maps a former name to the current one', {
    襄樊: '420600',
    湖北省襄樊市襄阳区: '420607',
    成都郫县: '510117',
    绍兴县: '330603',
  });
  testFirstCodes('accepts a former suffix', {
    北京市密云县: '110118',
    江苏吴江市: '320509',
    广西省柳州市: '450200',
  });
  testFirstCodes('accepts a county under its former city', {
    四川省资阳市简阳市: '510185',
    安徽省巢湖市无为县: '340281',
    安庆枞阳: '340722',
  });
  testFirstCodes('resolves a development zone', {
    苏州工业园区: '320500',
    苏州高新区: '320505',
    合肥经开区: '340104',
    雄安新区: '130629',
  });
  testFirstCodes('accepts the short name of an autonomous area', {
    黔东南凯里: '522601',
    克州: '653000',
    科左中旗: '150521',
    长阳县: '420528',
    青海海南: '632500',
  });
  testFirstCodes('resolves a township to its county', {
    狮山镇: '440605',
    横店: '330783',
    连云港墟沟: '320703',
    湖州市练市镇: '330503',
  });
  testFirstCodes('resolves a town of a city without counties', {
    东莞长安: '441900',
    中山古镇: '442000',
  });
  testFirstCodes('resolves a province-administered county', {
    湖北省省直辖县级行政区划仙桃市: '429004',
    河南济源: '419001',
    海南澄迈: '469023',
    石河子: '659001',
  });
  testFirstCodes('tells a city from the county of the same name', {
    长沙: '430100',
    长沙县: '430121',
    黄山区: '341003',
  });
  testFirstCodes('splits where a name starts with a suffix character', {
    济南市中区: '370103',
    唐山路北: '130203',
    江苏镇江: '321100',
    湖南省道县: '431124',
  });
  testFirstCodes('corrects a homophone', {
    杭州市肖山区: '330109',
    上海闽行区: '310112',
    郑洲: '410100',
  });
  testFirstCodes('reads traditional characters', {
    廣東省東莞市: '441900',
    瀋陽: '210100',
    咸陽乾縣: '610424',
    儀徵: '321081',
  });
});

describe('names inside other names', () => {
  testFirstCodes('ignores a place in a road name', {
    广州市中山大道西100号: '440100',
    南京市北京东路: '320100',
    北京市朝阳北路: '110100',
    '南海大道100号 深圳': '440300',
  });
  testFirstCodes('ignores a place in an estate name', {
    石家庄市长安花园: '130100',
    '苏州花园 昆明': '530100',
  });
  testFirstCodes('ignores a place in a company name', {
    '上海宏达物流有限公司 太仓': '320585',
    上海大众仪征分公司: '321081',
    '长安汽车 重庆': '500100',
    长沙天兴物流: '430100',
  });
  testFirstCodes('ignores a place in a contact name', {
    '收货人:王长安 昆山': '320583',
    '李朝阳 13800138000 义乌': '330782',
  });
});

describe('Latin names', () => {
  testFirstCodes('reads pinyin in any notation', {
    'Xi’an': '610100',
    'xi an': '610100',
    'fó shān': '440600',
    ＦＯＳＨＡＮ: '440600',
    foshannanhai: '440605',
    lvliang: '141100',
    yueqing: '330382',
  });
  testFirstCodes('reads initials', { sjz: '130100', wlmq: '650100', sz: '440300' });
  testFirstCodes('reads an English name', {
    Hohhot: '150100',
    Kashgar: '653100',
    'Changsha County': '430121',
  });
  testFirstCodes('reads levels in English order', {
    'Nanhai, Foshan': '440605',
    'Yulin, Shaanxi': '610800',
    'Yulin, Guangxi': '450900',
    'Chaoyang District, Beijing': '110105',
  });
  testFirstCodes('corrects fuzzy pinyin', { shenzen: '440300', guanzhou: '440100' });
});

describe('incomplete input', () => {
  testFirstCodes('completes a prefix', { 佛: '440600', 石家: '130100', fosh: '440600' });
  testFirstCodes('completes the next level', {
    广东佛: '440600',
    佛山南: '440605',
    'foshan nan': '440605',
  });

  test('lists the cities of a province, the capital first', () => {
    const places = searchPlaces('河南');
    expect(places[0]?.city).toBe('郑州');
    expect(places.map(({ province }) => province)).toEqual(Array(MAX_RESULT_COUNT).fill('河南'));
  });

  test('lists every place of a shared name', () => {
    const cities = searchPlaces('鼓楼区').map(({ city }) => city);
    expect(new Set(cities)).toEqual(new Set(['南京', '福州', '徐州', '开封']));
  });

  test.each([
    '',
    '瓷砖',
    'hello world',
    '13800138000',
    '南京路100号',
    '香港九龙',
    '台湾省台北市中山区',
  ])('finds nothing for "%s"', (text) => {
    expect(searchPlaces(text)).toEqual([]);
  });
});
