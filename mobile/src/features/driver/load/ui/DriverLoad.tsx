import { getLoadStatus, type Load, type Thread } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { CargoFacts, RouteMap, RouteSummary } from '@/features/common/load-facts';
import { BookingFailureNotice, OfferSheet } from '@/features/common/threads';
import { LoadBadges, LoadFit } from '@/features/driver/board';
import { StaleNotice, type QueryState } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Card, LoadStatusBadge, PartyRow, Screen, Section } from '@/shared/ui';
import { useDriverLoad } from '../model/useDriverLoad';
import { DriverLoadBar } from './DriverLoadBar';
import { PriceCard } from './PriceCard';

interface DriverLoadProps {
  load: Load;
  thread: Thread | null;
  loadState: QueryState<unknown>;
  topBar: ReactNode;
}

export function DriverLoad({ load, thread, loadState, topBar }: DriverLoadProps) {
  const { t } = useTranslation('driverLoad');
  const { formatAge } = useFormat();
  const model = useDriverLoad(load, thread);
  const { booking, truck, position, now } = model;
  const status = getLoadStatus(load, now);
  const isOpen = status === 'open';

  const banner = (
    <>
      <StaleNotice banner state={loadState} />
      {isOpen && (
        <BookingFailureNotice failure={booking.failure} onDismiss={booking.dismissFailure} />
      )}
    </>
  );

  return (
    <Screen
      testID="driver-load-screen"
      topBar={topBar}
      banner={banner}
      bottomBar={<DriverLoadBar model={model} />}
    >
      <RouteSummary
        load={load}
        badge={isOpen ? <LoadBadges load={load} /> : <LoadStatusBadge status={status} />}
        time={formatAge(load.created_at, now)}
      >
        {isOpen && <LoadFit load={load} truck={truck} position={position} />}
      </RouteSummary>
      {isOpen && <PriceCard load={load} position={position} />}
      <CargoFacts load={load} />
      <Section title={t('shipper')}>
        <Card>
          <PartyRow profile={load.shipper} />
        </Card>
      </Section>
      <RouteMap load={load} />
      {model.isQuoteSheetOpen && (
        <OfferSheet
          load={load}
          thread={thread}
          onClose={model.closeQuoteSheet}
          onSent={model.openThread}
        />
      )}
    </Screen>
  );
}
