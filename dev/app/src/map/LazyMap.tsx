import { lazy, Suspense } from 'react';
import type { MapProps } from '@/shared/device';

const SvgMap = lazy(async () => ({ default: (await import('./SvgMap')).SvgMap }));

/** Loads the coastline and the place names when a map is first shown. */
export function LazyMap(props: MapProps) {
  return (
    <Suspense>
      <SvgMap {...props} />
    </Suspense>
  );
}
