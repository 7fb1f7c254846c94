export { roundCoordinates } from './coordinates';
export { listCities } from './divisions';
export { resolvePlace, reverseGeocode } from './locate';
export { estimateRoute } from './route/estimateRoute';
export { findPlaceMention, hasPlaceStemAt } from './search/findPlaceMention';
export { searchPlaces } from './search/searchPlaces';
export { toSimplified } from './search/simplified';
