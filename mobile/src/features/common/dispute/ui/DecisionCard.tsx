import type { DisputeDecision, Order } from '@camelbell/domain';
import { DistributionChart } from '@/features/common/order';
import { useTranslation } from '@/shared/i18n';
import { Badge, Card, Divider, Text } from '@/shared/ui';
import { getDecisionKind } from '../lib/statements';

interface DecisionCardProps {
  order: Order;
  decision: DisputeDecision;
  reason: string;
}

export function DecisionCard({ order, decision, reason }: DecisionCardProps) {
  const { t } = useTranslation(['dispute', 'order']);
  return (
    <Card testID="dispute-decision">
      <Badge tone="brand" icon="shield-checkmark" label={t('order:timeline.decision')} />
      <Text role="heading" variant="section">
        {t(`decision.${getDecisionKind(decision)}`)}
      </Text>
      <Text>{reason}</Text>
      <Divider dashed />
      <DistributionChart order={order} />
    </Card>
  );
}
