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
    updateNow();
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = useClockStore.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs, isActive]);

  return now;
}
