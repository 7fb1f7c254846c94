import type { Load, Thread } from '@camelbell/domain';
import { useState } from 'react';
import { useDriverContext } from '@/features/driver/board';
import { useIsOffline } from '@/shared/api';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { useUserId, useVerificationGate } from '@/shared/session';
import { getInstantPrice, getLoadSituation } from '../lib/loadSituation';
import { useInstantBooking } from './useInstantBooking';

export function useDriverLoad(load: Load, thread: Thread | null) {
  const navigation = useAppNavigation();
  const driverId = useUserId();
  const isOffline = useIsOffline();
  const { requireVerification } = useVerificationGate();
  const { openQuote = false, emptyLegStart } = useRouteParams<'DriverLoad'>();
  const [isQuoteRequested, setIsQuoteRequested] = useState(openQuote);
  const { truck, position, now } = useDriverContext();
  const booking = useInstantBooking(load);

  const situation = getLoadSituation(load, thread, truck, now);
  const canOffer = situation.kind === 'quotable' || situation.kind === 'negotiating';
  // Otherwise the sheet would open by itself when a cancelled order reopens the load.
  if (isQuoteRequested && !canOffer) setIsQuoteRequested(false);
  return {
    load,
    thread,
    truck,
    position: emptyLegStart ?? position,
    now,
    situation,
    isOffline,
    booking,
    instantPriceCny: canOffer ? getInstantPrice(load, truck) : null,
    isQuoteSheetOpen: isQuoteRequested && canOffer,
    openQuoteSheet: () => setIsQuoteRequested(requireVerification()),
    closeQuoteSheet: () => setIsQuoteRequested(false),
    openThread: () => navigation.navigate('Thread', { loadId: load.id, driverId }),
    openOrder: (orderId: string) => navigation.navigate('Order', { orderId }),
    openBoard: () => navigation.popTo('Tabs', { screen: 'Board' }),
  };
}

export type DriverLoadModel = ReturnType<typeof useDriverLoad>;
