import { getOrderDistribution, type Order, type OrderParty } from '@camelbell/domain';
import { View } from 'react-native';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { createStyles, useTheme, type Tone } from '@/shared/theme';
import { Row, Stack, Text } from '@/shared/ui';

const HOLDERS: { party: OrderParty; tone: Tone }[] = [
  { party: 'escrow', tone: 'brand' },
  { party: 'driver', tone: 'success' },
  { party: 'insurer', tone: 'warning' },
  { party: 'shipper', tone: 'neutral' },
];

/** Shows who holds each part of the shipper's payment. */
export function DistributionChart({ order }: { order: Order }) {
  const { t } = useTranslation('order');
  const { formatYuan } = useFormat();
  const { tones } = useTheme();
  const styles = useStyles();
  const role = useRole();
  const distribution = getOrderDistribution(order);
  const holders = HOLDERS.filter(({ party }) => distribution[party] > 0);

  if (holders.length === 0) return <Text tone="secondary">{t('money.unpaid')}</Text>;
  return (
    <Stack gap="sm" testID="order-distribution">
      <Row gap="xxs" align="stretch" style={styles.bar}>
        {holders.map(({ party, tone }) => (
          <View
            key={party}
            style={[
              styles.segment,
              { flex: distribution[party], backgroundColor: tones[tone].text },
            ]}
          />
        ))}
      </Row>
      {holders.map(({ party, tone }) => (
        <Row key={party} accessible>
          <View style={[styles.swatch, { backgroundColor: tones[tone].text }]} />
          <Text flex variant="bodyStrong">
            {t(`holder.${role}.${party}`)}
          </Text>
          <Text variant="title">{formatYuan(distribution[party])}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  bar: {
    height: spacing.sm,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  segment: { minWidth: spacing.sm },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
}));
