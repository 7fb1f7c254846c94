/** The server's interfaces to the outside. An entry point passes an implementation of each. */

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface Sms {
  /** The gateway sends one SMS per reference, however often it is asked. */
  reference: string;
  phone: string;
  text: string;
}

export interface SmsGateway {
  sendSms(sms: Sms): Promise<void>;
}

export interface CollectionRequest {
  reference: string;
  payer_id: string;
  amount_cny: number;
  /** From this time the gateway declines the collection, unless it is already paid. */
  expires_at: number;
}

export type CollectionResponse =
  { status: 'paid' } | { status: 'declined' } | { status: 'pending'; checkout_url: string | null };

export interface CardTokenRequest {
  card_number: string;
  holder_name: string;
}

export type CardTokenResponse = { status: 'accepted'; token: string } | { status: 'declined' };

export interface PayoutRequest {
  reference: string;
  card_token: string;
  payee_name: string;
  amount_cny: number;
}

export interface PayoutResponse {
  status: 'paid' | 'declined' | 'pending';
}

/**
 * Both transfers are idempotent: the first request under a reference starts it, and a repeat
 * returns its current status. `paid` and `declined` are final. A rejected promise means that the
 * outcome is unknown.
 */
export interface PaymentGateway {
  requestCollection(request: CollectionRequest): Promise<CollectionResponse>;
  /** Starts nothing. Resolves to null if the gateway has no collection under `reference`. */
  findCollection(reference: string): Promise<CollectionResponse | null>;
  tokenizeCard(request: CardTokenRequest): Promise<CardTokenResponse>;
  requestPayout(request: PayoutRequest): Promise<PayoutResponse>;
}

export interface ProxyNumberRequest {
  reference: string;
  caller_phone: string;
  callee_phone: string;
}

export interface CallBridge {
  /** Returns a number that connects `caller_phone` to `callee_phone` and hides both. */
  bindProxyNumber(request: ProxyNumberRequest): Promise<{ proxy_number: string }>;
}

export interface Mail {
  subject: string;
  text: string;
}

export interface Mailer {
  /** Sends plain text to the support address in the settings. */
  sendToSupport(mail: Mail): Promise<void>;
}

export interface Ports {
  clock: Clock;
  smsGateway: SmsGateway;
  paymentGateway: PaymentGateway;
  callBridge: CallBridge;
  mailer: Mailer;
}

export interface Settings {
  /** HMAC key for ID numbers, phone numbers, sign-in codes and request inputs. Never rotated. */
  hashKey: string;
  /** Overall cap, which bounds the SMS bill during an attack. */
  maxSignInCodesPerHour: number;
}
