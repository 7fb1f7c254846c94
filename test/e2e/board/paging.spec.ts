import { randomUUID } from 'node:crypto';
import { collections, DAY_MS, type Load } from '@camelbell/domain';
import type { Locator } from '@playwright/test';
import { RELEASE_DELAY_MS } from '../../../mobile/src/shared/api/live/releaseDelay';
import { getButton } from '../bargaining/steps';
import { test as baseTest, CITY_CODES, createPlaceRef, expect } from '../support';
import { createParties, getLoadCard, openBoard, selectRegion } from './steps';

/** Four pages, so that the first has no listener while the last is on the screen. */
const LOAD_COUNT = 70;
const LISTENER_RELEASE_MS = 2 * RELEASE_DELAY_MS;

const test = baseTest.extend<{ market: { board: Locator; firstLoad: Load; lastLoad: Load } }>({
  market: async ({ scenario, openPhone }, provide) => {
    const { shipper, driver } = await createParties(scenario);
    const origin = createPlaceRef(CITY_CODES.shanghai);
    const template = await scenario.postLoad(shipper, { origin });
    await shipper.call('cancelLoad', { load_id: template.id });
    // Backdated, so that they push no other test's load off the shared board.
    const loads = Array.from({ length: LOAD_COUNT }, (_, index) => ({
      ...template,
      id: randomUUID(),
      cargo_name: `Lot ${index} of ${LOAD_COUNT}`,
      created_at: template.created_at - DAY_MS - index,
    }));
    await scenario.writeDocuments(collections.loads, loads, ({ id }) => id);
    const page = await openPhone(driver);
    const board = await openBoard(page);
    await getButton(board, 'Origin').click();
    await selectRegion(page, 'Shanghai');

    await provide({ board, firstLoad: loads[0], lastLoad: loads.at(-1) });
    const loadCollection = scenario.firestore.collection(collections.loads.path);
    const batch = scenario.firestore.batch();
    for (const { id } of loads) batch.delete(loadCollection.doc(id));
    await batch.commit();
  },
});

async function scrollToLoad(board: Locator, load: Load, direction: 'up' | 'down') {
  await board.getByTestId('board-list').hover();
  await expect(async () => {
    await board.page().mouse.wheel(0, direction === 'down' ? 5_000 : -5_000);
    await expect(getLoadCard(board, load)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test('going back from a load on the fourth page keeps the scroll position', async ({
  scenario,
  market: { board, lastLoad },
}) => {
  await scrollToLoad(board, lastLoad, 'down');
  await board.getByText(lastLoad.cargo_name).click();
  await board.page().waitForTimeout(LISTENER_RELEASE_MS);
  const changedLoad = { ...lastLoad, target_price_cny: 4321 };
  await scenario.writeDocuments(collections.loads, [changedLoad], ({ id }) => id);

  await getButton(board.page(), 'Back').click();

  await expect(getLoadCard(board, lastLoad)).toContainText('¥4,321');
  await expect(getLoadCard(board, lastLoad)).toBeInViewport();
});

test('scrolling back to the first page shows a change made meanwhile', async ({
  scenario,
  market: { board, firstLoad, lastLoad },
}) => {
  await scrollToLoad(board, lastLoad, 'down');
  const changedLoad = { ...firstLoad, target_price_cny: 4321 };
  await scenario.writeDocuments(collections.loads, [changedLoad], ({ id }) => id);

  await scrollToLoad(board, firstLoad, 'up');

  await expect(getLoadCard(board, firstLoad)).toContainText('¥4,321');
});
