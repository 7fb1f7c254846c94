import { useParams } from 'react-router';
import { useCallQuery } from '../../api/queries';
import { useTranslation } from '../../i18n';
import { useFormat } from '../../i18n/useFormat';
import { Page, QueryView } from '../../ui';
import { DisputeCard } from './DisputeCard';
import { PhotosCard, PingsCard, ThreadCard } from './EvidenceCards';
import { OrderActions } from './OrderActions';
import { MoneyCard, ShipmentCard } from './SummaryCards';
import { TimelineCard } from './TimelineCard';

export function OrderCasePage() {
  const { t } = useTranslation();
  const { formatLane } = useFormat();
  const { orderId = '' } = useParams();
  // Each fetch writes the staff log.
  const query = useCallQuery(
    'getOrderCase',
    { order_id: orderId },
    { refetchOnWindowFocus: false },
  );
  return (
    <Page key={orderId} title={query.data ? formatLane(query.data.order.load) : t('order.title')}>
      <QueryView query={query}>
        {(orderCase) => (
          <>
            <ShipmentCard orderCase={orderCase} />
            <div className="columns">
              <div className="stack">
                {orderCase.order.dispute && <DisputeCard dispute={orderCase.order.dispute} />}
                <PhotosCard photos={orderCase.order.photos} />
                <TimelineCard order={orderCase.order} />
                <ThreadCard messages={orderCase.messages} />
              </div>
              <div className="stack">
                <MoneyCard order={orderCase.order} />
                <OrderActions orderCase={orderCase} />
              </div>
            </div>
            <PingsCard orderCase={orderCase} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
