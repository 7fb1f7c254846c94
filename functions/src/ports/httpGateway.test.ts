import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createHttpGateway } from './httpGateway';

const SECRET = '0123456789abcdef0123456789abcdef';
const COLLECTION = {
  reference: 'collection_1',
  payer_id: 'u1',
  amount_cny: 2130,
  expires_at: 1_800_000_000_000,
};
const PAYOUT = {
  reference: 'payout_1',
  card_token: 'card_1',
  payee_name: '王建国',
  amount_cny: 500,
};
const CARD = { card_number: '6299990000000000001', holder_name: '王建国' };
const SMS = { reference: 'sms_1', phone: '+8618000000001', text: '【驼铃】已成交' };
const CALL = {
  reference: 'call_1',
  caller_phone: '+8618000000001',
  callee_phone: '+8618000000002',
};
const CHECKOUT = { status: 'pending', checkout_url: 'https://bank.invalid/checkout/1' };

type Gateway = ReturnType<typeof createHttpGateway>;
type Responder = (response: http.ServerResponse) => void;

function createJsonResponder(body: unknown, status = 200): Responder {
  return (response) => response.writeHead(status).end(JSON.stringify(body));
}

async function startGateway(sendResponse: Responder, { basePath = '', timeoutMs = 10_000 } = {}) {
  const requests: {
    method?: string;
    url?: string;
    headers: http.IncomingHttpHeaders;
    body: string;
  }[] = [];
  const server = http.createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}${basePath}`;
  return { gateway: createHttpGateway({ url, secret: SECRET, timeoutMs }), requests };
}

describe('the signature', () => {
  test('covers the timestamp, the path below the base URL and the exact body', async () => {
    const { gateway, requests } = await startGateway(createJsonResponder({ status: 'paid' }), {
      basePath: '/camelbell/',
    });

    await gateway.requestPayout(PAYOUT);

    const [request] = requests;
    const signedText = `${request?.headers['x-camelbell-timestamp']}\n/payouts\n${request?.body}`;
    expect(request).toMatchObject({
      url: '/camelbell/payouts',
      headers: {
        'x-camelbell-signature': createHmac('sha256', SECRET).update(signedText).digest('hex'),
      },
    });
  });

  test('matches the example in docs/gateway.md', async () => {
    const { gateway, requests } = await startGateway(createJsonResponder({ status: 'not_found' }));
    vi.setSystemTime(1_800_000_000_000);
    onTestFinished(() => void vi.useRealTimers());

    await gateway.findCollection('collection_1');

    expect(requests[0]?.headers).toMatchObject({
      'x-camelbell-timestamp': '1800000000000',
      'x-camelbell-signature': '30d8aadf1ef5513067b77174b903b70effc067ccfcea189eb4e7c272aec00b1a',
    });
  });
});

const ENDPOINTS = {
  '/collections': {
    payload: COLLECTION,
    sendRequest: (gateway: Gateway) => gateway.requestCollection(COLLECTION),
  },
  '/collections/status': {
    payload: { reference: 'collection_1' },
    sendRequest: (gateway: Gateway) => gateway.findCollection('collection_1'),
  },
  '/card-tokens': { payload: CARD, sendRequest: (gateway: Gateway) => gateway.tokenizeCard(CARD) },
  '/payouts': { payload: PAYOUT, sendRequest: (gateway: Gateway) => gateway.requestPayout(PAYOUT) },
  '/sms': { payload: SMS, sendRequest: (gateway: Gateway) => gateway.sendSms(SMS) },
  '/proxy-numbers': {
    payload: CALL,
    sendRequest: (gateway: Gateway) => gateway.bindProxyNumber(CALL),
  },
};
type Path = keyof typeof ENDPOINTS;

test.for<[Path, answer: object, expected: unknown]>([
  ['/collections', { status: 'paid', bank_id: 7 }, { status: 'paid' }],
  ['/collections', { status: 'declined' }, { status: 'declined' }],
  ['/collections', CHECKOUT, CHECKOUT],
  ['/collections', { status: 'pending' }, { status: 'pending', checkout_url: null }],
  ['/collections/status', { status: 'paid' }, { status: 'paid' }],
  ['/collections/status', { status: 'declined' }, { status: 'declined' }],
  ['/collections/status', CHECKOUT, CHECKOUT],
  ['/collections/status', { status: 'not_found' }, null],
  ['/card-tokens', { status: 'accepted', token: 't1' }, { status: 'accepted', token: 't1' }],
  ['/card-tokens', { status: 'declined' }, { status: 'declined' }],
  ['/payouts', { status: 'paid' }, { status: 'paid' }],
  ['/payouts', { status: 'declined' }, { status: 'declined' }],
  ['/payouts', { status: 'pending' }, { status: 'pending' }],
  ['/sms', { status: 'accepted' }, undefined],
  ['/proxy-numbers', { proxy_number: '+8617000001234' }, { proxy_number: '+8617000001234' }],
])('%s posts its payload and reads the answer %j', async ([path, answer, expected]) => {
  const { gateway, requests } = await startGateway(createJsonResponder(answer));

  expect(await ENDPOINTS[path].sendRequest(gateway)).toEqual(expected);
  expect(requests).toMatchObject([
    { method: 'POST', url: path, body: JSON.stringify(ENDPOINTS[path].payload) },
  ]);
});

describe('the outcome is unknown', () => {
  test.for([202, 400, 404, 500, 503])('after HTTP %d, whatever the body says', async (status) => {
    const { gateway, requests } = await startGateway(
      createJsonResponder({ status: 'declined' }, status),
    );

    await expect(gateway.requestPayout(PAYOUT)).rejects.toThrow(
      `POST /payouts returned HTTP ${status}`,
    );
    expect(requests).toHaveLength(1);
  });

  test('after a redirect, which is not followed', async () => {
    const { gateway, requests } = await startGateway((response) =>
      response.writeHead(307, { Location: '/elsewhere' }).end(),
    );

    await expect(gateway.tokenizeCard(CARD)).rejects.toThrow('fetch failed');
    expect(requests).toMatchObject([{ url: '/card-tokens' }]);
  });

  test.for<[string, Responder]>([
    ['the headers', () => {}],
    ['the end of the body', (response) => response.write('{"status":"paid"')],
  ])('after a timeout before %s', async ([, sendResponse]) => {
    const { gateway } = await startGateway(sendResponse, { timeoutMs: 300 });

    await expect(gateway.requestCollection(COLLECTION)).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });

  test('after a dropped connection', async () => {
    const { gateway } = await startGateway((response) => response.destroy());

    await expect(gateway.requestPayout(PAYOUT)).rejects.toThrow('fetch failed');
  });

  test.for<[Path, string]>([
    ['/payouts', ''],
    ['/payouts', '<html>Bad gateway</html>'],
    ['/payouts', 'null'],
    ['/payouts', '{"status":"PAID"}'],
    ['/payouts', '{"status":"not_found"}'],
    ['/collections', '{"status":"not_found"}'],
    ['/collections', '{"status":"pending","checkout_url":"javascript:void(0)"}'],
    ['/collections', '{"status":"pending","checkout_url":"http://bank.invalid/"}'],
    ['/card-tokens', '{"status":"accepted","token":""}'],
    ['/sms', '{}'],
    ['/proxy-numbers', '{"proxy_number":"*#06#"}'],
  ])('after %s answers with the malformed body %j', async ([path, body]) => {
    const { gateway } = await startGateway((response) => response.end(body));

    await expect(ENDPOINTS[path].sendRequest(gateway)).rejects.toThrow(
      `POST ${path} returned a malformed body`,
    );
  });
});

test('the error for a malformed body, which gets logged, does not quote an echoed card number', async () => {
  const { gateway } = await startGateway(createJsonResponder({ status: 'accepted', ...CARD }));

  const error = await gateway.tokenizeCard(CARD).catch((reason: unknown) => reason);

  expect(error).toBeInstanceOf(Error);
  expect(inspect(error, { depth: null })).not.toContain(CARD.card_number);
});
