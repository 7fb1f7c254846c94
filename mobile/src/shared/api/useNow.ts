import { MINUTE_MS } from '@camelbell/domain';
import { startTransition, useEffect, useState } from 'react';
import { useIsScreenActive } from '../hooks';
import { getNow, useClockStore } from './clock';

/** Returns the server's time, updated every `intervalMs` while the screen is active. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const [now, setNow] = useState(getNow);
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (!isActive) return;
    // A new time renders every card, which must not delay a tap or a scroll.
    const updateNow = () => startTransition(() => setNow(getNow()));
    // A screen that was hidden only briefly keeps its time until the update is due.
    const elapsedMs = getNow() - now;
    const timer = setTimeout(updateNow, elapsedMs < 0 ? 0 : Math.max(0, intervalMs - elapsedMs));
    const unsubscribe = useClockStore.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [intervalMs, isActive, now]);

  return now;
}
