import type { LoadInput } from '@camelbell/domain';
import { SAMPLE_PLACES } from '../../../dev/sample/places';
import { createPlaceRef } from '../../e2e/support';

export const TYPICAL_LOAD: Partial<LoadInput> = {
  origin: SAMPLE_PLACES.chancheng,
  dest: SAMPLE_PLACES.yuhua,
  weight_t: 16,
  min_length_m: 9.6,
  target_price_cny: 3600,
  cargo_value_cny: 100_000,
  handling_tags: ['fragile', 'forklift'],
};

export const TYPICAL_POSTING = '明早8点 佛山禅城到长沙雨花 瓷砖16吨 9米6厢车 3600元';

export const MAX_PRICE_CNY = 200_000;

/** The longest place names, the highest amounts and every optional field. */
export const EXTREME_LOAD: Partial<LoadInput> = {
  origin: createPlaceRef('652800', '经济技术开发区综合物流产业园三期 18 号仓库东门'),
  dest: createPlaceRef('653000', '帕米尔路西三院物流园 12 号仓库'),
  cargo_name: '光伏逆变器及配套支架电缆（木箱包装）',
  weight_t: 17.55,
  volume_m3: 58.5,
  min_length_m: 9.6,
  target_price_cny: MAX_PRICE_CNY,
  instant_booking: true,
  cargo_value_cny: 1_000_000,
  handling_tags: ['tarpaulin', 'fragile', 'no_stacking', 'forklift', 'signed_receipt'],
  notes: '进厂需戴安全帽，门卫处登记后在 3 号月台排队。卸货前一小时请在对话里告知。',
};
