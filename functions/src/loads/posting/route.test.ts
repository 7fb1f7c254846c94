import { expect, it } from 'vitest';
import { readPosting } from '../readPosting';

function readRoute(text) {
  const { origin, dest } = readPosting(`${text} 钢材30吨`, Date.parse('2027-03-10'));
  return [origin, dest];
}

it.each([
  '成都到西安',
  '成都至西安',
  '成都发西安',
  '成都去西安',
  '成都——西安',
  '成都=>西安',
  '成都👉西安',
  '西安 ← 成都',
  '成都 西安',
  '从成都发往西安',
  '成都装西安卸',
  '装成都卸西安',
  '成都装：西安',
  '成都发：西安',
  '成都装，绵阳加一点，到西安卸',
  '西安卸，成都装',
  '成都装货，送到西安',
  '明天到成都装货，送西安',
  '有没有去西安的车？成都装',
  '成都明天装，西安后天卸',
  '成都→汉中→西安',
  '烟台苹果 成都到西安',
  '成都南京路到西安',
  "From: Chengdu\nTo: Xi'an",
  "Pick up in Chengdu, deliver to Xi'an",
])("reads %j as Chengdu to Xi'an", (text) => {
  expect(readRoute(text).map((place) => place?.code)).toEqual(['510100', '610100']);
});

it.each([
  ['广东-佛山-顺德 → 湖南-长沙-岳麓', '440606', '430104'],
  ['山东 潍坊 寿光 到 上海 浦东', '370783', '310115'],
  ['苏州-昆山', '320500', '320583'],
  ['北京大兴到朝阳', '110115', '110105'],
  ['虎门到杭州', '441900', '330100'],
  ['杭州到海盐', '330100', '330424'],
  ['昆明装三明卸', '530100', '350400'],
  ['明天台州到宁波', '331000', '330200'],
  ['Jinan to Suzhou', '370100', '320500'],
  ['Wuxi to Suzhou, Anhui', '320200', '341300'],
])('resolves the divisions of %j', (text, ...expected) => {
  expect(readRoute(text).map((place) => place?.code)).toEqual(expected);
});

it.each(['沈阳到朝阳', '沈阳到河北', '沈阳到苏北', '沈阳到长春或吉林', 'Shenyang to Taizhou'])(
  'leaves the uncertain destination of %j empty',
  (text) => {
    expect(readRoute(text)).toMatchObject([{ code: '210100' }, null]);
  },
);

it.each([
  ['昆山市玉山镇晨丰路88号到成都市双流区物流大道12号', '玉山镇晨丰路88号', '物流大道12号'],
  ['宁波港装 北京新发地卸', '宁波港', '新发地'],
  ['临沂到西安板材', '', ''],
])('keeps the street lines of %j', (text, ...expected) => {
  expect(readRoute(text).map((place) => place.address)).toEqual(expected);
});

it.each(['矿上->沈阳有货', '矿上到沈阳装', '河北发沈阳'])(
  'leaves the unknown origin of %j empty',
  (text) => {
    expect(readRoute(text)).toMatchObject([null, { code: '210100' }]);
  },
);
