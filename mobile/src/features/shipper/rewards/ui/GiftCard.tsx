import { formatInteger, type Gift } from '@camelbell/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from '@/shared/i18n';
import { createStyles, useTheme } from '@/shared/theme';
import { Button, Icon, Row, Stack, Text } from '@/shared/ui';
import { useRewardText } from '../model/useRewardText';

const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

interface GiftCardProps {
  gift: Gift;
  pointsBalance: number;
  onRedeem: () => void;
}

/** Saturated if the gift can be redeemed now, and pale otherwise. */
export function GiftCard({ gift, pointsBalance, onRedeem }: GiftCardProps) {
  const { t } = useTranslation('rewards');
  const { formatPoints, getGiftName } = useRewardText();
  const { colors } = useTheme();
  const styles = useStyles();
  const name = getGiftName(gift);
  const shortfall = gift.points_cost - pointsBalance;
  const isInStock = gift.stock > 0;
  const canRedeem = isInStock && shortfall <= 0;
  const mainTone = canRedeem ? 'onBrand' : 'default';
  const detailTone = canRedeem ? 'onBrandSecondary' : 'onTint';

  return (
    <LinearGradient
      {...GRADIENT_DIRECTION}
      colors={canRedeem ? [colors.brand, colors.brandGradientEnd] : [colors.card, colors.brandSoft]}
      style={[styles.card, !canRedeem && styles.bordered]}
      testID="gift-card"
    >
      <Row>
        <Icon name="gift" tone={canRedeem ? 'onBrand' : 'brand'} />
        <Text flex variant="title" tone={mainTone}>
          {name}
        </Text>
      </Row>
      <Row wrap align="flex-end" justify="space-between">
        <Stack gap="xxs">
          <Text variant="place" tone={mainTone}>
            {formatPoints(gift.points_cost)}
          </Text>
          <Text variant="meta" tone={detailTone}>
            {isInStock
              ? t('gifts.stock', { stock: formatInteger(gift.stock) })
              : t('gifts.outOfStock')}
          </Text>
        </Stack>
        {canRedeem && (
          <Button
            variant="secondary"
            size="small"
            label={t('gifts.redeem')}
            aria-label={t('gifts.redeemNamed', { gift: name })}
            onPress={onRedeem}
          />
        )}
        {isInStock && shortfall > 0 && (
          <Text variant="label" tone="brand">
            {t('gifts.shortfall', { points: formatPoints(shortfall) })}
          </Text>
        )}
      </Row>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  bordered: { borderWidth: 1, borderColor: colors.border },
}));
