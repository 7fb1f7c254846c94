import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@camelbell/domain';
import { expect, vi } from 'vitest';
import { cardTokens } from '../../../functions/src/wallet/cards';
import { generateCardNumber, getRefusal } from '../../support';
import { dumpDatabase, findPathsContaining } from '../../support/databaseDump';
import { addCard } from '../../support/withdrawals';
import { getWallet } from './books';
import { test } from './fixtures';

vi.mock('firebase-functions/logger');

const CARD_NUMBER = generateCardNumber();
const MISTYPED_CARD_NUMBER = CARD_NUMBER.slice(0, -1) + ((Number(CARD_NUMBER.at(-1)) + 1) % 10);

test('a spaced card number reaches the gateway as digits, with the verified name', async ({
  world,
  driver,
}) => {
  const tokenizeCard = vi.spyOn(world.paymentGateway, 'tokenizeCard');

  await addCard(driver, CARD_NUMBER.replace(/\d{4}/g, '$& '));

  expect(tokenizeCard).toHaveBeenCalledExactlyOnceWith({
    card_number: CARD_NUMBER,
    holder_name: driver.legal_name,
  });
});

test('only the last four digits of a card are stored', async ({ world, driver }) => {
  const card = await addCard(driver, CARD_NUMBER);

  expect((await getWallet(world, driver)).cards).toEqual([
    { id: card.id, last_four: CARD_NUMBER.slice(-4) },
  ]);
  expect(findPathsContaining(await dumpDatabase(world.firestore), CARD_NUMBER)).toEqual([]);
});

test('adding a saved card again returns it', async ({ world, driver }) => {
  const card = await addCard(driver, CARD_NUMBER);

  expect(await addCard(driver, CARD_NUMBER)).toEqual(card);
  expect((await getWallet(world, driver)).cards).toEqual([card]);
});

test('a wrong check digit is refused until the user confirms the number', async ({ driver }) => {
  const input = { request_id: randomUUID(), card_number: MISTYPED_CARD_NUMBER };
  expect(await getRefusal(driver.call('addCard', input))).toMatchObject({
    issue: 'card_check_digit',
  });

  const { card } = await driver.call('addCard', { ...input, confirmed: true });

  expect(card.last_four).toBe(MISTYPED_CARD_NUMBER.slice(-4));
});

test.for([
  ['decline', 'card_declined'],
  ['silent', 'gateway_unavailable'],
] as const)(
  'a bank set to %s gives %s and saves no card',
  async ([behaviour, code], { world, driver }) => {
    world.paymentGateway.setBehaviour(behaviour);

    expect(await getRefusal(addCard(driver))).toEqual({ code });
    expect((await getWallet(world, driver)).cards).toEqual([]);
  },
);

test('an eleventh card is refused with the limit', async ({ driver }) => {
  for (let cardCount = 0; cardCount < 10; cardCount += 1) await addCard(driver);

  expect(await getRefusal(addCard(driver))).toEqual({
    code: 'limit_reached',
    name: 'saved_cards',
    limit: 10,
  });
});

test('the bank checks 20 card numbers a day for one user', async ({ world, driver }) => {
  const tokenizeCard = vi.spyOn(world.paymentGateway, 'tokenizeCard');
  world.paymentGateway.setBehaviour('decline');
  for (let count = 0; count < 20; count += 1) await getRefusal(addCard(driver));

  const refusal = await getRefusal(addCard(driver));
  world.clock.advance(DAY_MS);

  expect(refusal).toEqual({ code: 'limit_reached', name: 'card_checks_per_day', limit: 20 });
  expect(tokenizeCard).toHaveBeenCalledTimes(20);
  expect(await getRefusal(addCard(driver))).toEqual({ code: 'card_declined' });
});

test('removing a card also removes its token', async ({ world, driver }) => {
  const card = await addCard(driver);

  await driver.call('removeCard', { card_id: card.id });

  expect((await getWallet(world, driver)).cards).toEqual([]);
  expect(await world.getDocument(cardTokens, driver.id)).toEqual({ tokens: [] });
});
