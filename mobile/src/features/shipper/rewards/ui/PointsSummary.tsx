import { formatInteger, formatYuan, FREIGHT_CNY_PER_POINT } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Stack, Text } from '@/shared/ui';

export function PointsSummary({ pointsBalance }: { pointsBalance: number }) {
  const { t } = useTranslation('rewards');
  const styles = useStyles();
  return (
    <Stack accessible gap="xxs" padding="lg" align="center" style={styles.summary}>
      <Text variant="label" tone="secondary">
        {t('balance')}
      </Text>
      <Text variant="hero" tone="brand" testID="points-balance">
        {formatInteger(pointsBalance)}
      </Text>
      <Text variant="meta" tone="secondary" align="center">
        {t('rule', { amount: formatYuan(FREIGHT_CNY_PER_POINT) })}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({ summary: { backgroundColor: colors.card } }));
