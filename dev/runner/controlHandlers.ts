import type { StackPorts } from '../control/addresses';
import type {
  ControlCallName,
  ControlEvent,
  ControlInput,
  ControlResult,
  DeviceState,
} from '../control/contract';
import type { Store } from '../fakes/store';
import { openSampleAccountTable } from '../sample/accountTable';
import { createHttpSignInTransport } from '../scenario/httpTransport';
import { obtainSignInToken } from '../scenario/transport';
import type { Dataset } from './dataset';

export type ControlHandlers = {
  [Name in ControlCallName]: (
    input: ControlInput<Name>,
  ) => ControlResult<Name> | Promise<ControlResult<Name>>;
};

export function openDeviceTable(store: Store) {
  return store.openTable<{ device: string; state: DeviceState }>('devices');
}

export function createControlHandlers(
  ports: StackPorts,
  dataset: Dataset,
  broadcastEvent: (event: ControlEvent) => void,
): ControlHandlers {
  const { smsGateway, mailer, callBridge, paymentGateway } = dataset.fakes;
  const devices = openDeviceTable(dataset.store);

  function broadcastStatus() {
    const status = dataset.getStatus();
    broadcastEvent({ type: 'status', status });
    return status;
  }

  return {
    getStatus: dataset.getStatus,
    advanceClock: ({ duration_ms }) => dataset.advanceClock(duration_ms).then(dataset.getStatus),
    runSweep: dataset.runSweep,
    resetData: () => dataset.resetData().then(broadcastStatus),
    grantStaffRole: ({ phone, name }) => dataset.grantStaffRole(phone, name),
    listSampleAccounts: () => openSampleAccountTable(dataset.store).list(),
    signIn: async ({ phone }) => ({
      token: await obtainSignInToken(createHttpSignInTransport(ports), phone),
    }),

    listSms: ({ phone }) => smsGateway.listSms(phone),
    listMail: mailer.listMail,
    listCalls: callBridge.listCalls,

    setBankBehaviour({ behaviour, parties }) {
      paymentGateway.setBehaviour(behaviour, parties);
      broadcastStatus();
      return null;
    },
    listTransfers: ({ parties }) => paymentGateway.listTransfers(parties),
    settleTransfer: ({ reference, outcome }) => paymentGateway.settleTransfer(reference, outcome),

    getDeviceState: ({ device }) => devices.get(device)?.state ?? {},
    updateDeviceState({ device, patch }) {
      const state = { ...devices.get(device)?.state, ...patch };
      devices.set(device, { device, state });
      broadcastEvent({ type: 'device_state', device, state });
      return state;
    },
  };
}
