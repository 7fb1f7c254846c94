import { collections, createEmptyWallet, RefusalError } from '@camelbell/domain';
import { defineHandler, defineTransaction } from '../platform/handler';
import { driverActivities, shipperActivities } from './activity';
import { deleteAccount } from './deletion';
import { submitVehicleChange, submitVerification } from './reviews';
import { requestCode, verifyCode } from './signIn';

const chooseRole = defineTransaction('chooseRole', {
  listRefs: () => [],
  async run({ role }, { tx, user }) {
    if (user.role === role) return null;
    if (user.role !== null) throw new RefusalError({ code: 'role_already_chosen' });

    const { id } = user;
    tx.set(tx.doc(collections.users, id), { ...user, role });
    tx.create(tx.doc(collections.wallets, id), createEmptyWallet(id));
    tx.create(tx.doc(collections.profiles, id), {
      id,
      role,
      surname: '',
      rating_sum: 0,
      rating_count: 0,
      trip_count: 0,
      cancellation_count: 0,
    });
    if (role === 'shipper') {
      const activity = { open_load_count: 0, familiar_driver_ids: [], plate_lookups: null };
      tx.create(tx.doc(shipperActivities, id), activity);
    } else {
      tx.create(tx.doc(driverActivities, id), { negotiations: [], trips: [] });
    }
    return null;
  },
});

export const accountHandlers = [
  requestCode,
  verifyCode,
  chooseRole,
  submitVerification,
  submitVehicleChange,
  deleteAccount,
  defineHandler('syncClock', () => null),
];
