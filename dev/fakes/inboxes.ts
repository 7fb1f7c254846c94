import { randomInt, randomUUID } from 'node:crypto';
import { readSignInCode } from '@camelbell/domain';
import type { CallBridge, Clock, Mailer, Sms, SmsGateway } from '../../functions/src/ports/types';
import type { CallRecord, InboxEntry, MailRecord, SmsRecord } from './records';
import type { Store } from './store';

export const INBOX_TABLES = { sms: 'sms', mail: 'mail', calls: 'calls' } as const;

function createInboxEntry(clock: Clock): InboxEntry {
  const sequence = performance.timeOrigin + performance.now();
  return { id: randomUUID(), received_at: clock.now(), sequence };
}

function sortNewestFirst<Entry extends InboxEntry>(entries: Entry[]): Entry[] {
  return entries.sort((first, second) => second.sequence - first.sequence);
}

function findSignInCode({ reference, text }: Sms): string | null {
  const code = readSignInCode(text);
  return reference.startsWith('code_') && code.ok ? code.value : null;
}

export interface SmsInbox extends SmsGateway {
  /** Newest first. `phone` is E.164. */
  listSms(phone?: string): SmsRecord[];
}

export function createSmsInbox(store: Store, clock: Clock): SmsInbox {
  const table = store.openTable<SmsRecord>(INBOX_TABLES.sms);
  return {
    async sendSms(sms) {
      const record = { ...sms, ...createInboxEntry(clock), code: findSignInCode(sms) };
      table.setIfAbsent(`${sms.phone}_${sms.reference}`, record);
    },
    listSms: (phone) => sortNewestFirst(table.list(phone)),
  };
}

export interface MailInbox extends Mailer {
  /** Newest first. */
  listMail(): MailRecord[];
}

export function createMailInbox(store: Store, clock: Clock): MailInbox {
  const table = store.openTable<MailRecord>(INBOX_TABLES.mail);
  return {
    async sendToSupport(mail) {
      const record = { ...mail, ...createInboxEntry(clock) };
      table.set(record.id, record);
    },
    listMail: () => sortNewestFirst(table.list()),
  };
}

export interface CallLog extends CallBridge {
  /** Newest first. */
  listCalls(): CallRecord[];
}

export function createCallLog(store: Store, clock: Clock): CallLog {
  const table = store.openTable<CallRecord>(INBOX_TABLES.calls);
  return {
    async bindProxyNumber({ reference, caller_phone, callee_phone }) {
      const { proxy_number } = table.setIfAbsent(reference, {
        ...createInboxEntry(clock),
        caller_phone,
        callee_phone,
        proxy_number: `+861700000${randomInt(1000, 10_000)}`,
      });
      return { proxy_number };
    },
    listCalls: () => sortNewestFirst(table.list()),
  };
}
