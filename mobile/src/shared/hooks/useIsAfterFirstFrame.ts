import { startTransition, useEffect, useState } from 'react';

/**
 * False until the component's first frame is drawn. The render that follows is a transition, so a
 * tap interrupts it. `useDeferredValue` would start that render without waiting for the frame.
 */
export function useIsAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsAfterFirstFrame(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isAfterFirstFrame;
}
