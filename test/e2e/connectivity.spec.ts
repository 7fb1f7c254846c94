import { expect, setOffline, stackPorts, test } from './support';

let page;

test.beforeEach(async ({ openPhone, scenario }) => {
  page = await openPhone(await scenario.createShipper());
  await expect(page.getByTestId('tab-Shipments')).toBeVisible();
  // The cache is saved at most once a second.
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('verify_status'));
});

test('the app reopens offline, signed in and under the offline banner', async () => {
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByTestId('tab-Shipments')).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
});

test('the offline banner goes when the network returns', async () => {
  await setOffline(page, true);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByTestId('offline-banner')).toBeHidden();
});

for (const service of ['functions', 'firestore']) {
  test(`an outage of ${service} shows the unreachable banner until it ends`, async () => {
    const isServiceUrl = (url) => Number(url.port) === stackPorts[service];
    await page.route(isServiceUrl, (route) => route.abort());
    await page.reload();
    await expect(page.getByTestId('unreachable-banner')).toBeVisible({ timeout: 30_000 });
    await page.unroute(isServiceUrl);
    await expect(page.getByTestId('unreachable-banner')).toBeHidden({ timeout: 60_000 });
  });
}

test('a server fault of Auth at launch does not sign the user out', async () => {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(/accounts:lookup/, (route) =>
    route.fulfill({ status: 503, headers, json: { error: { message: 'UNAVAILABLE' } } }),
  );
  const authenticatedCall = page.waitForResponse(
    (response) => response.url().endsWith('/app') && response.status() === 200,
  );
  await page.reload();
  await authenticatedCall;
  await expect(page.getByTestId('tab-Shipments')).toBeVisible();
});
