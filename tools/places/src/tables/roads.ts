/** The tables in this file are model-labelled. A stop is a division's name or `"<lat> <lng>"`. */

export interface SeaCrossing {
  name: string;
  stops: [from: string, to: string];
  distanceKm: number;
  /** Waiting and sailing time. Zero for a bridge or tunnel. */
  ferryMinutes: number;
}

function defineCrossing(
  name: string,
  from: string,
  to: string,
  distanceKm: number,
  ferryMinutes = 0,
): SeaCrossing {
  return { name, stops: [from, to], distanceKm, ferryMinutes };
}

export const SEA_CROSSINGS = [
  defineCrossing('Qiongzhou Strait ferry', '徐闻县', '海口市', 50, 240),
  defineCrossing('Hangzhou Bay Bridge', '海盐县', '慈溪市', 72),
  defineCrossing('Jiashao Bridge', '海宁市', '上虞区', 70),
  defineCrossing('Zhoushan bridges', '镇海区', '定海区', 62),
  defineCrossing('Zhoudai Bridge', '定海区', '岱山县', 52),
  defineCrossing('Shengsi ferry', '奉贤区', '嵊泗县', 125, 150),
  defineCrossing('Shanghai Yangtze Bridge', '浦东新区', '崇明区', 90),
  defineCrossing('Chongqi Bridge', '崇明区', '启东市', 62),
  defineCrossing('Shanghai Yangtze and Chongqi bridges', '浦东新区', '启东市', 100),
  defineCrossing('Sutong Bridge', '常熟市', '南通市', 62),
  defineCrossing('Dongtou causeway', '龙湾区', '洞头区', 45),
  defineCrossing('Pingtan Strait Bridge', '福清市', '平潭县', 60),
  defineCrossing('Kinmen ferry', '厦门市', '金门县', 30, 120),
  defineCrossing("Nan'ao Bridge", '澄海区', '南澳县', 35),
  defineCrossing('Shenzhen-Zhongshan Link', '宝安区', '中山市', 62),
  defineCrossing('Humen Bridge', '440115', '22.82 113.67', 20),
  defineCrossing('Changhai ferry', '普兰店区', '长海县', 75, 150),
];

/** Islands so close to the shore that the land mask alone would link them to it. */
export const ISLAND_STOPS = [
  '崇明区',
  '岱山县',
  '嵊泗县',
  '洞头区',
  '平潭县',
  '金门县',
  '南澳县',
  '长海县',
];

/** Trunk roads, as their stops in order. */
export const TRUNK_ROADS: Record<string, string> = {
  G6: '西宁市>湟源县>36.40 100.97>共和县>36.79 99.08>都兰县>36.00 97.88>36.38 96.43>格尔木市',
  G109: '格尔木市>35.88 94.57>35.64 94.07>35.22 93.08>34.22 92.44>32.88 91.92>安多县>那曲市>当雄县>30.09 90.55>拉萨市',
  G30: '兰州市>永登县>天祝县>古浪县>武威市>永昌县>山丹县>张掖市>临泽县>酒泉市>嘉峪关市>玉门市>瓜州县>41.10 95.50>41.79 95.13>哈密市>43.38 91.70>鄯善县>吐鲁番市>达坂城区>乌鲁木齐市>昌吉市>呼图壁县>石河子市>奎屯市>精河县>44.55 81.35>霍城县>霍尔果斯市',
  G219: '叶城县>36.44 77.00>36.35 78.03>35.35 79.55>34.35 80.35>日土县>噶尔县>30.97 81.29>仲巴县>萨嘎县>昂仁县>拉孜县',
};
