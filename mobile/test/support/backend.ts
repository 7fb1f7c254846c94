// Answers the HTTP requests of the real Firebase Auth, Functions and Bugsnag clients.

/** A handler returns the call's result. A call without a handler fails as a network error. */
export const callHandlers = {
  requestCode: jest.fn(() => ({ resend_after_s: 60 })),
  verifyCode: jest.fn(() => ({ token: 'driver' })),
  syncClock: jest.fn(() => null),
  listMatchingTrucks: jest.fn(() => ({ matches: [], has_more: false })),
  reportTrackingMode: jest.fn(() => ({ keep_tracking: true })),
  uploadPings: jest.fn(() => ({ keep_tracking: true })),
};

export const requests = [];

export function buildIdToken(userId) {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = JSON.stringify({ sub: userId, iat: issuedAt, exp: issuedAt + 3600 });
  return `header.${Buffer.from(claims).toString('base64url')}.signature`;
}

export function getTokenUserId(idToken) {
  return JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString()).sub;
}

async function getResponseBody(url, body) {
  if (url.includes('bugsnag.com')) return {};
  if (url.includes('accounts:signInWithCustomToken')) {
    return { idToken: buildIdToken(body.token), refreshToken: 'refresh', expiresIn: '3600' };
  }
  if (url.includes('accounts:lookup'))
    return { users: [{ localId: getTokenUserId(body.idToken) }] };

  const functionName = url.split('/').at(-1);
  const { name, input } =
    functionName === 'app' ? body.data : { name: functionName, input: body.data };
  if (!(name in callHandlers)) throw new TypeError(`No handler for call=${name}`);
  const result = await callHandlers[name](input);
  return { result: functionName === 'app' ? { result, server_time: Date.now() } : result };
}

export async function handleRequest(url, options) {
  const body = JSON.parse(options.body);
  requests.push({ url, body, headers: options.headers });
  const text = JSON.stringify(await getResponseBody(url, body));
  return { ok: true, status: 200, text: async () => text, json: async () => JSON.parse(text) };
}
