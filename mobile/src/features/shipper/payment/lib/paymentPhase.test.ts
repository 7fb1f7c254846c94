import { applyCommands, buildOrder, CANCEL, PAY } from '@camelbell/domain/src/testing/fixtures';
import { describe, expect, test } from 'vitest';
import { getPaymentNoticeKind, getPaymentPhase } from './paymentPhase';

const UNPAID_ORDER = buildOrder();
const ATTEMPTED_ORDER = { ...UNPAID_ORDER, collection_count: 1 };
const DECLINED = { status: 'declined' };

function getPhaseStatus(evidence) {
  return getPaymentPhase({
    order: UNPAID_ORDER,
    outcome: null,
    orderAtLostReply: null,
    ...evidence,
  }).status;
}

test('a paid order overrides an earlier decline', () => {
  expect(getPhaseStatus({ order: applyCommands([PAY]), outcome: DECLINED })).toBe('paid');
});

test('a pending collection shows before the server has been asked', () => {
  expect(
    getPhaseStatus({ order: { ...ATTEMPTED_ORDER, pending_collection_id: 'collection' } }),
  ).toBe('pending');
});

describe('after a lost reply', () => {
  test('the payment is unconfirmed until the server answers', () => {
    expect(getPhaseStatus({ orderAtLostReply: UNPAID_ORDER })).toBe('unconfirmed');
  });

  test('a request that the server never saw is not received', () => {
    expect(getPhaseStatus({ orderAtLostReply: UNPAID_ORDER, outcome: { status: 'unpaid' } })).toBe(
      'not_received',
    );
  });

  test('the decline of that request is reported', () => {
    expect(
      getPhaseStatus({ order: ATTEMPTED_ORDER, orderAtLostReply: UNPAID_ORDER, outcome: DECLINED }),
    ).toBe('declined');
  });

  test('the decline of an earlier request is not reported again', () => {
    expect(
      getPhaseStatus({
        order: ATTEMPTED_ORDER,
        orderAtLostReply: ATTEMPTED_ORDER,
        outcome: DECLINED,
      }),
    ).toBe('not_received');
  });
});

test.each([
  ['unpaid', 'an unpaid', [], null],
  ['credited_to_wallet', 'an unpaid', [], 'credited_to_wallet'],
  ['paid', 'a paid', [PAY], null],
  ['declined', 'a cancelled', [CANCEL], null],
  ['checkout', 'a cancelled', [CANCEL], 'pending_after_cancellation'],
  ['credited_to_wallet', 'a cancelled', [CANCEL], 'credited_after_cancellation'],
])('selects the notice for %s on %s order', (status, _name, commands, expected) => {
  expect(getPaymentNoticeKind(applyCommands(commands), { status })).toBe(expected);
});
