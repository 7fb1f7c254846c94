import type { Load } from '@camelbell/domain';
import { memo } from 'react';
import { useIsOffline } from '@/shared/api';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useVerificationGate } from '@/shared/session';
import { Button, PartyName, RouteCard, Row, Stack } from '@/shared/ui';
import type { SearchContext } from '../lib/filters';
import { getRatePerKm, isOverCapacity } from '../lib/ranking';
import { LoadBadges } from './LoadBadges';
import { LoadFit } from './LoadFit';

interface BoardCardProps extends SearchContext {
  load: Load;
}

export const BoardCard = memo(function BoardCard({ load, truck, position, now }: BoardCardProps) {
  const { t } = useTranslation('offers');
  const { formatAge, formatLane, formatYuanPerKm } = useFormat();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { requireVerification } = useVerificationGate();
  const ratePerKm = getRatePerKm(load, position);
  const routeParams = { loadId: load.id, emptyLegStart: position };

  function openQuote(): void {
    if (requireVerification())
      navigation.navigate('DriverLoad', { ...routeParams, openQuote: true });
  }

  const footer = (
    <Row>
      <Stack flex gap="xs">
        <PartyName profile={load.shipper} variant="label" />
        <LoadFit load={load} truck={truck} position={position} />
      </Stack>
      {!isOverCapacity(load, truck) && (
        <Button
          variant="secondary"
          size="small"
          label={t('action.quote')}
          aria-label={joinFacts(t('action.quote'), formatLane(load))}
          disabled={isOffline}
          onPress={openQuote}
          testID="card-quote"
        />
      )}
    </Row>
  );

  return (
    <RouteCard
      load={load}
      now={now}
      badge={<LoadBadges load={load} />}
      time={formatAge(load.created_at, now)}
      priceCny={load.target_price_cny}
      priceCaption={ratePerKm === null ? undefined : formatYuanPerKm(ratePerKm)}
      onPress={() => navigation.navigate('DriverLoad', routeParams)}
      footer={footer}
      testID="board-card"
    />
  );
});
