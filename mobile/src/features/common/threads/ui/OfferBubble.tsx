import { calculateCharges, getOtherRole, type MessageContent } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { createStyles } from '@/shared/theme';
import { Badge, Card, Divider, Row, Stack, Text } from '@/shared/ui';
import type { OfferOutcome } from '../lib/history';
import { getRoleTotal } from '../lib/prices';
import type { CargoValueState } from '../model/useCargoValue';

interface OfferBubbleProps {
  offer: Extract<MessageContent, { kind: 'offer' }>;
  outcome: OfferOutcome;
  isOwn: boolean;
  cargoValue: CargoValueState;
}

export function OfferBubble({ offer, outcome, isOwn, cargoValue }: OfferBubbleProps) {
  const { t } = useTranslation(['threads', 'common']);
  const { formatYuan } = useFormat();
  const role = useRole();
  const styles = useStyles();

  const isActive = outcome === 'active';
  const isValid = isActive || outcome === 'accepted';
  const changeCny = offer.price_cny - (offer.previous_price_cny ?? offer.price_cny);
  const totalCny = getRoleTotal(calculateCharges(offer.price_cny, cargoValue.cargoValueCny), role);

  return (
    <Card
      padding="md"
      gap="sm"
      highlighted={isActive}
      style={[styles.bubble, isOwn ? styles.own : styles.other]}
      testID="offer-bubble"
    >
      <Stack gap="none">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="label" tone="onTint">
            {isOwn ? t(`offer.own.${role}`) : t(`offer.from.${getOtherRole(role)}`)}
          </Text>
          {!isActive && (
            <Badge
              tone={outcome === 'accepted' ? 'success' : 'neutral'}
              label={
                outcome === 'inactive' ? t('offer.inactive') : t(`common:offerStatus.${outcome}`)
              }
            />
          )}
        </Row>
        <Text
          variant={isValid ? 'price' : 'section'}
          tone={isValid ? 'brand' : 'onTint'}
          strikethrough={!isValid}
        >
          {formatYuan(offer.price_cny)}
        </Text>
        {changeCny !== 0 && (
          <Text variant="meta" tone="onTint">
            {t(changeCny > 0 ? 'offer.higher' : 'offer.lower', {
              amount: formatYuan(Math.abs(changeCny)),
            })}
          </Text>
        )}
        {isActive && !cargoValue.isLoading && (
          <Text variant="label">{t(`total.${role}`, { amount: formatYuan(totalCny) })}</Text>
        )}
      </Stack>
      {offer.text !== null && (
        <>
          <Divider />
          <Text selectable>{offer.text}</Text>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  bubble: { width: '72%' },
  own: { borderBottomRightRadius: radii.badge, backgroundColor: colors.brandSoft },
  other: { borderBottomLeftRadius: radii.badge },
}));
