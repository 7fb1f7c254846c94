import { formatYuan } from '@camelbell/domain';
import type { BankBehaviour } from '../../fakes/records';
import { BANK_BEHAVIOURS } from '../../fakes/records';
import { useControlMutation, useControlQuery } from '../control';
import { Panel } from '../Panel';
import { SettleButtons } from '../SettleButtons';

const BEHAVIOUR_LABELS: Record<BankBehaviour, string> = {
  pay: 'Pays at once',
  checkout: 'Shows a checkout page',
  decline: 'Declines',
  silent: 'Stays silent',
  lose_reply: 'Pays, but loses its reply',
};

export function BankPanel() {
  const status = useControlQuery('getStatus', {});
  const transfers = useControlQuery('listTransfers', {}) ?? [];
  const setBehaviour = useControlMutation('setBankBehaviour');

  const behaviourSelect = (
    <select
      aria-label="Bank behaviour"
      value={status?.bank_behaviour ?? 'pay'}
      onChange={(event) => setBehaviour.mutate({ behaviour: event.target.value as BankBehaviour })}
    >
      {BANK_BEHAVIOURS.map((behaviour) => (
        <option key={behaviour} value={behaviour}>
          {BEHAVIOUR_LABELS[behaviour]}
        </option>
      ))}
    </select>
  );

  return (
    <Panel title="Bank" accessory={behaviourSelect} error={setBehaviour.error}>
      {transfers
        .filter((transfer) => transfer.status === 'pending')
        .map(({ reference, kind, amount_cny }) => (
          <div key={reference} className="row">
            <p className="grow">
              <strong>{formatYuan(amount_cny)}</strong> <span className="secondary">{kind}</span>
            </p>
            <SettleButtons reference={reference} />
          </div>
        ))}
    </Panel>
  );
}
