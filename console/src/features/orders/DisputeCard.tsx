import type { Dispute, DisputeDecision } from '@camelbell/domain';
import { formatChinaTimestamp, formatYuan, ROLES } from '@camelbell/domain';
import { useTranslation } from '../../i18n';
import { joinFacts } from '../../i18n/joinFacts';
import { Card, Notice } from '../../ui';

export function DisputeOpening({ dispute }: { dispute: Dispute }) {
  const { t } = useTranslation();
  return (
    <div>
      <p className="meta">
        {joinFacts(
          t(`disputes.openedBy.${dispute.opened_by}`),
          formatChinaTimestamp(dispute.opened_at),
        )}
      </p>
      <p className="user-text">{dispute.reason}</p>
    </div>
  );
}

export function DecisionSummary({
  decision,
  reason,
}: {
  decision: DisputeDecision;
  reason: string;
}) {
  const { t } = useTranslation();
  const heading =
    decision.event === 'decide_for_shipper'
      ? t(`disputes.outcome.${decision.finding}`)
      : joinFacts(
          t('disputes.outcome.release'),
          decision.deduction_cny > 0 &&
            t('disputes.deducted', { amount: formatYuan(decision.deduction_cny) }),
        );
  return (
    <div>
      <strong>{heading}</strong>
      <p className="user-text">{reason}</p>
    </div>
  );
}

export function DisputeCard({ dispute }: { dispute: Dispute }) {
  const { t } = useTranslation();
  return (
    <Card title={t('disputes.statements')}>
      <DisputeOpening dispute={dispute} />
      {ROLES.filter((role) => role !== dispute.opened_by).map((role) => (
        <div key={role}>
          <p className="meta">{t(`disputes.response.${role}`)}</p>
          <p className="user-text">
            {dispute.responses[role] ?? <em>{t('disputes.noResponse')}</em>}
          </p>
        </div>
      ))}
      {dispute.resolution && (
        <Notice tone="info">
          <DecisionSummary {...dispute.resolution} />
        </Notice>
      )}
    </Card>
  );
}
