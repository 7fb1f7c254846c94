import type { Firestore } from 'firebase-admin/firestore';
import type { Settings } from '../../functions/src/ports/types';
import { createService } from '../../functions/src/service';
import type { FakePorts } from '../fakes';
import { DEV_SETTINGS } from '../fakes';
import type { Transport } from './transport';

/** Runs the real service in this process. It needs no Auth emulator: a token is its user's id. */
export function createServiceTransport(
  firestore: Firestore,
  ports: FakePorts,
  settings: Settings = DEV_SETTINGS,
) {
  const deletedAuthUserIds: string[] = [];
  const auth = {
    createCustomToken: async (userId: string) => userId,
    deleteUser: async (userId: string) => void deletedAuthUserIds.push(userId),
  };
  const service = createService({ firestore, auth, ports, settings });
  const transport: Transport = {
    firestore,
    callSignIn: (name, input) => service.callSignIn(name, input),
    listSms: async (phone) => ports.smsGateway.listSms(phone),
    openSession: async (userId) => ({
      userId,
      callApp: (name, input) => service.callApp(userId, name, input),
      callSupport: (name, input) => service.callSupport(userId, name, input),
    }),
    grantStaffRole: (phone, name) => service.grantStaffRole(phone, name),
    getServerTime: async () => ports.clock.now(),
  };
  return { transport, service, deletedAuthUserIds };
}
