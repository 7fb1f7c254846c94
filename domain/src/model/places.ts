/** A WGS-84 position. */
export interface Coordinates {
  lat: number;
  lng: number;
}

/** An administrative division with an optional street line. Codes are six-digit GB/T 2260 codes. */
export interface Place extends Coordinates {
  /** The most specific division: the county if known, otherwise the city. */
  code: string;
  city_code: string;
  province_code: string;
  /** Display names in Chinese, each with its English counterpart. */
  city: string;
  city_en: string;
  district: string | null;
  district_en: string | null;
  province: string;
  province_en: string;
  /** The street line, without the division names. May be empty. */
  address: string;
  /** True if `lat` and `lng` are a map pin, false if they are the division's centre. */
  pinned: boolean;
  /** True if the county has no coordinates of its own and uses its city's centre. */
  approximate: boolean;
}

export interface Route {
  distance_km: number;
  duration_min: number;
  /** The route line from origin to destination, simplified for storage on every load. */
  path: Coordinates[];
  /** True if an endpoint is approximate or both resolve to one centre point. */
  approximate: boolean;
}

/** `id` is a slot index below MAX_SAVED_PLACES, which lets the security rules enforce the limit. */
export interface SavedPlace {
  id: string;
  label: string;
  place: Place;
  saved_at: number;
}
