import { findWindowIssue, MAX_PASTED_TEXT_LENGTH } from '@camelbell/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readPosting } from './readPosting';

const NOW = Date.parse('2027-03-10T09:10+08:00');

function listFilledFields(text) {
  const entries = Object.entries(readPosting(text, NOW));
  return entries.filter(([, value]) => value !== null && value.length !== 0).map(([name]) => name);
}

it('reads a one-line posting with emoji', () => {
  const text =
    '🚚急！明天下午 唐山丰润➡️郑州 钢材33吨 求13米平板 150一吨 带雨布 信息费200 ☎️139-1234-5678';
  expect(readPosting(text, NOW)).toMatchObject({
    origin: { code: '130208' },
    dest: { code: '410100' },
    cargo_name: '钢材',
    weight_t: 33,
    volume_m3: null,
    truck_type: 'flatbed',
    min_length_m: 13,
    load_from: Date.parse('2027-03-11T14:00+08:00'),
    load_to: Date.parse('2027-03-11T18:00+08:00'),
    target_price_cny: 4950,
    price_per_tonne_cny: 150,
    handling_tags: ['tarpaulin'],
  });
});

it.each([
  [
    'labelled lines',
    '卸货地：厦门\n装货地：广州\n货物：灯具\n重量：8\n车型：9.6米厢式\n运费：3500',
  ],
  ['bracketed labels', '【起点】广州【终点】厦门【重量】8吨【车型】9.6米厢车【运费】3500'],
  ['text without separators', '广州到厦门厢车9米68吨灯具3500'],
  ['full-width text', '广州－＞厦门\u3000８吨\u3000９．６米厢车\u3000３５００元'],
  ['traditional characters', '廣州到廈門 燈具 8噸 9米6廂車 運費3500'],
  ['Chinese numerals', '广州发厦门，灯具八吨，九米六厢车，三千五'],
  ['English', 'Lamps, 8 tons from Guangzhou to Xiamen, 9.6 m box truck, RMB 3,500'],
])('reads %s', (_style, text) => {
  expect(readPosting(text, NOW)).toMatchObject({
    origin: { code: '440100' },
    dest: { code: '350200' },
    weight_t: 8,
    truck_type: 'box',
    min_length_m: 9.6,
    target_price_cny: 3500,
  });
});

it.each([
  '',
  '大家早上好，今天天气不错',
  '明天去北京玩，有人一起吗',
  '收到500元，谢谢王总 13912345678',
  'See you tomorrow at 9am',
])('reads nothing from the chat message %j', (text) => {
  expect(listFilledFields(text)).toEqual([]);
});

it('reads one load from labelled cities and their labelled addresses', () => {
  const text = '起点：北京 终点：长春\n装货地址：通州区马驹桥\n卸货地址：朝阳区前进大街\n8吨';

  expect(readPosting(text, NOW)).toMatchObject({ dest: { code: '220100' }, weight_t: 8 });
});

