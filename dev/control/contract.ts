import type { Coordinates, Role } from '@camelbell/domain';
import type {
  BankBehaviour,
  BankTransfer,
  CallRecord,
  MailRecord,
  SmsRecord,
  TransferOutcome,
} from '../fakes/records';

/** Where a phone starts: Foshan, among the sample loads and trucks. */
export const INITIAL_DEVICE_POSITION: Coordinates = { lat: 23.0268, lng: 113.1315 };

export interface StackStatus {
  /** Changes at each reset. A phone that stored another value must clear its storage. */
  dataset_id: string;
  /** The server's time is `Date.now() + clock_offset_ms`. */
  clock_offset_ms: number;
  bank_behaviour: BankBehaviour;
}

export interface SampleAccount {
  phone: string;
  name: string;
  role: Role | 'staff';
  description: string;
  /** Set for an account under review: the reviewer must type it. */
  id_number?: string;
}

/** Retained JSON state of one phone. Each fake device adapter owns and parses its own keys. */
export type DeviceState = Record<string, unknown>;

type NoInput = Record<string, never>;

/** The runner's HTTP API: `POST /control/<name>` with a JSON body. */
export interface ControlCalls {
  getStatus(input: NoInput): StackStatus;
  /** Resolves after the sweep has run at the new time. */
  advanceClock(input: { duration_ms: number }): StackStatus;
  runSweep(input: NoInput): null;
  resetData(input: NoInput): StackStatus;
  grantStaffRole(input: { phone: string; name: string }): null;
  listSampleAccounts(input: NoInput): SampleAccount[];
  /** Runs `requestCode` and `verifyCode` with the code from the SMS inbox. */
  signIn(input: { phone: string }): { token: string };

  /** The lists are newest first. `phone` is E.164. */
  listSms(input: { phone?: string }): SmsRecord[];
  listMail(input: NoInput): MailRecord[];
  listCalls(input: NoInput): CallRecord[];

  /** `parties` are payers' user ids and payees' legal names. Without them it sets the default. */
  setBankBehaviour(input: { behaviour: BankBehaviour; parties?: string[] }): null;
  listTransfers(input: { parties?: string[] }): BankTransfer[];
  settleTransfer(input: { reference: string; outcome: TransferOutcome }): BankTransfer;

  getDeviceState(input: { device: string }): DeviceState;
  /** Merges the top-level keys of `patch` and broadcasts the result. */
  updateDeviceState(input: { device: string; patch: DeviceState }): DeviceState;
}

export type ControlCallName = keyof ControlCalls;
export type ControlInput<Name extends ControlCallName> = Parameters<ControlCalls[Name]>[0];
export type ControlResult<Name extends ControlCallName> = ReturnType<ControlCalls[Name]>;

/** Messages on the runner's WebSocket. `status` and `device_state` are also sent on connection. */
export type ControlEvent =
  | { type: 'status'; status: StackStatus }
  | { type: 'device_state'; device: string; state: DeviceState }
  | { type: 'sms'; sms: SmsRecord }
  | { type: 'records_changed' };
