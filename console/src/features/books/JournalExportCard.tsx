import { formatChinaTimestamp } from '@camelbell/domain';
import { useApi } from '../../api/client';
import { Form, useActionForm } from '../../form';
import { useTranslation } from '../../i18n';
import { Card } from '../../ui';
import { dateRangeSchema, fetchJournalFile } from './journalExport';

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function JournalExportCard() {
  const { t } = useTranslation();
  const api = useApi();
  const today = formatChinaTimestamp(api.getServerTime()).slice(0, 'YYYY-MM-DD'.length);
  const form = useActionForm({
    draftKey: 'exportJournal',
    defaultValues: { firstDay: today.replace(/\d\d$/, '01'), lastDay: today },
    schema: dateRangeSchema,
    isReadOnly: true,
    onSubmit: async (range) => downloadFile(await fetchJournalFile(api, range)),
  });
  return (
    <Card title={t('books.journal')}>
      <Form form={form} submitLabel={t('books.download')} variant="secondary">
        <div className="field-pair">
          <form.Field name="firstDay">
            {(field) => <field.TextField type="date" label={t('books.firstDay')} />}
          </form.Field>
          <form.Field name="lastDay">
            {(field) => (
              <field.TextField
                type="date"
                label={t('books.lastDay')}
                issueTexts={{ range_reversed: t('books.rangeReversed') }}
              />
            )}
          </form.Field>
        </div>
      </Form>
    </Card>
  );
}
