import type {
  AppCallName,
  CallInput,
  CallName,
  CallResult,
  SignInCallName,
  SupportCallName,
} from '@camelbell/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { SmsRecord } from '../fakes/records';

export type Caller<Names extends CallName> = <Name extends Names>(
  name: Name,
  input: CallInput<Name>,
) => Promise<CallResult<Name>>;

export interface Session {
  userId: string;
  callApp: Caller<AppCallName>;
  callSupport: Caller<SupportCallName>;
}

export interface SignInTransport {
  callSignIn: Caller<SignInCallName>;
  /** Newest first. */
  listSms(phone: string): Promise<SmsRecord[]>;
}

/** How a scenario reaches the real handlers: in this process, or through the emulators. */
export interface Transport extends SignInTransport {
  firestore: Firestore;
  openSession(customToken: string): Promise<Session>;
  grantStaffRole(phone: string, name: string): Promise<unknown>;
  getServerTime(): Promise<number>;
}

export async function readLatestCode(transport: SignInTransport, phone: string): Promise<string> {
  const code = (await transport.listSms(phone)).find((sms) => sms.code)?.code;
  if (!code) throw new Error(`The SMS inbox has no sign-in code for ${phone} (expected E.164)`);
  return code;
}

/** Runs the real code flow and returns the custom token. `phone` is E.164. */
export async function obtainSignInToken(transport: SignInTransport, phone: string) {
  await transport.callSignIn('requestCode', { phone });
  const code = await readLatestCode(transport, phone);
  return (await transport.callSignIn('verifyCode', { phone, code })).token;
}
