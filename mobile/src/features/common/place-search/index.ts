export { toRegion, type Region } from './lib/regions';
export { usePlaceSearch, type PlaceSearch } from './model/usePlaceSearch';
export { useRegionName } from './model/useRegionName';
export { PlaceSearchField } from './ui/PlaceSearchField';
export { PlaceSearchResults } from './ui/PlaceSearchResults';
export { RegionSearchModal } from './ui/RegionSearchModal';
