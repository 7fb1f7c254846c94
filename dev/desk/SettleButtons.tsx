import { useControlMutation } from './control';
import { ErrorMessage } from './Panel';

export function SettleButtons({ reference }: { reference: string }) {
  const settle = useControlMutation('settleTransfer');
  return (
    <>
      <button className="primary" onClick={() => settle.mutate({ reference, outcome: 'paid' })}>
        Pay
      </button>
      <button className="danger" onClick={() => settle.mutate({ reference, outcome: 'declined' })}>
        Decline
      </button>
      <ErrorMessage error={settle.error} />
    </>
  );
}
