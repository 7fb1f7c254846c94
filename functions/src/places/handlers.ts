import { defineHandler } from '../platform/handler';
import { estimateRoute, resolvePlace, reverseGeocode, searchPlaces } from '.';

export const placeHandlers = [
  defineHandler('searchPlaces', ({ text }) => ({ places: searchPlaces(text) })),
  defineHandler('reverseGeocode', ({ position }) => ({ place: reverseGeocode(position) })),
  defineHandler('estimateRoute', ({ origin, dest }) =>
    estimateRoute(resolvePlace(origin), resolvePlace(dest)),
  ),
];
