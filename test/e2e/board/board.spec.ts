import { getButton } from '../bargaining/steps';
import { CITY_CODES, createPlaceRef, expect, expectAccessible, setOffline, test } from '../support';
import { createParties, getLoadCard, openBoard, postUniqueLoad, selectRegion } from './steps';

test('saved origin, destination and truck filters narrow the board after a restart', async ({
  scenario,
  openPhone,
}) => {
  const { shipper, driver } = await createParties(scenario);
  const matchingInput = {
    origin: createPlaceRef(CITY_CODES.chengdu),
    dest: createPlaceRef(CITY_CODES.wuhan),
    truck_type: 'flatbed',
  } as const;
  const match = await postUniqueLoad(scenario, shipper, matchingInput);
  const beijing = createPlaceRef(CITY_CODES.beijing);
  for (const mismatch of [{ origin: beijing }, { dest: beijing }, { truck_type: 'box' }] as const) {
    await postUniqueLoad(scenario, shipper, { ...matchingInput, ...mismatch });
  }
  const page = await openPhone(driver);
  const board = await openBoard(page);

  await getButton(board, 'Origin').click();
  await expectAccessible(page);
  await selectRegion(page, 'Chengdu');
  await getButton(board, 'Destination').click();
  await selectRegion(page, 'Hubei');
  await getButton(board, 'Truck').click();
  await page.getByRole('radio', { name: 'Flatbed' }).click();
  await expectAccessible(page);
  await page.reload();
  await openBoard(page);

  // The three mismatches are newer, so each would come first without its filter.
  await expect(board.getByTestId('board-card').first()).toContainText(match.cargo_name);
});

test('a new load appears on an open board', async ({ scenario, openPhone }) => {
  const { shipper, driver } = await createParties(scenario);
  await scenario.postLoad(shipper);
  const page = await openPhone(driver);
  const board = await openBoard(page);
  await expect(board.getByTestId('board-card').first()).toBeVisible();

  const newLoad = await postUniqueLoad(scenario, shipper);

  await expect(getLoadCard(board, newLoad)).toBeInViewport({ ratio: 0.5 });
  await expectAccessible(page);
});

test('offline, the saved board shows and cannot be quoted on', async ({ scenario, openPhone }) => {
  const { shipper, driver } = await createParties(scenario);
  // Home lists only loads that fit, so the board alone saves this one.
  const load = await postUniqueLoad(scenario, shipper, { truck_type: 'flatbed' });
  const page = await openPhone(driver);
  const board = await openBoard(page);
  await page.waitForFunction(
    (loadId) => Object.values(localStorage).some((value) => value.includes(loadId)),
    load.id,
  );

  await setOffline(page, true);
  await page.reload();
  await openBoard(page);

  await expect(board.getByTestId('offline-banner')).toBeVisible();
  await expect(getLoadCard(board, load).getByTestId('card-quote')).toBeDisabled();
});
