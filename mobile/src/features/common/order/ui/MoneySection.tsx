import { getShipperTotal, type Order, type PolicyStatus } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import type { Tone } from '@/shared/theme';
import { Badge, Card, Divider, ListGroup, ListRow, Section, Stack, ValueRow } from '@/shared/ui';
import { useChargeRows } from '../model/useChargeRows';
import { DistributionChart } from './DistributionChart';

const POLICY_TONES: Record<PolicyStatus, Tone> = {
  quoted: 'warning',
  active: 'success',
  claimed: 'info',
  void: 'neutral',
};

export function MoneySection({ order }: { order: Order }) {
  const { t } = useTranslation(['order', 'common']);
  const { formatYuan } = useFormat();
  const role = useRole();
  const getChargeRows = useChargeRows();
  const { policy_status: policyStatus, cargo_value_cny: cargoValueCny } = order;

  return (
    <Section title={t('money.title')}>
      <Card>
        <DistributionChart order={order} />
        <Divider dashed />
        <Stack gap="sm">
          {getChargeRows(order).map((row) => (
            <ValueRow key={row.label} {...row} />
          ))}
          <ValueRow label={t(`money.total.${role}`)} value={getShipperTotal(order)} tone="brand" />
        </Stack>
      </Card>
      {policyStatus !== null && cargoValueCny !== null && (
        <ListGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('policy.title')}
            subtitle={t('policy.value', { amount: formatYuan(cargoValueCny) })}
            trailing={
              <Badge
                label={t(`common:policyStatus.${policyStatus}`)}
                tone={POLICY_TONES[policyStatus]}
              />
            }
            testID="order-policy"
          />
        </ListGroup>
      )}
    </Section>
  );
}
