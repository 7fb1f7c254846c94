import type { CallName } from '@camelbell/domain';
import type { Page, Request, Route } from '@playwright/test';
import { stackPorts } from './stack';

function getCallName(request: Request): string | undefined {
  if (request.method() !== 'POST') return undefined;
  const functionName = request.url().split('/').at(-1);
  const hasEnvelope = functionName === 'app' || functionName === 'support';
  return hasEnvelope ? request.postDataJSON().data.name : functionName;
}

async function interceptNextCall(
  page: Page,
  callName: CallName,
  handleRoute: (route: Route) => Promise<void>,
) {
  let isIntercepted = false;
  await page.route(
    (url) => Number(url.port) === stackPorts.functions,
    (route) => {
      if (isIntercepted || getCallName(route.request()) !== callName) return route.fallback();
      isIntercepted = true;
      return handleRoute(route);
    },
  );
}

/** The server runs the page's next `callName` call, and the page gets a network error. */
export function dropNextReply(page: Page, callName: CallName): Promise<void> {
  return interceptNextCall(page, callName, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
}

/** The page's next `callName` call fails before it reaches the server. */
export function dropNextRequest(page: Page, callName: CallName): Promise<void> {
  return interceptNextCall(page, callName, (route) => route.abort('connectionfailed'));
}

function isAppFileUrl(url: URL): boolean {
  return Number(url.port) === stackPorts.app;
}

async function serveAppFile(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

/** The app's own files stay available, as on a phone, so `page.reload()` reopens it offline. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  if (isOffline) {
    // Chromium treats a fulfilled document as public, and would block its requests to loopback.
    await page.context().grantPermissions(['local-network-access']);
    // Stays after a reconnection, because `unroute` would fail a request that is in flight.
    await page.route(isAppFileUrl, serveAppFile);
    // A font requested before this route would fail with the network.
    await page.evaluate('document.fonts.ready');
  }
  await page.context().setOffline(isOffline);
}
