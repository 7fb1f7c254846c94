import { useCallback, useEffect } from 'react';
import { useCallQuery, useConnectivity } from '@/shared/api';
import { useSavedPlaces } from '../../saved-places/model/useSavedPlaces';
import { listRecentPlaces } from '../lib/recentLoads';
import { findUnambiguousPlace, isUnresolved, type Stop, type StopName } from '../lib/stops';
import type { LoadForm } from './useLoadForm';
import { useRecentLoads } from './useRecentLoads';

/** Resolves a stop that was entered offline as soon as the search answers. */
export function useStopField({ form, values }: LoadForm, name: StopName) {
  // Read while the picker is closed too, so that they are on the phone if it goes offline.
  const savedPlaces = useSavedPlaces().data ?? [];
  const recentPlaces = listRecentPlaces(useRecentLoads(), name);

  const stop = values[name];
  const { searchText } = stop;
  const shouldResolve = useConnectivity() === 'online' && isUnresolved(stop);
  const { data } = useCallQuery('searchPlaces', shouldResolve ? { text: searchText } : null);
  const resolvedPlace = data ? findUnambiguousPlace(searchText, data.places) : null;

  // The field stays pristine, so that unresolved text is not flagged as a missing value.
  const setStop = useCallback(
    (nextStop: Stop) => form.setFieldValue(name, nextStop, { dontUpdateMeta: true }),
    [form, name],
  );

  useEffect(() => {
    if (resolvedPlace) setStop({ place: resolvedPlace, searchText });
  }, [resolvedPlace, searchText, setStop]);

  return {
    stop,
    setStop,
    savedPlaces,
    recentPlaces,
    isAutoResolved: stop.place !== null && searchText !== '',
    needsChoice: data !== undefined && resolvedPlace === null,
  };
}

export type StopFieldState = ReturnType<typeof useStopField>;
