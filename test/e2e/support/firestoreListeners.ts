import type { BrowserContext, Request } from '@playwright/test';
import { parseListenRequests } from './listenRequests';
import { stackPorts } from './stack';

/** A WebChannel session of Firestore's Listen stream. */
interface ListenSession {
  /** The URL of the session's last POST. */
  url: URL;
  /** How many messages the emulator has received in this session. */
  messageCount: number;
  targetIds: Set<number>;
}

function isListenUrl(url: URL): boolean {
  return Number(url.port) === stackPorts.firestore && url.pathname.endsWith('/Listen/channel');
}

function isTerminationUrl(url: URL): boolean {
  return isListenUrl(url) && url.searchParams.get('TYPE') === 'terminate';
}

/** A session's first request has no id; its response assigns one. */
async function findSessionId(request: Request): Promise<string | undefined> {
  const sessionId = new URL(request.url()).searchParams.get('SID');
  if (sessionId !== null) return sessionId;
  // The body is gone if the page has navigated or closed.
  const body = await request
    .response()
    .then((response) => response?.text())
    .catch(() => undefined);
  return body?.match(/\["c","([^"]+)"/)?.[1];
}

async function removeTargets({ url, messageCount, targetIds }: ListenSession): Promise<void> {
  if (targetIds.size === 0) return;
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  for (const [index, removeTarget] of [...targetIds].entries()) {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  }
  targetIds.clear();
  url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
  await (await fetch(url, { method: 'POST', body })).text();
}

/**
 * At each write the emulator evaluates every listener that was never removed, also after its page
 * has closed or its session has ended. Returns a function that removes the listeners of `context`;
 * call it once its pages are closed.
 */
export async function trackFirestoreListeners(context: BrowserContext) {
  const sessionsById = new Map<string, ListenSession>();

  context.on('requestfinished', async (request) => {
    const url = new URL(request.url());
    const body = request.postData();
    if (!isListenUrl(url) || !body) return;
    const sessionId = await findSessionId(request);
    if (sessionId === undefined) return;

    const targetIds = sessionsById.get(sessionId)?.targetIds ?? new Set();
    const messages = parseListenRequests(body);
    for (const { addTarget, removeTarget } of messages) {
      if (addTarget) targetIds.add(addTarget.targetId);
      if (removeTarget) targetIds.delete(removeTarget);
    }
    url.searchParams.set('SID', sessionId);
    const messageCount = Number(new URLSearchParams(body).get('ofs')) + messages.length;
    sessionsById.set(sessionId, { url, messageCount, targetIds });
  });
  // A session that the app ended, as it does when the network returns, would accept no removal.
  await context.route(isTerminationUrl, (route) => route.fulfill());

  return () => Promise.all([...sessionsById.values()].map(removeTargets));
}
