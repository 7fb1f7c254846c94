import path from 'node:path';
import { collections, decodePolyline } from '@camelbell/domain';
import { SAMPLE_PLACES } from '../../dev/sample/places';
import { lightTheme } from '../../mobile/src/shared/theme/theme';
import { createParties } from '../e2e/board/steps';
import { type Phone, test, TYPICAL_LOAD, TYPICAL_POSTING } from './support';

const IMAGE_PATH = path.join(__dirname, '../../docs/images/screens.png');
const VIEWPORT = { width: 375, height: 800 };

const BOARD_LOADS = [
  { origin: SAMPLE_PLACES.longjiang, dest: SAMPLE_PLACES.ganzhou, cargo_name: 'Furniture' },
  {
    origin: SAMPLE_PLACES.beijiao,
    dest: SAMPLE_PLACES.wuhan,
    cargo_name: 'Appliances',
    weight_t: 12,
    target_price_cny: 5200,
  },
  {
    origin: SAMPLE_PLACES.nanhai,
    dest: SAMPLE_PLACES.nanning,
    cargo_name: 'Aluminium',
    weight_t: 15,
    target_price_cny: 3100,
    instant_booking: true,
  },
];

function renderGallery(screens: { caption: string; image: Buffer }[]): string {
  const { colors } = lightTheme;
  const figures = screens.map(
    ({ caption, image }) =>
      `<div>${caption}<img src="data:image/png;base64,${image.toString('base64')}"></div>`,
  );
  return `<style>
    main { display: inline-flex; gap: 24px; padding: 32px; background: ${colors.brandSoft} }
    div { color: ${colors.text}; font: bold 26px Roboto, Arial, sans-serif; text-align: center }
    img { display: block; margin-top: 20px; border: 6px solid; border-radius: 28px }
  </style><main>${figures.join('')}</main>`;
}

test('readme', async ({ launchApp, scenario, page }) => {
  const { shipper, driver } = await createParties(scenario);
  for (const score of [5, 5, 4]) {
    const { order } = await scenario.createDeal({
      shipper,
      driver,
      stage: 'completed',
      price_cny: 3700,
    });
    for (const party of [shipper, driver])
      await party.call('rateOrder', { order_id: order.id, score });
  }
  const screens: { caption: string; image: Buffer }[] = [];
  async function addScreen(source: Phone, caption: string) {
    await source.page.setViewportSize(VIEWPORT);
    screens.push({ caption, image: await source.takeScreenshot() });
  }

  const phone = await launchApp(shipper);
  await phone.tapButton('shipperHome:postLoad');
  await phone.pasteMessage(TYPICAL_POSTING);
  await phone.waitForRouteEstimate();
  await addScreen(phone, 'Post a load');
  await phone.goBack();

  const load = await scenario.postLoad(shipper, { ...TYPICAL_LOAD, cargo_name: 'Tiles' });
  const quote = await scenario.quoteLoad(driver, load, 4200);
  await scenario.counterOffer(shipper, quote, 3600);
  await scenario.counterOffer(driver, quote, 3800, 'I can load at 8 sharp.');
  await phone.tapTestId('messages-button');
  await phone.tapTestId('thread-card');
  await phone.waitForTestId('offer-bubble');
  await addScreen(phone, 'Agree on a price');

  await phone.tapButton('offers:action.accept');
  await phone.tapTestId('dialog-confirm');
  await phone.waitForTestId('payment-sheet');
  await addScreen(phone, 'Pay into escrow');

  const [order] = await scenario.listDocuments(collections.orders, { load_id: load.id });
  await scenario.advanceOrder({ shipper, driver, order }, 'picked_up');
  const routePath = decodePolyline(load.route_polyline);
  const position = routePath[Math.floor(routePath.length / 2)];
  const ping = { ...position, speed_kmh: 78, recorded_at: await scenario.getServerTime() };
  await driver.call('uploadPings', { order_id: order.id, pings: [ping] });
  await phone.waitForTestId('marker-truck');
  await phone.getByTestId('toast').waitFor({ state: 'hidden' });
  await addScreen(phone, 'Track the truck');

  for (const boardLoad of BOARD_LOADS) await scenario.postLoad(shipper, boardLoad);
  const driverPhone = await launchApp(driver);
  await driverPhone.tapTestId('tab-Board');
  await driverPhone.waitForTestId('board-card');
  await addScreen(driverPhone, 'Drivers find loads');

  await page.setContent(renderGallery(screens));
  await page.getByRole('main').screenshot({ path: IMAGE_PATH });
});
