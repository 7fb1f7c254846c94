import type { BrowserContext } from '@playwright/test';
import { stackPorts } from './stack';

/**
 * The emulator keeps serving the listeners of a page that closed or reloaded, and slows down as
 * they accumulate. Returns a function that ends every WebChannel session that `context` opened.
 */
export function trackFirestoreSessions(context: BrowserContext): () => Promise<unknown> {
  const terminationUrls = new Set<string>();
  context.on('request', (request) => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get('SID');
    if (Number(url.port) !== stackPorts.firestore || sessionId === null) return;
    url.search = new URLSearchParams({ VER: '8', SID: sessionId, TYPE: 'terminate' }).toString();
    terminationUrls.add(url.href);
  });
  return () => Promise.all([...terminationUrls].map(async (url) => (await fetch(url)).text()));
}
