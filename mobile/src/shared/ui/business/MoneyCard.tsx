import { formatYuan } from '@camelbell/domain';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { createStyles } from '../../theme';
import { Card, Icon, Row, Stack, Text } from '../base';

interface MoneyCardProps {
  caption: string;
  amountCny: number;
  /** A number `value` is an amount in yuan. */
  figures?: { label: string; value: string | number; testID?: string }[];
  /** Marks the amounts as a saved copy that the server may be about to replace. */
  updating?: boolean;
  onPress?: () => void;
  /** Set on the hero amount. */
  testID?: string;
}

export function MoneyCard({
  caption,
  amountCny,
  figures = [],
  updating,
  onPress,
  testID,
}: MoneyCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card padding="xl" gap="lg" onPress={onPress} style={styles.card}>
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
      <Row>
        <Stack flex gap="xs">
          <Text variant="label" tone="onBrandSecondary">
            {updating ? t('states.updating', { label: caption }) : caption}
          </Text>
          <Text variant="hero" tone="accent" maxFontSizeMultiplier={1.5} testID={testID}>
            {formatYuan(amountCny)}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-forward" tone="onBrand" />}
      </Row>
      {figures.length > 0 && (
        <Row wrap align="flex-start" style={styles.figures}>
          {figures.map((figure) => (
            <Stack key={figure.label} gap="xxs" style={styles.figure}>
              <Text variant="meta" tone="onBrandSecondary">
                {figure.label}
              </Text>
              <Text variant="section" tone="onBrand" testID={figure.testID}>
                {typeof figure.value === 'number' ? formatYuan(figure.value) : figure.value}
              </Text>
            </Stack>
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { overflow: 'hidden', borderWidth: 0, backgroundColor: colors.brand },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandOverlay,
  },
  largeCircle: { top: -104, right: -56, width: 200, height: 200 },
  smallCircle: { top: -64, right: -24, width: 120, height: 120 },
  figures: { paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.onBrandBorder },
  figure: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
