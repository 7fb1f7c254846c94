import type { PayoutSummary } from '@camelbell/domain';
import {
  formatChinaTimestamp,
  formatYuan,
  PAYOUT_MANUAL_RESOLUTION_DELAY_MS,
} from '@camelbell/domain';
import { Link } from 'react-router';
import * as v from 'valibot';
import { useApi } from '../../api/client';
import { usePagedQuery } from '../../api/queries';
import { Form, ReasonForm, reasonSchema, useActionForm } from '../../form';
import { useTranslation } from '../../i18n';
import { joinFacts } from '../../i18n/joinFacts';
import { Badge, Card, Fact, Facts, Notice, Page, PagedList, Timestamp } from '../../ui';

const OUTCOMES = ['done', 'failed'] as const;
const outcomeFormSchema = v.object({ outcome: v.picklist(OUTCOMES), reason: reasonSchema });

function OutcomeForm({ payout }: { payout: PayoutSummary }) {
  const { t } = useTranslation();
  const api = useApi();
  const form = useActionForm({
    draftKey: `recordPayoutOutcome:${payout.id}`,
    defaultValues: { outcome: '', reason: '' },
    schema: outcomeFormSchema,
    getConfirmation: ({ outcome }) => ({
      title: t(`payouts.outcome.${outcome}`),
      body: t(`payouts.effect.${outcome}`, {
        amount: formatYuan(payout.amount_cny),
        name: payout.payee_name,
      }),
      confirmLabel: t('payouts.record'),
    }),
    onSubmit: (output) => api.call('recordPayoutOutcome', { payout_id: payout.id, ...output }),
    successText: t('payouts.recorded'),
  });
  const options = OUTCOMES.map((value) => ({ value, label: t(`payouts.outcome.${value}`) }));
  return (
    <Form form={form} submitLabel={t('payouts.record')}>
      <form.Field name="outcome">
        {(field) => <field.RadioGroup label={t('payouts.outcomeLabel')} options={options} />}
      </form.Field>
      <form.Field name="reason">
        {(field) => (
          <field.TextField multiline label={t('payouts.source')} hint={t('common.reasonHint')} />
        )}
      </form.Field>
    </Form>
  );
}

function PayoutAction({ payout }: { payout: PayoutSummary }) {
  const { t } = useTranslation();
  const api = useApi();
  const resolvableAt = payout.created_at + PAYOUT_MANUAL_RESOLUTION_DELAY_MS;

  if (payout.retries_stopped) return <OutcomeForm payout={payout} />;
  if (api.getServerTime() < resolvableAt) {
    return (
      <Notice tone="info">
        {t('errors.payout_too_recent', { time: formatChinaTimestamp(resolvableAt) })}
      </Notice>
    );
  }
  return (
    <ReasonForm
      draftKey={`stopPayoutRetries:${payout.id}`}
      submitLabel={t('payouts.stop')}
      variant="danger"
      confirmation={{
        title: t('payouts.stopTitle', { amount: formatYuan(payout.amount_cny) }),
        body: t('payouts.stopBody'),
      }}
      onSubmit={(reason) => api.call('stopPayoutRetries', { payout_id: payout.id, reason })}
    />
  );
}

function PayoutCard({ payout }: { payout: PayoutSummary }) {
  const { t } = useTranslation();
  const badge = payout.retries_stopped ? (
    <Badge tone="warning">{t('payouts.stopped')}</Badge>
  ) : (
    <Badge tone="progress">{t('payouts.retrying')}</Badge>
  );
  return (
    <Card title={joinFacts(formatYuan(payout.amount_cny), payout.payee_name)} accessory={badge}>
      <div className="columns">
        <Facts>
          <Fact label={t('payouts.payee')}>
            <Link to={`/users/${payout.user_id}`}>{payout.payee_name}</Link>
          </Fact>
          <Fact label={t('payouts.card')}>{payout.card_last_four}</Fact>
          <Fact label={t('common.requestedAt')}>
            <Timestamp epochMs={payout.created_at} />
          </Fact>
          <Fact label={t('payouts.attempts')}>{payout.attempt_count}</Fact>
          <Fact label={t('payouts.reference')}>{payout.reference}</Fact>
        </Facts>
        <PayoutAction payout={payout} />
      </div>
    </Card>
  );
}

export function PayoutsPage() {
  const { t } = useTranslation();
  const query = usePagedQuery('listPendingPayouts', {});
  return (
    <Page title={t('payouts.title')}>
      <p className="meta">{t('payouts.intro')}</p>
      <PagedList query={query} emptyText={t('payouts.empty')}>
        {(payouts) => payouts.map((payout) => <PayoutCard key={payout.id} payout={payout} />)}
      </PagedList>
    </Page>
  );
}
