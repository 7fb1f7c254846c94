import { usePagedQuery } from '../../api/queries';
import { useTranslation } from '../../i18n';
import { Page, PagedList, Timestamp } from '../../ui';
import { DisputeOpening } from './DisputeCard';
import { OrderTable } from './OrderTable';

export function DisputesPage() {
  const { t } = useTranslation();
  const query = usePagedQuery('listDisputedOrders', {});
  return (
    <Page title={t('disputes.title')}>
      <PagedList query={query} emptyText={t('disputes.empty')}>
        {(orders) => (
          <OrderTable
            label={t('disputes.title')}
            orders={orders}
            detailHeader={t('common.reason')}
            renderDetail={({ dispute }) => dispute && <DisputeOpening dispute={dispute} />}
          />
        )}
      </PagedList>
    </Page>
  );
}

export function OverduePage() {
  const { t } = useTranslation();
  const query = usePagedQuery('listOverdueOrders', {});
  return (
    <Page title={t('overdue.title')}>
      <p className="meta">{t('overdue.intro')}</p>
      <PagedList query={query} emptyText={t('overdue.empty')}>
        {(orders) => (
          <OrderTable
            label={t('overdue.title')}
            orders={orders}
            detailHeader={t('overdue.since')}
            renderDetail={({ overdue_at }) =>
              overdue_at !== null && <Timestamp epochMs={overdue_at} />
            }
          />
        )}
      </PagedList>
    </Page>
  );
}
