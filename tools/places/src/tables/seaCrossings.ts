/** The tables in this file are model-labelled. A stop is a division's name or `"<lat> <lng>"`. */

export type SeaCrossing = [
  name: string,
  fromStop: string,
  toStop: string,
  distanceKm: number,
  /** Waiting and sailing time. Absent for a bridge. */
  ferryMinutes?: number,
];

export const SEA_CROSSINGS: SeaCrossing[] = [
  ['Qiongzhou Strait ferry', '徐闻县', '海口市', 50, 240],
  ['Hangzhou Bay Bridge', '海盐县', '慈溪市', 72],
  ['Jiashao Bridge', '海宁市', '上虞区', 70],
  ['Zhoushan bridges', '镇海区', '定海区', 62],
  ['Zhoudai Bridge', '定海区', '岱山县', 52],
  ['Shengsi ferry', '奉贤区', '嵊泗县', 125, 150],
  ['Shanghai Yangtze Bridge', '浦东新区', '崇明区', 90],
  ['Chongqi Bridge', '崇明区', '启东市', 62],
  ['Shanghai Yangtze and Chongqi bridges', '浦东新区', '启东市', 100],
  ['Sutong Bridge', '31.70 120.98', '31.87 121.02', 21],
  ['Dongtou causeway', '龙湾区', '洞头区', 45],
  ['Pingtan Strait Bridge', '福清市', '平潭县', 60],
  ["Xiang'an Tunnel", '厦门市', '翔安区', 28],
  ['Yueqing Bay Bridge', '乐清市', '玉环市', 58],
  ['Xiangshan Harbor Bridge', '鄞州区', '象山县', 62],
  ['Jiaozhou Bay Bridge', '青岛市', '黄岛区', 60],
  ['Kinmen ferry', '厦门市', '金门县', 30, 120],
  ["Nan'ao Bridge", '澄海区', '南澳县', 35],
  ['Shenzhen-Zhongshan Link', '宝安区', '中山市', 62],
  ['Humen Bridge', '440115', '22.82 113.67', 20],
  ['Changhai ferry', '普兰店区', '长海县', 75, 150],
];

/** Islands so close to the shore that the land mask alone would link them to it. */
export const ISLANDS: string[][] = [
  ['舟山市', '定海区', '330903'],
  ['崇明区'],
  ['岱山县'],
  ['嵊泗县'],
  ['洞头区'],
  ['平潭县'],
  ['金门县'],
  ['南澳县'],
  ['长海县'],
];
