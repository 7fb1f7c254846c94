import type { Load } from '@camelbell/domain';
import type { SampleContext } from './context';
import type { PersonKey } from './people';

type Bid = [priceCny: number, message?: string];

interface Negotiation {
  driver: PersonKey;
  /** The driver's quote, then counter-offers by turns. With no bid, the driver is invited. */
  bids: Bid[];
}

// prettier-ignore
const NEGOTIATIONS_BY_CARGO: Record<string, Negotiation[]> = {
  抛光砖: [
    { driver: 'wang', bids: [[3800, '车在南庄附近，随时能装。'], [3500, '老客户了，3500 走不走？']] },
    { driver: 'yang', bids: [[3650, '常跑长沙，第二天一早到。']] },
    { driver: 'hu', bids: [[3700, '高栏带雨布，可以吗？'], [3400], [3550, '过路费太高，最低这个价。']] },
  ],
  岩板: [
    { driver: 'li', bids: [[7600, '拉过岩板，绑带和护角都有。']] },
    { driver: 'wu', bids: [[7400]] },
  ],
  卫浴洁具: [{ driver: 'wang', bids: [] }, { driver: 'yang', bids: [] }],
  日用百货: [{ driver: 'wang', bids: [[3300]] }, { driver: 'yang', bids: [[3250]] }],
  酱油调味品: [{ driver: 'li', bids: [[7500], [7150, '装卸都快，不压车。']] }],
  铝型材: [{ driver: 'hu', bids: [[3450]] }],
  冷冻海产: [{ driver: 'sun', bids: [[5100, '有温度记录仪。']] }],
  休闲食品: [{ driver: 'xiao', bids: [[2750]] }],
};

export async function addNegotiations(context: SampleContext, shipperKey: PersonKey, load: Load) {
  for (const negotiation of NEGOTIATIONS_BY_CARGO[load.cargo_name] ?? []) {
    const shipper = await context.getAccount(shipperKey);
    const driver = await context.getAccount(negotiation.driver);
    const [quote, ...counters] = negotiation.bids;
    context.advanceMinutes(3);
    if (!quote) {
      await shipper.call('inviteDrivers', { load_id: load.id, driver_ids: [driver.id] });
      continue;
    }
    const offer = await context.quoteLoad(driver, load, ...quote);
    for (const [index, counter] of counters.entries()) {
      context.advanceMinutes(2);
      await context.counterOffer(index % 2 === 0 ? shipper : driver, offer, ...counter);
    }
  }
}
