import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { SMTPServerOptions } from 'smtp-server';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import type { SmtpOptions } from './smtpMailer';
import { createSmtpMailer } from './smtpMailer';

const MAIL = { subject: 'New dispute', text: 'Reason: damaged' };
const SUPPORT_ADDRESS = 'support@example.com';
const FORGED_HEADER = 'Bcc: other@example.com';

interface ReceivedMail {
  recipients: string[];
  headerLines: string[];
  body: string;
}

async function startSmtpServer(
  mailerOptions: Partial<SmtpOptions> = {},
  serverOptions: SMTPServerOptions = {},
) {
  const inbox: ReceivedMail[] = [];
  const logins: string[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, callback) {
      logins.push(`${username}:${password}`);
      callback(null, { user: username });
    },
    async onData(stream, { envelope }, callback) {
      const [header = '', ...bodyParts] = (await text(stream)).split('\r\n\r\n');
      inbox.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        headerLines: header.split('\r\n'),
        body: bodyParts.join('\r\n\r\n'),
      });
      callback();
    },
    ...serverOptions,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => server.close());

  const mailer = createSmtpMailer({
    host: '127.0.0.1',
    port: (listener.address() as AddressInfo).port,
    user: 'camelbell',
    password: 'smtp-password',
    requireTls: false,
    from: 'camelbell@example.com',
    supportAddress: SUPPORT_ADDRESS,
    ...mailerOptions,
  });
  return { mailer, inbox, logins };
}

test('logs in and sends plain text to the support address', async () => {
  const { mailer, inbox, logins } = await startSmtpServer();

  await mailer.sendToSupport(MAIL);

  expect(logins).toEqual(['camelbell:smtp-password']);
  expect(inbox).toEqual([
    {
      recipients: [SUPPORT_ADDRESS],
      headerLines: expect.arrayContaining([
        'From: camelbell@example.com',
        'Subject: New dispute',
        'Content-Type: text/plain; charset=utf-8',
      ]),
      body: 'Reason: damaged\r\n',
    },
  ]);
});

test('Chinese text arrives intact', async () => {
  const { mailer, inbox } = await startSmtpServer();

  await mailer.sendToSupport({ ...MAIL, text: '货物有破损' });

  expect(Buffer.from(inbox[0]?.body ?? '', 'base64').toString()).toBe('货物有破损');
});

test.for([
  { ...MAIL, subject: `New dispute\r\n${FORGED_HEADER}` },
  { ...MAIL, subject: `New dispute\n${FORGED_HEADER}` },
  { ...MAIL, text: `${FORGED_HEADER}\r\n\r\ndamaged` },
  { ...MAIL, text: `damaged\r\n.\r\nRCPT TO:<other@example.com>\r\nDATA\r\n${FORGED_HEADER}` },
])('adds no header, recipient or second message for %j', async (mail) => {
  const { mailer, inbox } = await startSmtpServer();

  await mailer.sendToSupport(mail);

  expect(inbox).toEqual([
    {
      recipients: [SUPPORT_ADDRESS],
      headerLines: expect.not.arrayContaining([FORGED_HEADER]),
      body: `${mail.text}\r\n`,
    },
  ]);
});

test('sends no password to a server without STARTTLS when TLS is required', async () => {
  const { mailer, logins } = await startSmtpServer({ requireTls: true });

  await expect(mailer.sendToSupport(MAIL)).rejects.toThrow('STARTTLS');
  expect(logins).toEqual([]);
});

test('rejects when the server refuses the recipient, so that the outbox retries', async () => {
  const { mailer } = await startSmtpServer(
    {},
    { onRcptTo: (_address, _session, callback) => callback(new Error('Mailbox full')) },
  );

  await expect(mailer.sendToSupport(MAIL)).rejects.toThrow('Mailbox full');
});
