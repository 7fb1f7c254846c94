import type { Order } from '@camelbell/domain';
import { decodePolyline, HOUR_MS, MINUTE_MS } from '@camelbell/domain';
import type { Account, OrderStage } from '../scenario';
import type { SampleContext } from './context';
import type { LoadRow } from './loads';
import { toLoadOverrides } from './loads';
import type { PersonKey } from './people';

interface SampleOrder {
  hoursAgo: number;
  shipper: PersonKey;
  driver: PersonKey;
  stage: OrderStage;
  /** Its price is the agreed freight. */
  load: LoadRow;
  /** Hours from posting to the loading window. */
  leadHours?: number;
  driverScore?: number;
}

const INSURED = { cargo_value_cny: 90_000 };

// prettier-ignore
export const PAST_ORDERS: SampleOrder[] = [
  { hoursAgo: 960, shipper: 'chen', driver: 'wang', stage: 'completed', load: ['chancheng', 'yuhua', '仿古砖', 17, 'box', 9.6, 3500, INSURED] },
  { hoursAgo: 840, shipper: 'chen', driver: 'li', stage: 'completed', load: ['chancheng', 'wuhan', '大理石瓷砖', 31, 'stake', 13, 7300, INSURED] },
  { hoursAgo: 696, shipper: 'he', driver: 'yang', stage: 'completed', load: ['beijiao', 'xingsha', '电饭煲', 9, 'box', 9.6, 3200] },
  { hoursAgo: 600, shipper: 'liang', driver: 'hu', stage: 'completed', driverScore: 4, load: ['nanhai', 'wangcheng', '铝棒', 16, 'stake', 9.6, 3350] },
  { hoursAgo: 504, shipper: 'chen', driver: 'yang', stage: 'completed', driverScore: 4, load: ['chancheng', 'yuhua', '内墙砖', 16, 'box', 9.6, 3400] },
  { hoursAgo: 408, shipper: 'lin', driver: 'zhang', stage: 'completed', load: ['dongguan', 'yiwu', '塑料制品', 20, 'stake', 13, 7200] },
  { hoursAgo: 336, shipper: 'chen', driver: 'wang', stage: 'completed', load: ['chancheng', 'yuhua', '木纹砖', 16, 'box', 9.6, 3450, INSURED] },
  { hoursAgo: 312, shipper: 'peng', driver: 'wang', stage: 'completed', driverScore: 4, load: ['ningxiang', 'nanhai', '米粉', 15, 'box', 9.6, 2650] },
];

// prettier-ignore
export const RECENT_ORDERS: SampleOrder[] = [
  { hoursAgo: 144, shipper: 'he', driver: 'wang', stage: 'completed', load: ['sanshui', 'hengyang', '罐装凉茶', 17, 'box', 9.6, 2750] },
  { hoursAgo: 120, shipper: 'chen', driver: 'luo', stage: 'cancelled', load: ['gaoming', 'liuzhou', '浴室柜', 5, 'box', 6.8, 2100] },
  { hoursAgo: 54, shipper: 'chen', driver: 'liu', stage: 'disputed', load: ['gaoming', 'nanchang', '陶瓷台盆', 10, 'box', 9.6, 3900, INSURED] },
  { hoursAgo: 46, shipper: 'chen', driver: 'wang', stage: 'delivered', load: ['chancheng', 'ganzhou', '外墙砖', 17, 'box', 9.6, 2500] },
  { hoursAgo: 8, shipper: 'chen', driver: 'zhang', stage: 'in_transit', load: ['chancheng', 'guiyang', '通体砖', 31, 'stake', 13, 7800, INSURED] },
  { hoursAgo: 3, shipper: 'chen', driver: 'wang', stage: 'paid_escrow', leadHours: 96, load: ['chancheng', 'wangcheng', '釉面砖', 16, 'box', 9.6, 3500, INSURED] },
  { hoursAgo: 0.25, shipper: 'chen', driver: 'luo', stage: 'awaiting_payment', leadHours: 20, load: ['gaoming', 'hengyang', '淋浴房', 6, 'box', 6.8, 2000, { cargo_value_cny: 100_000 }] },
];

/** Uploads one ping for each point of the route that the truck has passed since `departedAt`. */
async function uploadRoutePings(driver: Account, order: Order, departedAt: number, now: number) {
  const { route_polyline, duration_min } = order.load;
  const routePath = decodePolyline(route_polyline);
  const intervalMs = Math.floor((duration_min * MINUTE_MS) / routePath.length);
  const passedCount = Math.max(1, Math.floor((now - departedAt) / intervalMs));
  const pings = routePath.slice(0, passedCount).map((point, index) => ({
    ...point,
    speed_kmh: 78,
    recorded_at: now - (passedCount - 1 - index) * intervalMs,
  }));
  await driver.call('reportTrackingMode', { order_id: order.id, mode: 'background' });
  await driver.call('uploadPings', { order_id: order.id, pings });
}

async function bookOrder(context: SampleContext, sample: SampleOrder) {
  const shipper = await context.getAccount(sample.shipper);
  const driver = await context.getAccount(sample.driver);
  context.rewindClock(sample.hoursAgo * HOUR_MS);
  const load_from = (Math.floor(context.getTime() / HOUR_MS) + (sample.leadHours ?? 2)) * HOUR_MS;
  const window = { load_from, load_to: load_from + 4 * HOUR_MS };
  const load = await context.postLoad(shipper, { ...toLoadOverrides(sample.load), ...window });
  context.advanceMinutes(6);
  const offer = await context.quoteLoad(driver, load, load.target_price_cny ?? undefined);
  context.advanceMinutes(9);
  return { shipper, driver, order: await context.acceptOffer(shipper, offer) };
}

/** Takes an order to its stage, with a plausible time between the steps. */
export async function addSampleOrder(context: SampleContext, sample: SampleOrder): Promise<void> {
  const deal = await bookOrder(context, sample);
  const { shipper, driver, order } = deal;

  async function advanceAfter(minuteCount: number, stage: OrderStage) {
    context.advanceMinutes(minuteCount);
    await context.advanceOrder(deal, stage);
  }

  if (sample.stage === 'awaiting_payment') return;
  await advanceAfter(4, 'paid_escrow');
  if (sample.stage === 'paid_escrow') return;
  if (sample.stage === 'cancelled') return advanceAfter(35, 'cancelled');

  await advanceAfter(110, 'arrived');
  await advanceAfter(55, 'picked_up');
  const departedAt = context.getTime();
  context.advanceMinutes(order.load.duration_min);
  await uploadRoutePings(driver, order, departedAt, context.getTime());
  if (sample.stage === 'in_transit') return;

  await advanceAfter(20, 'delivered');
  if (sample.stage === 'delivered') return;
  await advanceAfter(45, sample.stage);
  if (sample.stage === 'disputed') {
    const text = '装车时外箱就有压痕，路上没有急刹，卸货时已当面清点。';
    await driver.call('respondToDispute', { order_id: order.id, text });
    return;
  }
  await shipper.call('rateOrder', { order_id: order.id, score: sample.driverScore ?? 5 });
  await driver.call('rateOrder', { order_id: order.id, score: 5 });
}
