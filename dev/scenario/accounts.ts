import { randomUUID } from 'node:crypto';
import type { AppCallName, Role, SupportCallName, Truck, VerifyStatus } from '@camelbell/domain';
import { generateIdNumber, generateLegalName, generatePhone, generatePlate } from './identifiers';
import { SAMPLE_PHOTO } from './samplePhoto';
import type { Caller, Transport } from './transport';
import { obtainSignInToken } from './transport';

export interface Account {
  id: string;
  /** E.164. */
  phone: string;
  /** The custom token from `verifyCode`. */
  token: string;
  call: Caller<AppCallName>;
}

export interface StaffAccount extends Omit<Account, 'call'> {
  call: Caller<SupportCallName>;
}

export interface UserAccount extends Account {
  legal_name: string;
  id_number: string;
  /** The id of the identity review, unless the account is `unverified`. */
  review_id: string;
}

export interface DriverAccount extends UserAccount {
  truck: Truck;
}

export interface UserOptions {
  phone?: string;
  legal_name?: string;
  id_number?: string;
  /** Defaults to `verified`. */
  verify_status?: VerifyStatus;
}

export interface DriverOptions extends UserOptions {
  truck?: Partial<Truck>;
}

export function createAccountBuilders(transport: Transport, staffPhone?: string) {
  let staffPromise: Promise<StaffAccount> | undefined;

  /** Signs in through the code flow. A new number gets an account with no role. */
  async function signIn(phone = generatePhone()): Promise<Account> {
    const token = await obtainSignInToken(transport, phone);
    const session = await transport.openSession(token);
    return { id: session.userId, phone, token, call: session.callApp };
  }

  async function createStaff(phone = generatePhone(), name = '客服小林'): Promise<StaffAccount> {
    await transport.grantStaffRole(phone, name);
    const token = await obtainSignInToken(transport, phone);
    const session = await transport.openSession(token);
    return { id: session.userId, phone, token, call: session.callSupport };
  }

  /** Returns the staff account that reviews this scenario's users. */
  function getStaff(): Promise<StaffAccount> {
    staffPromise ??= createStaff(staffPhone);
    return staffPromise;
  }

  async function createUser(role: Role, options: UserOptions, truck: Truck | null) {
    const {
      legal_name = generateLegalName(role === 'shipper' ? '陈' : '王'),
      id_number = generateIdNumber(),
      verify_status = 'verified',
    } = options;
    const review_id = randomUUID();
    const user: UserAccount = {
      ...(await signIn(options.phone)),
      legal_name,
      id_number,
      review_id,
    };
    await user.call('chooseRole', { role });
    if (verify_status === 'unverified') return user;

    const identity = { legal_name, id_number, photo: SAMPLE_PHOTO, truck };
    await user.call('submitVerification', { request_id: review_id, ...identity });
    if (verify_status === 'pending') return user;

    const staff = await getStaff();
    if (verify_status === 'verified') await staff.call('approveReview', { review_id, id_number });
    else await staff.call('rejectReview', { review_id, reason: '证件照片模糊，请重新拍摄' });
    return user;
  }

  function createShipper(options: UserOptions = {}): Promise<UserAccount> {
    return createUser('shipper', options, null);
  }

  /** The default truck fits the default load. */
  async function createDriver(options: DriverOptions = {}): Promise<DriverAccount> {
    const truck: Truck = {
      plate: generatePlate(),
      truck_type: 'box',
      length_m: 9.6,
      capacity_t: 18,
      ...options.truck,
    };
    return { ...(await createUser('driver', options, truck)), truck };
  }

  return { signIn, createStaff, getStaff, createShipper, createDriver };
}

export type AccountBuilders = ReturnType<typeof createAccountBuilders>;
