import type { RefundFinding } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import { expect } from 'vitest';
import { journal } from '../../../functions/src/wallet/ledger';
import type { OrderStage } from '../../support';
import { expectBalancedBooks, getJournalBalance, getWallet, listWalletTxns } from './books';
import type { BoundDeal } from './fixtures';
import { test } from './fixtures';

interface Ending {
  name: string;
  stage: OrderStage;
  endOrder(deal: BoundDeal): Promise<unknown>;
  status: string;
  shares: { shipper: number; driver: number; insurer: number };
  points: number;
  policyStatus: string;
  /** These three list what follows the payment. */
  entries: string[];
  shipperTxns: string[];
  driverTxns: string[];
}

async function decideForShipper(deal: BoundDeal, finding: RefundFinding, refundCny?: number) {
  await deal.openDispute();
  await deal.decideDispute({ event: 'decide_for_shipper', finding }, refundCny);
}

async function decideForDriver(deal: BoundDeal, deduction_cny: number) {
  await deal.openDispute();
  await deal.decideDispute({ event: 'decide_for_driver', deduction_cny });
}

const PICKUP_ENTRIES = ['info_fee 100: escrow to driver', 'premium 30: escrow to insurer'];

const FULL_REFUND = {
  shares: { shipper: 2130, driver: 0, insurer: 0 },
  points: 0,
  policyStatus: 'void',
  entries: ['refund 2130: escrow to shipper'],
  shipperTxns: ['refund 2130'],
  driverTxns: [],
};

const REFUND_LESS_FEE = {
  shares: { shipper: 2030, driver: 100, insurer: 0 },
  points: 0,
  policyStatus: 'void',
  entries: ['info_fee 100: escrow to driver', 'refund 2030: escrow to shipper'],
  shipperTxns: ['refund 2030'],
  driverTxns: ['info_fee 100'],
};

const FULL_RELEASE = {
  shares: { shipper: 0, driver: 2100, insurer: 30 },
  points: 200,
  policyStatus: 'active',
  entries: [...PICKUP_ENTRIES, 'freight 2000: escrow to driver'],
  shipperTxns: [],
  driverTxns: ['info_fee 100', 'release 2000'],
};

const ENDINGS: Ending[] = [
  {
    name: 'cancelled before Arrived',
    stage: 'paid_escrow',
    endOrder: (deal) => deal.cancelOrder(deal.shipper, 2130),
    status: 'cancelled',
    ...FULL_REFUND,
  },
  {
    name: 'driver cancels before Arrived',
    stage: 'paid_escrow',
    endOrder: (deal) => deal.cancelOrder(deal.driver, 2130),
    status: 'cancelled',
    ...FULL_REFUND,
  },
  {
    name: 'shipper cancels after Arrived',
    stage: 'arrived',
    endOrder: (deal) => deal.cancelOrder(deal.shipper, 2030),
    status: 'cancelled',
    ...REFUND_LESS_FEE,
  },
  {
    name: 'refunded before Loaded',
    stage: 'arrived',
    endOrder: (deal) => decideForShipper(deal, 'none'),
    status: 'refunded',
    ...FULL_REFUND,
  },
  {
    name: 'refunded with the arrival upheld',
    stage: 'arrived',
    endOrder: (deal) => decideForShipper(deal, 'arrival_upheld'),
    status: 'refunded',
    ...REFUND_LESS_FEE,
  },
  {
    name: 'refunded after Loaded',
    stage: 'picked_up',
    endOrder: (deal) => decideForShipper(deal, 'none'),
    status: 'refunded',
    shares: { shipper: 2000, driver: 100, insurer: 30 },
    points: 0,
    policyStatus: 'active',
    entries: [...PICKUP_ENTRIES, 'refund 2000: escrow to shipper'],
    shipperTxns: ['refund 2000'],
    driverTxns: ['info_fee 100'],
  },
  {
    name: 'refunded as never loaded',
    stage: 'picked_up',
    endOrder: (deal) => decideForShipper(deal, 'never_loaded', 2130),
    status: 'refunded',
    ...FULL_REFUND,
    entries: [
      ...PICKUP_ENTRIES,
      'refund 2000: escrow to shipper',
      'refund 30: insurer to shipper',
      'refund 100: driver to shipper',
    ],
    driverTxns: ['info_fee 100', 'refund -100'],
  },
  {
    name: 'completed',
    stage: 'delivered',
    endOrder: (deal) => deal.confirmDelivery(),
    status: 'completed',
    ...FULL_RELEASE,
  },
  {
    name: 'completed by support before Loaded',
    stage: 'arrived',
    endOrder: (deal) => decideForDriver(deal, 0),
    status: 'completed',
    ...FULL_RELEASE,
  },
  {
    name: 'completed with ¥300 deducted',
    stage: 'delivered',
    endOrder: (deal) => decideForDriver(deal, 300),
    status: 'completed',
    shares: { shipper: 300, driver: 1800, insurer: 30 },
    points: 170,
    policyStatus: 'active',
    entries: [...PICKUP_ENTRIES, 'freight 1700: escrow to driver', 'refund 300: escrow to shipper'],
    shipperTxns: ['refund 300'],
    driverTxns: ['info_fee 100', 'release 1700'],
  },
];

