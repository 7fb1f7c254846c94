import { getLoadStatus, type Load } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { CargoFacts, RouteMap, RouteSummary } from '@/features/common/load-facts';
import {
  BookingFailureNotice,
  ThreadOfferSheet,
  useCargoValue,
  useThreadActions,
} from '@/features/common/threads';
import { useNow } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { DeferredContent, LoadStatusBadge, Notice, Screen, ValueRow, type Fact } from '@/shared/ui';
import { ClosedLoadBar } from './ClosedLoadBar';
import { MatchingTruckSection } from './MatchingTruckSection';
import { OpenLoadBar } from './OpenLoadBar';
import { OtherThreadSection } from './OtherThreadSection';
import { QuoteSection } from './QuoteSection';

export function LoadDetail({ load, topBar }: { load: Load; topBar: ReactNode }) {
  const { t } = useTranslation(['loadDetail', 'common']);
  const { formatAge, formatYuan } = useFormat();
  const now = useNow();
  const threadActions = useThreadActions(load, now);
  const { cargoValueCny } = useCargoValue(load);
  const status = getLoadStatus(load, now);
  const isOpen = status === 'open';
  const showsTargetPrice = isOpen || (status !== 'booked' && load.target_price_cny !== null);
  // The map would push the first quote off a small screen.
  const isMapBelowQuotes = isOpen && load.quote_count > 0;

  const insuredValue = cargoValueCny === null ? null : formatYuan(cargoValueCny);
  const insuranceFact: Fact = {
    label: t('insurance.label'),
    value: load.insured ? insuredValue : t('insurance.none'),
  };

  return (
    <Screen
      testID="load-detail-screen"
      topBar={topBar}
      banner={
        <BookingFailureNotice
          failure={threadActions.bookingFailure}
          onDismiss={threadActions.dismissBookingFailure}
        />
      }
      bottomBar={isOpen ? <OpenLoadBar load={load} /> : <ClosedLoadBar load={load} />}
    >
      {!isOpen && (
        <Notice
          tone={status === 'booked' ? 'success' : 'neutral'}
          message={t(`status.${status}`)}
        />
      )}
      <RouteSummary
        load={load}
        badge={<LoadStatusBadge status={status} />}
        time={formatAge(load.created_at, now)}
      >
        {showsTargetPrice && (
          <ValueRow
            label={t(load.instant_booking ? 'price.fixed' : 'price.target')}
            value={load.target_price_cny ?? t('common:money.negotiable')}
            tone="brand"
            testID="target-price"
          />
        )}
      </RouteSummary>
      {!isMapBelowQuotes && <RouteMap load={load} />}
      {isOpen && <QuoteSection load={load} now={now} threadActions={threadActions} />}
      <DeferredContent>
        {isMapBelowQuotes && <RouteMap load={load} />}
        {isOpen && <MatchingTruckSection load={load} now={now} />}
        <OtherThreadSection load={load} now={now} />
        <CargoFacts load={load} extraFacts={[insuranceFact]} />
      </DeferredContent>
      {threadActions.offerSheet && (
        <ThreadOfferSheet
          load={load}
          request={threadActions.offerSheet}
          onClose={threadActions.closeOfferSheet}
        />
      )}
    </Screen>
  );
}
