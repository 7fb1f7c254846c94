import type { StaffLogEntry, SupportCallName } from '@camelbell/domain';
import { Link } from 'react-router';
import { usePagedQuery } from '../../api/queries';
import { useTranslation } from '../../i18n';
import { joinFacts } from '../../i18n/joinFacts';
import { Page, PagedList, Table, Timestamp } from '../../ui';

type SubjectKind = 'user' | 'order' | 'payout' | 'report' | 'gift' | 'redemption';

const SUBJECT_KIND_BY_ACTION = {
  getPhoto: 'user',
  approveReview: 'user',
  rejectReview: 'user',
  findUser: 'user',
  setSuspension: 'user',
  replyToUser: 'user',
  getOrderCase: 'order',
  openDisputeAsSupport: 'order',
  decideDispute: 'order',
  recordClaim: 'order',
  stopPayoutRetries: 'payout',
  recordPayoutOutcome: 'payout',
  runReconciliation: 'report',
  exportJournal: null,
  saveGift: 'gift',
  shipRedemption: 'redemption',
} satisfies Partial<Record<SupportCallName, SubjectKind | null>>;

const ROUTE_BY_SUBJECT_KIND: Partial<Record<SubjectKind, string>> = {
  user: '/users',
  order: '/orders',
};

/** Enough of a UUID to tell the subjects on a page apart. */
const SHORT_ID_LENGTH = 8;

function isKnownAction(action: string): action is keyof typeof SUBJECT_KIND_BY_ACTION {
  return Object.hasOwn(SUBJECT_KIND_BY_ACTION, action);
}

function Subject({ kind, id }: { kind: SubjectKind; id: string }) {
  const { t } = useTranslation();
  const route = ROUTE_BY_SUBJECT_KIND[kind];
  const name = `${t(`staffLog.subjectKind.${kind}`)} #${id.slice(0, SHORT_ID_LENGTH)}`;
  return route ? <Link to={`${route}/${id}`}>{name}</Link> : name;
}

function LogRow({ entry }: { entry: StaffLogEntry }) {
  const { t } = useTranslation();
  const action = isKnownAction(entry.action) ? entry.action : null;
  const subjectKind = action && SUBJECT_KIND_BY_ACTION[action];
  return (
    <tr>
      <td>
        <Timestamp epochMs={entry.created_at} />
      </td>
      <td>{entry.staff_name}</td>
      <td>
        {joinFacts(
          t(`staffLog.action.${action ?? 'other'}`),
          entry.outcome && t(`staffLog.outcome.${entry.outcome}`),
        )}
      </td>
      <td>
        {subjectKind && entry.subject_id && <Subject kind={subjectKind} id={entry.subject_id} />}
      </td>
      <td className="user-text">{entry.reason}</td>
    </tr>
  );
}

export function StaffLogPage() {
  const { t } = useTranslation();
  const query = usePagedQuery('listStaffLog', {});
  const headers = [
    t('common.time'),
    t('staffLog.agent'),
    t('staffLog.actionLabel'),
    t('staffLog.subject'),
    t('common.reason'),
  ];
  return (
    <Page title={t('staffLog.title')}>
      <PagedList query={query} emptyText={t('staffLog.empty')}>
        {(entries) => (
          <Table label={t('staffLog.title')} headers={headers}>
            {entries.map((entry) => (
              <LogRow key={entry.id} entry={entry} />
            ))}
          </Table>
        )}
      </PagedList>
    </Page>
  );
}
