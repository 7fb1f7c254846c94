import { randomInt, randomUUID } from 'node:crypto';
import type { Language, RateWindow } from '@camelbell/domain';
import {
  DAY_MS,
  defineCollection,
  HOUR_MS,
  MAX_SIGN_IN_CODES_PER_DAY,
  MINUTE_MS,
  RefusalError,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MAX_ATTEMPTS,
  SIGN_IN_CODE_RESEND_DELAY_MS,
  SIGN_IN_CODE_TTL_MS,
} from '@camelbell/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from '../platform/context';
import { callGateway } from '../platform/gatewayCall';
import { defineHandler } from '../platform/handler';
import { computeKeyedHash } from '../platform/hash';
import type { RateLimit } from '../platform/rateLimit';
import { consumeRateLimit } from '../platform/rateLimit';
import { findOrCreateUser, phoneOwners } from './registries';

/** Stored under the phone number's keyed hash. */
interface SignInCode {
  /** Null until the gateway has accepted the SMS, so a code that was not sent cannot be guessed. */
  code_hash: string | null;
  used: boolean;
  attempts_left: number;
  sent_at: number;
  daily_window: RateWindow;
  ttl_at: Timestamp;
}

const signInCodes = defineCollection<SignInCode>('signInCodes');
/** Codes sent or being sent to anyone, stored under the hour's index since the epoch. */
const hourlyCodeCounts = defineCollection<{ count: number; ttl_at?: Timestamp }>(
  'hourlyCodeCounts',
);

const DAILY_RATE_LIMIT: RateLimit = {
  name: 'sign_in_codes_per_day',
  limit: MAX_SIGN_IN_CODES_PER_DAY,
  windowMs: DAY_MS,
};

function getCodeRef({ db, settings }: ServerContext, phone: string) {
  return db.doc(signInCodes, computeKeyedHash(settings, 'phone', phone));
}

function getHourlyCountRef({ db }: ServerContext, now: number) {
  return db.doc(hourlyCodeCounts, String(Math.floor(now / HOUR_MS)));
}

function hashCode({ settings }: ServerContext, phone: string, code: string): string {
  return computeKeyedHash(settings, 'sign_in_code', `${phone}:${code}`);
}

function composeCodeSms(code: string, language: Language): string {
  const minutes = SIGN_IN_CODE_TTL_MS / MINUTE_MS;
  return language === 'zh'
    ? `【驼铃】验证码 ${code}，${minutes} 分钟内有效。请勿告诉任何人。`
    : `[Camelbell] Your code is ${code}. It expires in ${minutes} minutes. Tell it to no one.`;
}

/** Counts one request against the limits and voids the previous code, which it returns. */
function reserveCode(context: ServerContext, phone: string, now: number) {
  return context.db.transact(async (tx) => {
    const ref = getCodeRef(context, phone);
    const previous = await tx.get(ref);
    if (previous && !previous.used && now < previous.sent_at + SIGN_IN_CODE_RESEND_DELAY_MS) {
      const remainingMs = previous.sent_at + SIGN_IN_CODE_RESEND_DELAY_MS - now;
      const retry_after_s = Math.ceil(remainingMs / SECOND_MS);
      throw new RefusalError({ code: 'code_resend_too_soon', retry_after_s });
    }
    tx.set(ref, {
      code_hash: null,
      used: false,
      attempts_left: SIGN_IN_CODE_MAX_ATTEMPTS,
      sent_at: now,
      daily_window: consumeRateLimit(DAILY_RATE_LIMIT, previous?.daily_window ?? null, now),
      ttl_at: Timestamp.fromMillis(now + DAY_MS),
    });
    // Incremented here and read afterwards, so that no request holds a lock that all others need.
    tx.increment(getHourlyCountRef(context, now), 'count', 1);
    return previous;
  });
}

async function assertWithinHourlyLimit(context: ServerContext, now: number): Promise<void> {
  const ref = getHourlyCountRef(context, now);
  const { count, ttl_at } = await context.db.getRequired(ref);
  // The hour's first increment creates the counter without a TTL.
  if (!ttl_at) await ref.update({ ttl_at: Timestamp.fromMillis(now + DAY_MS) });
  if (count > context.settings.maxSignInCodesPerHour) {
    throw new RefusalError({ code: 'sign_in_busy' });
  }
}

export const requestCode = defineHandler('requestCode', async ({ phone, language }, context) => {
  const { ports, now } = context;
  const ref = getCodeRef(context, phone);
  const previous = await reserveCode(context, phone, now);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

  try {
    await assertWithinHourlyLimit(context, now);
    const sms = { reference: `code_${randomUUID()}`, phone, text: composeCodeSms(code, language) };
    await callGateway(() => ports.smsGateway.sendSms(sms));
  } catch (error) {
    // A code that was not sent starts no resend delay and counts toward no limit.
    await (previous ? ref.set(previous) : ref.delete());
    await getHourlyCountRef(context, now).update({ count: FieldValue.increment(-1) });
    throw error;
  }

  await ref.update({ code_hash: hashCode(context, phone, code) });
  return { resend_after_s: SIGN_IN_CODE_RESEND_DELAY_MS / SECOND_MS };
});

export const verifyCode = defineHandler('verifyCode', async ({ phone, code }, context) => {
  const { db, auth, now } = context;
  const userId = await db.transact(async (tx) => {
    const ref = getCodeRef(context, phone);
    const [stored] = await tx.getAll([ref, tx.doc(phoneOwners, phone)]);
    const isUsable =
      stored?.code_hash &&
      !stored.used &&
      stored.attempts_left > 0 &&
      now < stored.sent_at + SIGN_IN_CODE_TTL_MS;
    if (!isUsable) throw new RefusalError({ code: 'code_expired' });

    if (stored.code_hash !== hashCode(context, phone, code)) {
      const attempts_left = stored.attempts_left - 1;
      tx.set(ref, { ...stored, attempts_left });
      // Returned, not thrown, so that the failed attempt is counted.
      return new RefusalError({ code: 'code_wrong', attempts_left });
    }
    tx.set(ref, { ...stored, used: true });
    return findOrCreateUser(tx, phone, now);
  });
  return { token: await auth.createCustomToken(userId) };
});
