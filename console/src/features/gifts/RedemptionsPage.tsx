import type { RedemptionCase } from '@camelbell/domain';
import { formatInteger } from '@camelbell/domain';
import { Link } from 'react-router';
import { useApi } from '../../api/client';
import { usePagedQuery } from '../../api/queries';
import { ReasonForm } from '../../form';
import { useLanguage, useTranslation } from '../../i18n';
import { Badge, Card, Fact, Facts, Notice, Page, PagedList, Table, Timestamp } from '../../ui';
import { UserLink } from '../users/UserLink';

function PointSources({ sources }: { sources: RedemptionCase['point_sources'] }) {
  const { t } = useTranslation();
  if (sources.length === 0) return <p className="meta">{t('redemptions.noSources')}</p>;
  return (
    <>
      <Table
        label={t('redemptions.sources')}
        headers={[t('redemptions.sources'), t('redemptions.orderCount'), t('users.points')]}
      >
        {sources.map(({ driver_id, driver_name, order_count, points }) => (
          <tr key={driver_id}>
            <td>
              <Link to={`/users/${driver_id}`}>{driver_name ?? t('formats.party.deleted')}</Link>
            </td>
            <td>{order_count}</td>
            <td>{formatInteger(points)}</td>
          </tr>
        ))}
      </Table>
      {sources.length === 1 && <Notice tone="warning">{t('redemptions.singleSource')}</Notice>}
    </>
  );
}

function RedemptionCard({ redemption, user, point_sources }: RedemptionCase) {
  const { t } = useTranslation();
  const api = useApi();
  const giftName = useLanguage() === 'zh' ? redemption.gift_name : redemption.gift_name_en;
  return (
    <Card
      title={giftName}
      accessory={<Badge tone="progress">{t('gifts.points', { count: redemption.points })}</Badge>}
    >
      <div className="columns">
        <div className="stack">
          <Facts>
            <Fact label={t('enums.role.shipper')}>
              <UserLink user={user} />
            </Fact>
            <Fact label={t('common.requestedAt')}>
              <Timestamp epochMs={redemption.created_at} />
            </Fact>
            <Fact label={t('redemptions.address')}>{redemption.shipping_address}</Fact>
          </Facts>
          <PointSources sources={point_sources} />
        </div>
        <ReasonForm
          draftKey={`shipRedemption:${redemption.id}`}
          label={t('redemptions.tracking')}
          submitLabel={t('redemptions.ship')}
          successText={t('redemptions.shipped', { giftName })}
          onSubmit={(reason) =>
            api.call('shipRedemption', { redemption_id: redemption.id, reason })
          }
        />
      </div>
    </Card>
  );
}

export function RedemptionsPage() {
  const { t } = useTranslation();
  const query = usePagedQuery('listRedemptions', {});
  return (
    <Page title={t('redemptions.title')}>
      <PagedList query={query} emptyText={t('redemptions.empty')}>
        {(cases) => cases.map((item) => <RedemptionCard key={item.redemption.id} {...item} />)}
      </PagedList>
    </Page>
  );
}
