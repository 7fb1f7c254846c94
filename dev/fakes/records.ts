/** What the fakes record. Browser pages import these types, so this module imports nothing. */

export interface InboxEntry {
  id: string;
  /** The fake clock's time. */
  received_at: number;
  /** Real time with sub-millisecond precision, which orders entries under a frozen clock. */
  sequence: number;
}

export interface SmsRecord extends InboxEntry {
  reference: string;
  /** E.164. */
  phone: string;
  text: string;
  /** The sign-in code, or null if the SMS is a notification. */
  code: string | null;
}

export interface MailRecord extends InboxEntry {
  subject: string;
  text: string;
}

export interface CallRecord extends InboxEntry {
  caller_phone: string;
  callee_phone: string;
  proxy_number: string;
}

/**
 * - `pay`: pays at once.
 * - `checkout`: stays pending until it is settled; a collection gets a checkout page.
 * - `decline`: declines.
 * - `silent`: the request fails and the bank has not acted.
 * - `lose_reply`: the bank pays and the request fails.
 */
export const BANK_BEHAVIOURS = ['pay', 'checkout', 'decline', 'silent', 'lose_reply'] as const;
export type BankBehaviour = (typeof BANK_BEHAVIOURS)[number];

export type TransferOutcome = 'paid' | 'declined';

export interface BankTransfer {
  reference: string;
  kind: 'collection' | 'payout';
  /** The payer's user id for a collection; the payee's legal name for a payout. */
  party: string;
  amount_cny: number;
  status: TransferOutcome | 'pending';
  created_at: number;
  expires_at: number | null;
}
