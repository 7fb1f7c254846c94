import { MINUTE_MS, type Order } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { createStyles, useTheme } from '@/shared/theme';
import { Icon, Row, Stack, Text } from '@/shared/ui';
import { getOrderDeadline } from '../lib/stage';

/** The countdown to the payment deadline or to the automatic release, if either is running. */
export function DeadlineRow({ order, now }: { order: Order; now: number }) {
  const { t } = useTranslation('orderStage');
  const { formatCountdown, formatDateTime, formatDuration } = useFormat();
  const role = useRole();
  const { tones } = useTheme();
  const styles = useStyles();
  const deadline = getOrderDeadline(order);
  if (deadline === null) return null;

  const isPayment = deadline.kind === 'payment';
  const tone = isPayment ? 'warning' : 'progress';
  const remainingMs = deadline.at - now;
  return (
    <Row accessible role="timer" style={[styles.row, { backgroundColor: tones[tone].fill }]}>
      <Icon name="time-outline" size="sm" tone={tone} />
      <Stack flex gap="none">
        <Text variant="label" tone={tone}>
          {t(isPayment ? `countdown.payment.${role}` : 'countdown.release')}
        </Text>
        {!isPayment && (
          <Text variant="meta" tone={tone}>
            {formatDateTime(deadline.at, now)}
          </Text>
        )}
      </Stack>
      <Text variant="section" tone={tone} style={styles.time}>
        {isPayment ? formatCountdown(remainingMs) : formatDuration(remainingMs / MINUTE_MS)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  row: { padding: spacing.md, borderRadius: radii.control },
  time: { fontVariant: ['tabular-nums'] },
}));
