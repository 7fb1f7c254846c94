import { createHmac } from 'node:crypto';
import { SECOND_MS } from '@camelbell/domain';
import * as v from 'valibot';
import type { CallBridge, PaymentGateway, SmsGateway } from './types';

/** The client of the operator's gateway. docs/gateway.md states the contract. */

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

export interface HttpGatewayOptions {
  url: string;
  secret: string;
  timeoutMs?: number;
}

const httpsUrlSchema = v.pipe(v.string(), v.url(), v.startsWith('https://'));

const collectionSchema = v.variant('status', [
  v.object({ status: v.literal('paid') }),
  v.object({ status: v.literal('declined') }),
  v.object({ status: v.literal('pending'), checkout_url: v.nullish(httpsUrlSchema, null) }),
]);
const collectionStatusSchema = v.variant('status', [
  collectionSchema,
  v.object({ status: v.literal('not_found') }),
]);
const cardTokenSchema = v.variant('status', [
  v.object({ status: v.literal('accepted'), token: v.pipe(v.string(), v.nonEmpty()) }),
  v.object({ status: v.literal('declined') }),
]);
const payoutSchema = v.object({ status: v.picklist(['paid', 'declined', 'pending']) });
const smsSchema = v.object({ status: v.literal('accepted') });
const proxyNumberSchema = v.object({ proxy_number: v.pipe(v.string(), v.regex(/^\+?\d{5,20}$/)) });

export function createHttpGateway({
  url,
  secret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpGatewayOptions): SmsGateway & PaymentGateway & CallBridge {
  async function postJson<Output>(
    path: string,
    payload: object,
    responseSchema: v.GenericSchema<unknown, Output>,
  ): Promise<Output> {
    const body = JSON.stringify(payload);
    const timestamp = String(Date.now());
    const signature = createHmac('sha256', secret)
      .update(`${timestamp}\n${path}\n${body}`)
      .digest('hex');
    const response = await fetch(url.replace(/\/$/, '') + path, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Camelbell-Timestamp': timestamp,
        'X-Camelbell-Signature': signature,
      },
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const responseText = await response.text();
    if (response.status !== 200) {
      throw new Error(`Gateway POST ${path} returned HTTP ${response.status}`);
    }
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), responseSchema), responseText);
    if (result.success) return result.output;
    // The error is logged, and the body may echo a card number or a sign-in code.
    const field = v.getDotPath(result.issues[0]) ?? '(root)';
    throw new Error(`Gateway POST ${path} returned a malformed body at field=${field}`);
  }

  return {
    async sendSms(sms) {
      await postJson('/sms', sms, smsSchema);
    },
    requestCollection: (request) => postJson('/collections', request, collectionSchema),
    async findCollection(reference) {
      const response = await postJson('/collections/status', { reference }, collectionStatusSchema);
      return response.status === 'not_found' ? null : response;
    },
    tokenizeCard: (request) => postJson('/card-tokens', request, cardTokenSchema),
    requestPayout: (request) => postJson('/payouts', request, payoutSchema),
    bindProxyNumber: (request) => postJson('/proxy-numbers', request, proxyNumberSchema),
  };
}