describe('several loads', () => {
  it.each([
    ['lines', ['1.成都到重庆 百货10吨', '2.成都到贵阳 运费5000'], '\r\n'],
    ['clauses', ['成都到重庆 百货10吨', '成都到贵阳 运费5000'], '；'],
    ['sentences', ['成都到重庆 百货10吨', '成都到贵阳 运费5000'], '。'],
    ['clauses of sentences', ['成都到重庆。百货10吨', '成都到贵阳。运费5000'], '；'],
    ['paragraphs', ['百货10吨\n成都到重庆', '运费5000\n成都到贵阳'], '\n \n'],
    ['numbered blocks', ['1、成都到重庆\n9.6米厢车', '2、成都到贵阳\n运费5000'], '\n'],
    [
      'labelled blocks',
      ['装货地：成都\n卸货地：重庆\n10吨', '装货地：绵阳\n卸货地：贵阳\n运费5000'],
      '\n\n',
    ],
  ])('in %s are listed, and their details are not mixed', (_layout, loadTexts, separator) => {
    const text = loadTexts.join(separator);

    expect(readPosting(text, NOW).load_texts).toEqual(loadTexts);
    expect(listFilledFields(text)).toEqual(['load_texts']);
  });

  it('get no line that could belong to either', () => {
    const { load_texts } = readPosting('今日货源\n成都到重庆\n百货10吨\n成都到贵阳', NOW);

    expect(load_texts).toEqual(['成都到重庆', '成都到贵阳']);
  });

  it('on one lane are separated within their paragraph', () => {
    const text = '成都到重庆 百货10吨\n成都到重庆 运费5000\n\n成都到贵阳 钢材30吨';

    expect(readPosting(text, NOW).load_texts).toHaveLength(3);
  });

  it.each([
    ['a cargo each', ['佛山到长沙 瓷砖10吨', '佛山到长沙 瓷砖 3000元']],
    ['different weights', ['佛山到长沙 18吨 5000元', '佛山到长沙 8吨 厢车']],
    ['different trucks', ['佛山到长沙 13米平板 6000元', '佛山到长沙 4.2米 3吨']],
    ['different days', ['佛山到长沙 今天装 18吨', '佛山到长沙 明天装 5000元']],
    ['different districts', ['佛山南海到长沙 18吨', '佛山顺德到长沙 5000元']],
  ])('on one lane are separated if they have %s', (_difference, loadTexts) => {
    expect(readPosting(loadTexts.join('\n'), NOW).load_texts).toEqual(loadTexts);
  });

  it.each([
    ['the lane', '佛山到长沙', ['钢材18吨 5000元', '家具8吨 6.8米厢车']],
    ['the origin', '佛山装：', ['到武汉 18吨 5000元', '到长沙 8吨 6.8米厢车']],
    ['the destination', '到长沙：', ['东莞装 18吨 5000元', '佛山装 8吨 6.8米厢车']],
  ])('share a heading that states %s', (_sharedDetail, heading, lines) => {
    const { load_texts } = readPosting([heading, ...lines].join('\n'), NOW);

    expect(load_texts).toHaveLength(2);
    expect(readPosting(load_texts[1], NOW)).toMatchObject({
      origin: { code: '440600' },
      dest: { code: '430100' },
      weight_t: 8,
      target_price_cny: null,
    });
  });

  it.each([
    ['a second heading', '深圳装：\n到长沙 18吨 4500\n东莞装：\n到南昌 10吨 3000'],
    ['a load in it', '深圳装：\n到武汉 3800元\n到长沙 18吨 4500\n到南昌 10吨 3000'],
    ['a long text in it', `深圳装${'，急'.repeat(40)}\n到长沙 18吨 4500\n到南昌 10吨 3000`],
  ])('do not share a heading if there is %s', (_cause, text) => {
    expect(readPosting(text, NOW).load_texts).toEqual(['到长沙 18吨 4500', '到南昌 10吨 3000']);
  });

  it.each([
    '济南到青岛 纸品 18吨 9.6米 1800\n更正：20吨 运费2000',
    '济南到青岛 纸品 30吨 13米\n运费2000 不超32吨',
    '济南到青岛18吨急走！济南到青岛，纸品18吨，运费2000',
  ])('are not found in a second weight of one load: %j', (text) => {
    expect(readPosting(text, NOW)).toMatchObject({ cargo_name: '纸品', target_price_cny: 2000 });
  });

  it.each([
    ['a headline that repeats the lane', '急！佛山到长沙 求9米6\n佛山南海到长沙雨花 瓷砖10吨'],
    ['a headline that repeats the truck', '今天 佛山到长沙 9米6\n佛山到长沙 10吨 9米6 今晚8点装'],
    ['a mixed cargo', '佛山到长沙\n钢材6吨\n家具4吨\n共10吨 9.6米 5000元'],
    ['an alternative truck', '佛山到长沙，瓷砖10吨，要9.6米。13米也可以，运费4500。'],
    ['a remark that repeats the lane', '佛山到长沙 瓷砖10吨 9.6米 今天装\n佛山到长沙明天也有'],
    ['terms spread over lines', '佛山到长沙\n钢材10吨 9.6米\n45方 运费5000'],
  ])('are not found in %s', (_layout, text) => {
    expect(readPosting(text, NOW)).toMatchObject({ min_length_m: 9.6, weight_t: 10 });
  });

  it.each([
    '成都到重庆 百货10吨 成都到贵阳 运费5000',
    '成都到重庆 18吨 运费5000 成都到重庆 8吨 6.8米厢车',
  ])('without a separator fill nothing: %s', (text) => {
    expect(listFilledFields(text)).toEqual([]);
  });
});

it.each([
  '急！佛山到长沙\n佛山南海到长沙雨花 瓷砖10吨',
  '佛山装，长沙卸\n装货地址：佛山南海区\n卸货地址：长沙雨花区',
])('reads the districts of a lane that a headline states by city: %j', (text) => {
  expect(readPosting(text, NOW)).toMatchObject({
    origin: { code: '440605' },
    dest: { code: '430111' },
  });
});

it.each([
  ['佛山到长沙 急找车\n佛山南海到长沙雨花 10吨', null],
  ['深圳到长沙到武汉 18吨', null],
  ['深圳装 长沙卸 18吨 长沙 到付', null],
  ['起点：北京 终点：长春 卸货地址：朝阳区前进大街 8吨', null],
  ['长沙 18吨 9.6米', null],
  ['深圳到武汉 石棉18吨', '石棉'],
  ['烟台到武汉 烟台苹果18吨', '烟台苹果'],
])('distinguishes places from the cargo in %j', (text, expected) => {
  expect(readPosting(text, NOW).cargo_name).toBe(expected);
});

it.each(['卸车费200元', '压车费300', '搬运费200', '装卸费用200'])(
  'does not read the fee %s as the freight',
  (fee) => {
    expect(readPosting(`武汉到南昌 食品8吨 1800元 ${fee}`, NOW).target_price_cny).toBe(1800);
  },
);

describe('any text', { timeout: 60_000 }, () => {
  const fragments = [
    ...'0138 .,-:/\n一十万到装卸吨方米点号月元路¥→a🚚\uD83D',
    ...'佛山 长沙 朝阳 明天 下周 下午 高栏 运费 9米6 18吨 8点 3月 Jan pm'.split(' '),
  ];
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...fragments), maxLength: 30, size: 'max' }),
  );

  it('gives no window or one that a load may have', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const posting = readPosting(`高栏 ${text}`, NOW);
        expect(posting.load_from === null ? null : findWindowIssue(posting, NOW)).toBeNull();
      }),
      { seed: 20270310, numRuns: 1000 },
    );
  });

  it('is read to its end at the maximum length', () => {
    for (const fragment of fragments) {
      const text = '，高栏'.padStart(MAX_PASTED_TEXT_LENGTH, fragment);
      expect(readPosting(text, NOW).truck_type).toBe('stake');
    }
  });
});
