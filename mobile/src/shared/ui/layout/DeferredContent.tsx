import type { ReactNode } from 'react';
import { useIsAfterFirstFrame } from '../../hooks';

/** Wraps a long screen's last sections, so that it opens before they are built. */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useIsAfterFirstFrame() ? children : null;
}