test.for(ENDINGS)('the ¥2,130 is accounted for: $name', async (ending, { world, deal }) => {
  const { shipper, driver, order_id } = deal;
  const { shares, points } = ending;
  await deal.advanceTo(ending.stage);

  await ending.endOrder(deal);

  expect(await deal.getOrder()).toMatchObject({ status: ending.status, escrow_cny: 0, points });
  expect(await getWallet(world, shipper)).toMatchObject({
    available_cny: shares.shipper,
    escrow_cny: 0,
    points,
  });
  expect(await getWallet(world, driver)).toMatchObject({
    available_cny: shares.driver,
    incoming_cny: 0,
    points: 0,
  });
  expect(await getJournalBalance(world, 'insurer')).toBe(shares.insurer);

  const accountNames = {
    gateway: 'gateway',
    insurer: 'insurer',
    [`available:${shipper.id}`]: 'shipper',
    [`available:${driver.id}`]: 'driver',
    [`escrow:${order_id}`]: 'escrow',
  };
  const entries = (await world.listDocuments(journal, { order_id })).map(
    ({ purpose, amount_cny, from, to }) =>
      `${purpose} ${amount_cny}: ${accountNames[from]} to ${accountNames[to]}`,
  );
  const paymentEntries = ['top_up 2130: gateway to shipper', 'payment 2130: shipper to escrow'];
  expect(entries.sort()).toEqual([...paymentEntries, ...ending.entries].sort());

  expect(await listWalletTxns(world, shipper)).toEqual([
    'escrow_in -2130',
    ...ending.shipperTxns,
    'top_up 2130',
  ]);
  expect(await listWalletTxns(world, driver)).toEqual(ending.driverTxns);
  const pointsEntries = await world.listDocuments(collections.pointsEntries(shipper.id));
  expect(pointsEntries.map(({ delta }) => delta)).toEqual(points > 0 ? [points] : []);
  expect((await world.getDocument(collections.policies, order_id)).status).toBe(
    ending.policyStatus,
  );
  await expectBalancedBooks(world);
});

test.for([
  { stage: 'paid_escrow', frozen: 2130, incoming: 2100, available: 0 },
  { stage: 'picked_up', frozen: 2000, incoming: 2000, available: 100 },
  { stage: 'delivered', frozen: 2000, incoming: 2000, available: 100 },
] as const)('the wallets show what escrow holds at $stage', async (expected, { world, deal }) => {
  await deal.advanceTo(expected.stage);

  expect(await getWallet(world, deal.shipper)).toMatchObject({
    escrow_cny: expected.frozen,
    points: 0,
  });
  expect(await getWallet(world, deal.driver)).toMatchObject({
    incoming_cny: expected.incoming,
    available_cny: expected.available,
  });
});
