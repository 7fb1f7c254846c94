import type { ReconciliationReport } from '@camelbell/domain';
import { useMutation } from '@tanstack/react-query';
import { Link, useNavigate, useParams } from 'react-router';
import { useApi } from '../../api/client';
import { usePagedQuery } from '../../api/queries';
import { useTranslation } from '../../i18n';
import { useErrorText } from '../../i18n/useErrorText';
import { Button, Card, MasterDetail, Notice, Page, Timestamp } from '../../ui';
import { JournalExportCard } from './JournalExportCard';
import { ReportBadge, ReportCard } from './ReportCard';

export function BooksPage() {
  const { t } = useTranslation();
  const api = useApi();
  const navigate = useNavigate();
  const { reportId } = useParams();
  const getErrorText = useErrorText('outcomeUnknown');
  const query = usePagedQuery('listReconciliations', {});
  const {
    mutate: runReconciliation,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => api.call('runReconciliation', {}),
    onSettled: () => query.refetch(),
  });
  const selectedReport = query.data?.find(({ id }) => id === reportId) ?? query.data?.[0];

  function showReport({ id }: ReconciliationReport): void {
    void navigate(`/books/${id}`, { preventScrollReset: true });
  }

  return (
    <Page title={t('books.title')}>
      <div className="columns columns-equal">
        <Card title={t('books.reconciliation')}>
          <p>{t('books.intro')}</p>
          {error && <Notice tone="danger">{getErrorText(error)}</Notice>}
          <div className="row">
            <Button
              variant="primary"
              disabled={isPending}
              onClick={() => runReconciliation(undefined, { onSuccess: showReport })}
            >
              {isPending ? t('books.running') : t('books.run')}
            </Button>
          </div>
        </Card>
        <JournalExportCard />
      </div>
      <MasterDetail
        query={query}
        emptyText={t('books.empty')}
        detail={selectedReport && <ReportCard report={selectedReport} />}
        renderLink={(report) => (
          <Link
            key={report.id}
            to={`/books/${report.id}`}
            aria-current={report === selectedReport ? 'page' : undefined}
            preventScrollReset
          >
            <span className="row row-spread">
              <Timestamp epochMs={report.created_at} />
              <ReportBadge report={report} />
            </span>
          </Link>
        )}
      />
    </Page>
  );
}
