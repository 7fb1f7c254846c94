import { formatYuan } from '@camelbell/domain';
import { useControlQuery } from './control';
import { renderPage } from './renderPage';
import { SettleButtons } from './SettleButtons';
import './checkout.css';

const STATUS_MESSAGES = {
  pending: 'Camelbell asks for this amount. No real money moves.',
  paid: 'Paid. Return to Camelbell.',
  declined: 'Declined. Return to Camelbell.',
};

/** The fake bank's checkout page. */
function Checkout({ reference }: { reference: string }) {
  const transfers = useControlQuery('listTransfers', {});
  if (!transfers) return null;

  const transfer = transfers.find((candidate) => candidate.reference === reference);
  return (
    <main className="panel checkout">
      <h1>Sample bank</h1>
      {transfer && <p className="amount">{formatYuan(transfer.amount_cny)}</p>}
      <p role="status">
        {transfer ? STATUS_MESSAGES[transfer.status] : 'The bank has no such payment.'}
      </p>
      {transfer?.status === 'pending' && <SettleButtons reference={reference} />}
    </main>
  );
}

renderPage(<Checkout reference={new URLSearchParams(location.search).get('reference') ?? ''} />);
