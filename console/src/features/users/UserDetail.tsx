import type { UserSummary, Vehicle, Wallet } from '@camelbell/domain';
import { formatInteger, formatYuan, SECOND_MS } from '@camelbell/domain';
import { Link } from 'react-router';
import { useApi } from '../../api/client';
import { useCallQuery } from '../../api/queries';
import { ReasonForm } from '../../form';
import { useTranslation } from '../../i18n';
import { useFormat } from '../../i18n/useFormat';
import { Badge, Card, EmptyState, Fact, Facts, QueryView, Timestamp } from '../../ui';
import { OrderTable } from '../orders/OrderTable';

/** Each look-up writes the staff log, so neither a fresh search result nor focus repeats it. */
const LOOKUP_OPTIONS = { staleTime: 5 * SECOND_MS, refetchOnWindowFocus: false };

function WalletFacts({ wallet }: { wallet: Wallet }) {
  const { t } = useTranslation();
  return (
    <Facts>
      <Fact label={t('books.accountKind.available')}>{formatYuan(wallet.available_cny)}</Fact>
      <Fact label={t('books.accountKind.held')}>{formatYuan(wallet.escrow_cny)}</Fact>
      <Fact label={t('books.accountKind.incoming')}>{formatYuan(wallet.incoming_cny)}</Fact>
      <Fact label={t('books.accountKind.payout')}>{formatYuan(wallet.pending_payout_cny)}</Fact>
      <Fact label={t('users.points')}>{formatInteger(wallet.points)}</Fact>
    </Facts>
  );
}

function AccountCard({ user, vehicle }: { user: UserSummary; vehicle: Vehicle | null }) {
  const { t } = useTranslation();
  const { formatPhone, formatTruck, formatUserName } = useFormat();
  return (
    <Card
      title={formatUserName(user)}
      accessory={user.suspended && <Badge tone="danger">{t('users.suspended')}</Badge>}
    >
      <Facts>
        {user.phone && <Fact label={t('common.phone')}>{formatPhone(user.phone)}</Fact>}
        <Fact label={t('common.role')}>
          {user.role ? t(`enums.role.${user.role}`) : t('users.noRole')}
        </Fact>
        <Fact label={t('users.verification')}>{t(`enums.verifyStatus.${user.verify_status}`)}</Fact>
        {user.reject_reason && <Fact label={t('reviews.rejectReason')}>{user.reject_reason}</Fact>}
        <Fact label={t('users.createdAt')}>
          <Timestamp epochMs={user.created_at} />
        </Fact>
        {user.deleted_at !== null && (
          <Fact label={t('users.deletedAt')}>
            <Timestamp epochMs={user.deleted_at} />
          </Fact>
        )}
        {vehicle && <Fact label={t('common.truck')}>{formatTruck(vehicle)}</Fact>}
        {vehicle?.pending_change && (
          <Fact label={t('users.pendingTruck')}>{formatTruck(vehicle.pending_change)}</Fact>
        )}
      </Facts>
      {user.deleted_at === null && <Link to={`/chat/${user.id}`}>{t('users.openChat')}</Link>}
    </Card>
  );
}

function SuspensionCard({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const api = useApi();
  const { formatUserName } = useFormat();
  const action = user.suspended ? 'reinstate' : 'suspend';
  return (
    <Card title={t(`users.${action}.submit`)}>
      <p>{t(`users.${action}.effect`)}</p>
      <ReasonForm
        key={action}
        draftKey={`setSuspension:${action}:${user.id}`}
        submitLabel={t(`users.${action}.submit`)}
        variant={user.suspended ? 'secondary' : 'danger'}
        confirmation={{
          title: t(`users.${action}.question`, { name: formatUserName(user) }),
          body: t(`users.${action}.effect`),
        }}
        onSubmit={(reason) =>
          api.call('setSuspension', { user_id: user.id, suspended: !user.suspended, reason })
        }
      />
    </Card>
  );
}

export function UserDetail({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const query = useCallQuery('findUser', { query: userId }, LOOKUP_OPTIONS);
  return (
    <QueryView query={query}>
      {({ user, vehicle, wallet, recent_orders }) => (
        <>
          <div className="columns">
            <div className="stack">
              <AccountCard user={user} vehicle={vehicle} />
              {wallet && (
                <Card title={t('users.wallet')}>
                  <WalletFacts wallet={wallet} />
                </Card>
              )}
            </div>
            {user.deleted_at === null && <SuspensionCard user={user} />}
          </div>
          <h2>{t('users.recentOrders')}</h2>
          {recent_orders.length === 0 ? (
            <EmptyState>{t('users.noOrders')}</EmptyState>
          ) : (
            <OrderTable
              label={t('users.recentOrders')}
              orders={recent_orders}
              detailHeader={t('users.bookedAt')}
              renderDetail={(order) => <Timestamp epochMs={order.created_at} />}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
