import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { BottomBar, Button, IconButton, Notice, Text } from '@/shared/ui';
import type { DriverLoadModel } from '../model/useDriverLoad';

function OfferSummary({ model }: { model: DriverLoadModel }) {
  const { t } = useTranslation('driverLoad');
  const { formatYuan } = useFormat();
  const { load, thread, instantPriceCny } = model;

  function getSummary(): string | null {
    if (thread?.status === 'negotiating' && thread.offer) {
      return t(`offerFrom.${thread.offer.from_role}`, {
        amount: formatYuan(thread.offer.price_cny),
      });
    }
    if (thread?.status === 'invited') return t('invited');
    return load.instant_booking && instantPriceCny === null ? t('quoteOnly') : null;
  }

  const summary = getSummary();
  if (summary === null) return null;
  return (
    <Text variant="label" tone="onTint">
      {summary}
    </Text>
  );
}

export function DriverLoadBar({ model }: { model: DriverLoadModel }) {
  const { t } = useTranslation(['driverLoad', 'offers', 'board']);
  const { situation, booking, instantPriceCny, isOffline } = model;
  const threadButton = model.thread && (
    <IconButton
      variant="outline"
      icon="chatbubble-ellipses-outline"
      label={t('openThread')}
      onPress={model.openThread}
    />
  );

  if (situation.kind === 'own_order') {
    return (
      <BottomBar leading={threadButton}>
        <Button label={t('openTrip')} onPress={() => model.openOrder(situation.orderId)} />
      </BottomBar>
    );
  }

  if (situation.kind === 'closed' || situation.kind === 'over_capacity') {
    const message =
      situation.kind === 'closed' ? t(`closed.${situation.status}`) : t('overCapacity');
    return (
      <BottomBar leading={threadButton} summary={<Notice tone="warning" message={message} />}>
        <Button variant="secondary" label={t('otherLoads')} onPress={model.openBoard} />
      </BottomBar>
    );
  }

  const negotiateAction =
    situation.kind === 'negotiating'
      ? { label: t('negotiate'), onPress: model.openThread }
      : {
          label: t('offers:action.quote'),
          onPress: model.openQuoteSheet,
          disabled: isOffline || booking.isPending,
        };
  const summary = <OfferSummary model={model} />;

  if (instantPriceCny === null) {
    return (
      <BottomBar summary={summary} leading={situation.kind === 'quotable' && threadButton}>
        <Button {...negotiateAction} />
      </BottomBar>
    );
  }
  return (
    <BottomBar summary={summary} leading={<Button variant="secondary" {...negotiateAction} />}>
      <Button
        label={t('board:card.instantBooking')}
        loading={booking.isPending}
        disabled={isOffline}
        onPress={() => booking.bookLoad(instantPriceCny)}
      />
    </BottomBar>
  );
}
