import type { Order, TripStep } from '@camelbell/domain';
import { CopyButton, getEventStop } from '@/features/common/order';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Row, Stack, Text } from '@/shared/ui';

/** The address of the next step, ready to be pasted into the driver's own navigation app. */
export function NextStopBox({ order, step, now }: { order: Order; step: TripStep; now: number }) {
  const { t } = useTranslation('trip');
  const { formatAddress, formatWindow } = useFormat();
  const styles = useStyles();
  const isPickup = step !== 'deliver';
  const address = formatAddress(getEventStop(order, step));

  return (
    <Row style={styles.box}>
      <Stack flex gap="xxs">
        <Text variant="label" tone="brand">
          {t(isPickup ? 'stop.origin' : 'stop.dest')}
        </Text>
        <Text variant="title">{address}</Text>
        {isPickup && (
          <Text variant="meta" tone="onTint">
            {formatWindow(order.load, now)}
          </Text>
        )}
      </Stack>
      <CopyButton label={t('copyAddress')} text={address} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  box: {
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.brandSoft,
  },
}));
