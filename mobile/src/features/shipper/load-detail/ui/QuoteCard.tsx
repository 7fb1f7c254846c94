import { assessFit, calculateCharges, getShipperTotal } from '@camelbell/domain';
import {
  ThreadActionBar,
  type CargoValueState,
  type ThreadActions,
} from '@/features/common/threads';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Badge, Card, FitLine, PartyRow, Row, Stack, Text } from '@/shared/ui';
import type { Quote } from '../lib/quotes';
import { ThreadLink } from './ThreadLink';

interface QuoteCardProps {
  quote: Quote;
  now: number;
  isUnread: boolean;
  cargoValue: CargoValueState;
  threadActions: ThreadActions;
}

export function QuoteCard({ quote, now, isUnread, cargoValue, threadActions }: QuoteCardProps) {
  const { t } = useTranslation('loadDetail');
  const { formatAge, formatYuan } = useFormat();
  const { thread, offer } = quote;
  const isOwnOffer = offer.from_role === 'shipper';
  const charges = calculateCharges(offer.price_cny, cargoValue.cargoValueCny);
  const fit = assessFit(thread.load, thread.truck);

  return (
    <Card highlighted={!isOwnOffer} testID="quote-card">
      <PartyRow
        profile={thread.driver}
        truck={thread.truck}
        trailing={
          <Text variant="meta" tone="secondary">
            {formatAge(offer.created_at, now)}
          </Text>
        }
      />
      <Stack gap="xxs">
        <Row wrap justify="space-between">
          <Text variant="price" tone={isOwnOffer ? 'onTint' : 'brand'}>
            {formatYuan(offer.price_cny)}
          </Text>
          {isOwnOffer && <Badge tone="info" label={t('quotes.ownOffer')} />}
          {!isOwnOffer && fit.fits && (
            <Badge tone="success" icon="checkmark" label={t('quotes.fits')} />
          )}
        </Row>
        <Row wrap gap="xxs" justify="space-between">
          <Text variant="meta" tone="secondary">
            {joinFacts(
              t('quotes.infoFee', { amount: formatYuan(charges.info_fee_cny) }),
              charges.premium_cny > 0 &&
                t('quotes.premium', { amount: formatYuan(charges.premium_cny) }),
            )}
          </Text>
          {!cargoValue.isLoading && (
            <Text variant="label">
              {t('quotes.total', { amount: formatYuan(getShipperTotal(charges)) })}
            </Text>
          )}
        </Row>
      </Stack>
      <FitLine fit={fit} hideBody />
      <ThreadLink thread={thread} isUnread={isUnread} />
      <ThreadActionBar thread={thread} threadActions={threadActions} />
    </Card>
  );
}
