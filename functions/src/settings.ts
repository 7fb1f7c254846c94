import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import * as v from 'valibot';

const MIN_SECRET_LENGTH = 32;

/** Must match the app's region setting and the Firestore database's location. */
export const region = defineString('REGION', { default: 'asia-east2' });

export const secrets = [
  defineSecret('GATEWAY_SECRET'),
  defineSecret('HASH_KEY'),
  defineSecret('SMTP_PASSWORD'),
];

const parameters = [
  defineString('GATEWAY_URL'),
  defineString('SMTP_HOST'),
  defineInt('SMTP_PORT', { default: 587 }),
  defineString('SMTP_USER'),
  defineString('MAIL_FROM'),
  defineString('SUPPORT_EMAIL'),
  defineInt('MAX_SIGN_IN_CODES_PER_HOUR', { default: 2000 }),
];

// The messages never quote a value, since it may be a secret.
const textSchema = v.pipe(v.string(), v.nonEmpty('is not set'));
const keySchema = v.pipe(
  textSchema,
  v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
);
const emailSchema = v.pipe(textSchema, v.email('must be an e-mail address'));
const positiveIntegerSchema = v.pipe(v.number(), v.minValue(1, 'must be a positive integer'));

const settingsSchema = v.object({
  GATEWAY_URL: v.pipe(textSchema, v.startsWith('https://', 'must start with https://')),
  GATEWAY_SECRET: keySchema,
  HASH_KEY: keySchema,
  SMTP_HOST: textSchema,
  SMTP_PORT: positiveIntegerSchema,
  SMTP_USER: textSchema,
  SMTP_PASSWORD: textSchema,
  MAIL_FROM: emailSchema,
  SUPPORT_EMAIL: emailSchema,
  MAX_SIGN_IN_CODES_PER_HOUR: positiveIntegerSchema,
});

/** @throws Error that names each missing or malformed setting. */
export function readSettings() {
  const values = [...secrets, ...parameters].map((setting) => [setting.name, setting.value()]);
  const result = v.safeParse(settingsSchema, Object.fromEntries(values), { abortPipeEarly: true });
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(`Invalid server settings: ${problems.join('; ')}`);
}
