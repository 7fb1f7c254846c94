import type { LoadInput, TruckType } from '@camelbell/domain';
import type { PersonKey } from './people';
import type { PlaceKey } from './places';
import { SAMPLE_PLACES } from './places';

export type LoadRow = [
  origin: PlaceKey,
  dest: PlaceKey,
  cargoName: string,
  weightT: number,
  truckType: TruckType,
  minLengthM: number,
  priceCny: number | null,
  details?: Partial<LoadInput>,
];

export function toLoadOverrides(row: LoadRow) {
  const [origin, dest, cargo_name, weight_t, truck_type, min_length_m, target_price_cny, details] =
    row;
  const route = { origin: SAMPLE_PLACES[origin], dest: SAMPLE_PLACES[dest] };
  return { ...route, cargo_name, weight_t, truck_type, min_length_m, target_price_cny, ...details };
}

export interface LoadGroup {
  shipper: PersonKey;
  /** Days that the loading window lasts beyond its first. */
  extraWindowDays?: number;
  /** Cargo names are unique within a group; a restock finds its loads by them. */
  rows: LoadRow[];
}

// prettier-ignore
export const OPEN_LOAD_GROUPS: LoadGroup[] = [
  { shipper: 'chen', rows: [
    ['chancheng', 'yuhua', '抛光砖', 16, 'box', 9.6, 3400, { cargo_value_cny: 86_000, handling_tags: ['fragile', 'forklift'], notes: '已打托，一装一卸，厂内叉车装货。' }],
    ['chancheng', 'wuhan', '岩板', 30, 'stake', 13, 7200, { cargo_value_cny: 240_000, handling_tags: ['fragile', 'tarpaulin'], notes: 'A 字架装车，请带绑带。' }],
    ['gaoming', 'nanning', '卫浴洁具', 8, 'box', 9.6, 2900, { volume_m3: 52, handling_tags: ['fragile', 'no_stacking'] }],
    ['chancheng', 'xiamen', '马赛克', 9, 'box', 6.8, null],
  ] },
  { shipper: 'liang', rows: [
    ['nanhai', 'wangcheng', '铝型材', 15, 'stake', 9.6, 3300, { handling_tags: ['tarpaulin'], notes: '6 米长料，行车装卸。' }],
    ['lecong', 'ganzhou', '镀锌钢卷', 31, 'flatbed', 13, 3900, { instant_booking: true, notes: '需自带草垫和钢丝绳。' }],
    ['lecong', 'liuzhou', '不锈钢管', 28, 'flatbed', 13, 4500],
    ['nanhai', 'chengdu', '铝合金门窗', 18, 'flatbed', 17.5, 13_500, { volume_m3: 120, cargo_value_cny: 420_000, handling_tags: ['fragile', 'tarpaulin'] }],
    ['nanhai', 'baoan', '五金配件', 1.5, 'box', 4.2, 650, { instant_booking: true }],
    ['qingyuan', 'chancheng', '陶土', 20, 'tipper', 6.8, 1100],
    ['nanhai', 'nanchang', '铝单板', 12, 'box', 9.6, 3900, { handling_tags: ['signed_receipt'] }],
    ['lecong', 'guiyang', '彩钢板', 30, 'flatbed', 13, null],
  ] },
  { shipper: 'he', rows: [
    ['beijiao', 'xingsha', '小家电', 9, 'box', 9.6, 3200, { volume_m3: 55, instant_booking: true, cargo_value_cny: 310_000, handling_tags: ['signed_receipt'] }],
    ['beijiao', 'zhengzhou', '空调外机', 14, 'box', 9.6, 6800, { handling_tags: ['no_stacking', 'forklift'] }],
    ['longjiang', 'hangzhou', '布艺沙发', 6, 'box', 9.6, 5600, { volume_m3: 58 }],
    ['longjiang', 'kunming', '实木餐桌椅', 12, 'stake', 13, 9800, { volume_m3: 85, handling_tags: ['tarpaulin', 'fragile'] }],
    ['sanshui', 'hengyang', '瓶装饮料', 17, 'box', 9.6, 2700, { instant_booking: true, handling_tags: ['forklift'] }],
    ['gaoming', 'wuhan', '酱油调味品', 31, 'stake', 13, 7000, { handling_tags: ['tarpaulin'] }],
    ['zhongshan', 'xian', '灯具', 5, 'box', 9.6, null, { volume_m3: 56, handling_tags: ['fragile'] }],
    ['beijiao', 'baiyun', '电风扇', 1.2, 'box', 4.2, 420, { handling_tags: ['driver_helps'] }],
  ] },
  { shipper: 'lin', rows: [
    ['baiyun', 'yuhua', '日用百货', 10, 'box', 9.6, 3100, { volume_m3: 50, notes: '晚上 10 点后才能进市场卸货。' }],
    ['huangpu', 'wangcheng', '冷冻海产', 14, 'refrigerated', 9.6, 4800, { cargo_value_cny: 380_000, notes: '全程零下 18 度，装货前请先打冷。' }],
    ['huadu', 'wuhan', '汽车配件', 11, 'box', 9.6, 4500, { handling_tags: ['signed_receipt', 'forklift'] }],
    ['zengcheng', 'zhuzhou', '牛仔服装', 6, 'box', 6.8, 2400, { instant_booking: true }],
    ['dongguan', 'yiwu', '塑料颗粒', 32, 'stake', 13, 7600, { handling_tags: ['tarpaulin'] }],
    ['baoan', 'shanghai', '电子元件', 7, 'box', 9.6, 6900, { cargo_value_cny: 900_000 }],
    ['jiangmen', 'nanning', '生活用纸', 8, 'stake', 9.6, 2800, { volume_m3: 60, handling_tags: ['tarpaulin'] }],
    ['baiyun', 'nanchang', '化妆品', 5, 'box', 6.8, null],
  ] },
  { shipper: 'peng', extraWindowDays: 5, rows: [
    ['ningxiang', 'nanhai', '袋装大米', 17, 'box', 9.6, 2700, { instant_booking: true, notes: '仓库常备货，这几天都能装。' }],
    ['xingsha', 'huangpu', '工程机械配件', 14, 'box', 9.6, 2900, { handling_tags: ['forklift'] }],
    ['yuhua', 'baiyun', '休闲食品', 8, 'box', 9.6, 2600, { volume_m3: 54 }],
    ['xiangtan', 'lecong', '螺纹钢', 32, 'flatbed', 13, 4300],
    ['zhuzhou', 'zengcheng', '棉纱', 15, 'stake', 9.6, 2500, { handling_tags: ['tarpaulin'] }],
    ['wangcheng', 'baoan', '冷鲜猪肉', 12, 'refrigerated', 9.6, 4600, { notes: '0 到 4 度，随车带检疫票。' }],
    ['wangcheng', 'sanshui', '饲料', 30, 'stake', 13, null],
  ] },
  { shipper: 'xu', rows: [
    ['shouguang', 'beijing', '黄瓜西红柿', 15, 'refrigerated', 9.6, 3000],
    ['linyi', 'longjiang', '多层板', 31, 'flatbed', 13, 10_500, { handling_tags: ['tarpaulin'] }],
    ['yiwu', 'chengdu', '小商品', 16, 'stake', 13, 12_800, { volume_m3: 88 }],
    ['wuhan', 'huadu', '汽车座椅', 7, 'box', 9.6, 3800, { volume_m3: 57 }],
    ['shanghai', 'zhengzhou', '数控机床', 22, 'flatbed', 13, null, { cargo_value_cny: 760_000, handling_tags: ['tarpaulin'] }],
  ] },
];
