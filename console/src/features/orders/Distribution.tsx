import type { Order, OrderParty } from '@camelbell/domain';
import { formatYuan, getOrderDistribution } from '@camelbell/domain';
import { useTranslation } from '../../i18n';
import { Fact, Facts } from '../../ui';

const PARTIES: OrderParty[] = ['shipper', 'driver', 'insurer', 'escrow'];

/** How much of the shipper's payment each party holds. */
export function Distribution({ order, caption }: { order: Order; caption: string }) {
  const { t } = useTranslation();
  const distribution = getOrderDistribution(order);
  return (
    <figure className="money-card">
      <figcaption>{caption}</figcaption>
      <Facts>
        {PARTIES.map((party) => (
          <Fact key={party} label={t(`order.party.${party}`)}>
            {formatYuan(distribution[party])}
          </Fact>
        ))}
      </Facts>
    </figure>
  );
}
