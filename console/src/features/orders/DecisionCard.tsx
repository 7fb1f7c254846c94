import type { DisputeDecision, OrderCase } from '@camelbell/domain';
import { formatYuan, listRefundFindings, parseField } from '@camelbell/domain';
import { useStore } from '@tanstack/react-form';
import * as v from 'valibot';
import { useApi } from '../../api/client';
import { Form, reasonSchema, useActionForm } from '../../form';
import { useTranslation } from '../../i18n';
import { Card } from '../../ui';
import { createDecisionSchema, previewDecision } from './decision';
import { DecisionSummary } from './DisputeCard';
import { Distribution } from './Distribution';

interface DecisionPreviewProps {
  orderCase: OrderCase;
  decision: DisputeDecision;
}

function DecisionPreview({ orderCase, decision }: DecisionPreviewProps) {
  const { t } = useTranslation();
  const decidedOrder = previewDecision(orderCase, decision, useApi().getServerTime());
  if (!decidedOrder) return null;
  return (
    <>
      <Distribution order={decidedOrder} caption={t('disputes.preview')} />
      {decision.event === 'decide_for_shipper' && decision.finding === 'never_loaded' && (
        <p className="meta">
          {t('disputes.feeRecovery', { balance: formatYuan(orderCase.driver_available_cny) })}
        </p>
      )}
    </>
  );
}

export function DecisionCard({ orderCase }: { orderCase: OrderCase }) {
  const { t } = useTranslation();
  const api = useApi();
  const { order } = orderCase;
  const decisionSchema = createDecisionSchema(orderCase, api.getServerTime());
  const form = useActionForm({
    draftKey: `decideDispute:${order.id}`,
    defaultValues: { outcome: '', deduction: '', reason: '' },
    schema: v.intersect([decisionSchema, v.object({ reason: reasonSchema })]),
    getConfirmation: ({ decision, reason }) => ({
      title: t('disputes.confirmTitle'),
      confirmLabel: t('disputes.confirm'),
      body: (
        <>
          <DecisionSummary decision={decision} reason={reason} />
          <DecisionPreview orderCase={orderCase} decision={decision} />
        </>
      ),
    }),
    onSubmit: (output) => api.call('decideDispute', { order_id: order.id, ...output }),
    successText: t('disputes.decided'),
  });
  const values = useStore(form.store, (state) => state.values);
  const parsed = parseField(decisionSchema, values);
  const outcomeOptions = (['release', ...listRefundFindings(order)] as const).map((value) => ({
    value,
    label: t(`disputes.outcome.${value}`),
  }));
  const deductionRange = t('disputes.deductionRange', { freight: formatYuan(order.freight_cny) });

  return (
    <Card title={t('disputes.decision')}>
      <Form form={form} submitLabel={t('disputes.decide')}>
        <form.Field name="outcome">
          {(field) => (
            <field.RadioGroup label={t('disputes.outcomeLabel')} options={outcomeOptions} />
          )}
        </form.Field>
        <form.Field name="deduction">
          {(field) =>
            values.outcome === 'release' && (
              <field.TextField
                label={t('disputes.deduction')}
                hint={t('disputes.deductionHint')}
                issueTexts={{ deduction_out_of_range: deductionRange }}
              />
            )
          }
        </form.Field>
        {parsed.ok && <DecisionPreview orderCase={orderCase} decision={parsed.value.decision} />}
        <form.Field name="reason">
          {(field) => (
            <field.TextField
              multiline
              label={t('disputes.reason')}
              hint={t('disputes.reasonHint')}
            />
          )}
        </form.Field>
      </Form>
    </Card>
  );
}
