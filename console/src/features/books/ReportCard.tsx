import type { ReconciliationReport } from '@camelbell/domain';
import { formatChinaTimestamp, formatInteger, formatYuan } from '@camelbell/domain';
import { Link } from 'react-router';
import { useTranslation } from '../../i18n';
import { Badge, Card, Fact, Facts, Table } from '../../ui';

const HOLDING_ACCOUNT_KINDS = ['available', 'escrow', 'payout', 'insurer', 'unclaimed'] as const;
const ACCOUNT_KINDS = [...HOLDING_ACCOUNT_KINDS, 'gateway', 'held', 'incoming'] as const;

function AccountName({ account }: { account: string }) {
  const { t } = useTranslation();
  const [prefix, ownerId] = account.split(':');
  const kind = ACCOUNT_KINDS.find((candidate) => candidate === prefix);
  const name = kind ? t(`books.accountKind.${kind}`) : account;
  if (!ownerId) return name;
  return <Link to={kind === 'escrow' ? `/orders/${ownerId}` : `/users/${ownerId}`}>{name}</Link>;
}

export function ReportBadge({ report }: { report: ReconciliationReport }) {
  const { t } = useTranslation();
  return report.difference_count === 0 ? (
    <Badge tone="success">{t('books.balanced')}</Badge>
  ) : (
    <Badge tone="danger">{t('books.differences', { count: report.difference_count })}</Badge>
  );
}

export function ReportCard({ report }: { report: ReconciliationReport }) {
  const { t } = useTranslation();
  const { differences, difference_count, totals_cny } = report;
  return (
    <Card
      title={t('books.report', { time: formatChinaTimestamp(report.created_at) })}
      accessory={<ReportBadge report={report} />}
    >
      <div className="money-card">
        <Facts>
          <Fact label={t('books.netInflow')}>{formatYuan(-totals_cny.gateway)}</Fact>
        </Facts>
      </div>
      <Facts>
        {HOLDING_ACCOUNT_KINDS.map((kind) => (
          <Fact key={kind} label={t(`books.accountKind.${kind}`)}>
            {formatYuan(totals_cny[kind])}
          </Fact>
        ))}
      </Facts>
      <hr />
      <Facts>
        <Fact label={t('books.entryCount')}>{formatInteger(report.entry_count)}</Fact>
        <Fact label={t('books.walletCount')}>{formatInteger(report.wallet_count)}</Fact>
        <Fact label={t('books.openOrderCount')}>{formatInteger(report.open_order_count)}</Fact>
      </Facts>
      {differences.length > 0 && (
        <Table
          label={t('books.differences', { count: difference_count })}
          headers={[t('books.account'), t('books.expected'), t('books.actual')]}
        >
          {differences.map(({ account, expected_cny, actual_cny }) => (
            <tr key={account}>
              <td>
                <AccountName account={account} />
              </td>
              <td>{formatYuan(expected_cny)}</td>
              <td>{formatYuan(actual_cny)}</td>
            </tr>
          ))}
        </Table>
      )}
      {differences.length < difference_count && (
        <p className="meta">{t('books.truncated', { shownCount: differences.length })}</p>
      )}
    </Card>
  );
}
