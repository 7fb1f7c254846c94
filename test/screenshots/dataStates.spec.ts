import { setOffline, stackPorts } from '../e2e/support';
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
  await phone.getControl('tab', 'shipments:tabs.done').click();
  await phone.capture('loading', { loading: true });
  await phone.page.route(isFirestoreUrl, (route) => route.abort());
  await phone.page.reload();
  await phone.getByTestId('unreachable-banner').waitFor({ timeout: 60_000 });
  await phone.capture('stale');
  await phone.tapTestId('home-points');
  await phone.waitForText('states.failedTitle');
  await phone.capture('failed');
  await setOffline(phone.page, true);
  await phone.waitForTestId('offline-banner');
  await phone.capture('offline');
});
