import { stackPorts } from '../e2e/support';
import { test } from './support';

test('data-states', async ({ launchApp, scenario }) => {
  const phone = await launchApp(await scenario.createShipper());
  await phone.tapTestId('messages-button');
  await phone.waitForText('threads:list.emptyTitle');
  await phone.capture('messages-empty');
  await phone.goBack();
  await phone.tapTestId('tab-Wallet');
  await phone.waitForText('wallet:empty.title');
  await phone.capture('wallet-empty');
  await phone.tapTestId('tab-Shipments');
  await phone.waitForText('shipments:empty.openLoads.title');
  await phone.capture('shipments-empty');

  const isFirestoreUrl = (url: URL) => Number(url.port) === stackPorts.firestore;
  // A route that is never resolved keeps the listener waiting.
  await phone.page.route(isFirestoreUrl, () => {});
  await phone.tapControl('tab', 'shipments:tabs.done');
  await phone.capture('loading', { loading: true });
  await phone.page.route(isFirestoreUrl, (route) => route.abort());
  await phone.page.reload();
  await phone.waitForTestId('unreachable-banner');
  await phone.capture('stale');
  await phone.tapTestId('home-points');
  await phone.waitForText('states.failedTitle');
  await phone.capture('failed');
  await phone.goOffline();
  await phone.capture('offline');
});

test('crash', async ({ launchApp, scenario }) => {
  const phone = await launchApp(await scenario.createShipper());
  // The dev entry's map loads on demand, and throws while rendering if its script fails to load.
  await phone.page.route('**/SvgMap*', (route) => route.abort());
  await phone.page.reload();
  await phone.waitForTestId('crash-screen');
  await phone.capture('screen', { dark: true });
});
