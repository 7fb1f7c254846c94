import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { createBackend } from './backend';
import { createHttpGateway } from './ports/httpGateway';
import { createSmtpMailer } from './ports/smtpMailer';
import type { Ports, Settings } from './ports/types';
import { readSettings, region, secrets } from './settings';

const MAX_INSTANCES = 100;
/** The default of 256 MiB cannot hold the place data and 80 concurrent requests with photos. */
const INSTANCE_MEMORY = '1GiB';

function getPorts(): Ports {
  const settings = readSettings();
  const gateway = createHttpGateway({ url: settings.GATEWAY_URL, secret: settings.GATEWAY_SECRET });
  return {
    clock: { now: Date.now },
    smsGateway: gateway,
    paymentGateway: gateway,
    callBridge: gateway,
    mailer: createSmtpMailer({
      host: settings.SMTP_HOST,
      port: settings.SMTP_PORT,
      user: settings.SMTP_USER,
      password: settings.SMTP_PASSWORD,
      requireTls: true,
      from: settings.MAIL_FROM,
      supportAddress: settings.SUPPORT_EMAIL,
    }),
  };
}

function getSettings(): Settings {
  const settings = readSettings();
  return { hashKey: settings.HASH_KEY, maxSignInCodesPerHour: settings.MAX_SIGN_IN_CODES_PER_HOUR };
}

initializeApp();

export const { requestCode, verifyCode, app, support, console, sweep, reconcile } = createBackend({
  getPorts,
  getSettings,
  options: { region, secrets, memory: INSTANCE_MEMORY, maxInstances: MAX_INSTANCES },
  consoleDirectory: path.join(__dirname, 'console'),
});
