import type { BrowserContext } from '@playwright/test';
import { isLoopbackUrl } from '../../../dev/control/addresses';
import { stackPorts } from './stack';

function isExternalUrl(url: URL): boolean {
  return /^(http|ws)s?:$/.test(url.protocol) && !isLoopbackUrl(url);
}

function isHotReloadUrl(url: URL): boolean {
  return [stackPorts.app, stackPorts.console].includes(Number(url.port));
}

/** Appends uncaught page errors and requests that leave loopback to `violations`. */
export async function guardContext(context: BrowserContext, violations: string[]): Promise<void> {
  context.on('weberror', (webError) => {
    violations.push(`Uncaught page error: ${webError.error().stack || webError.error().message}`);
  });
  await context.route(isExternalUrl, (route) => {
    violations.push(`Request left loopback: ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isExternalUrl, (socket) => {
    violations.push(`WebSocket left loopback: ${socket.url()}`);
  });
  // Left unconnected, so that an edit does not reload a page in the middle of a test.
  await context.routeWebSocket(isHotReloadUrl, () => {});
}
