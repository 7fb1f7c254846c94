import { SECOND_MS } from '@camelbell/domain';
import type { Mailer } from './types';

const IMPLICIT_TLS_PORT = 465;
const TIMEOUT_MS = 20 * SECOND_MS;

export interface SmtpOptions {
  host: string;
  port: number;
  user: string;
  password: string;
  /** Refuse to send if the server does not offer STARTTLS. */
  requireTls: boolean;
  from: string;
  supportAddress: string;
}

export function createSmtpMailer(options: SmtpOptions): Mailer {
  return {
    async sendToSupport({ subject, text }) {
      // Only the sweep sends mail, so no call's cold start pays for this import.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        host: options.host,
        port: options.port,
        secure: options.port === IMPLICIT_TLS_PORT,
        requireTLS: options.requireTls,
        auth: { user: options.user, pass: options.password },
        connectionTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({ from: options.from, to: options.supportAddress, subject, text });
    },
  };
}
