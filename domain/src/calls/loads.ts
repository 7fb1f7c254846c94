import * as v from 'valibot';
import {
  coordinatesSchema,
  divisionCodeSchema,
  idSchema,
  loadInputSchema,
  pastedTextSchema,
  placeRefSchema,
  priceSchema,
  requireText,
} from '../input';
import type { ParsedPosting, Place, PriceGuidance, Route } from '../model';
import type { AppCallTable } from './define';
import { ACTIVE_SHIPPER, ANY_ROLE, defineResult, NO_RESULT, SHIPPER } from './define';

export const loadCalls = {
  searchPlaces: {
    access: ANY_ROLE,
    input: v.object({ text: requireText(pastedTextSchema) }),
    result: defineResult<{ places: Place[] }>(),
    errors: [],
  },
  /** Returns the pinned place at a map pin or GPS position. */
  reverseGeocode: {
    access: ANY_ROLE,
    input: v.object({ position: coordinatesSchema }),
    result: defineResult<{ place: Place }>(),
    errors: ['place_unknown'],
  },
  estimateRoute: {
    access: ANY_ROLE,
    input: v.object({ origin: placeRefSchema, dest: placeRefSchema }),
    result: defineResult<Route>(),
    errors: ['place_unknown', 'no_road_access'],
  },
  getPriceGuidance: {
    access: ANY_ROLE,
    input: v.object({ origin_city_code: divisionCodeSchema, dest_city_code: divisionCodeSchema }),
    result: defineResult<PriceGuidance>(),
    errors: [],
  },
  readPosting: {
    access: SHIPPER,
    input: v.object({ text: requireText(pastedTextSchema) }),
    result: defineResult<ParsedPosting>(),
    errors: [],
  },
  postLoad: {
    access: ACTIVE_SHIPPER,
    input: v.object({ request_id: idSchema, load: loadInputSchema }),
    result: defineResult<{ load_id: string }>(),
    errors: ['place_unknown', 'no_road_access', 'limit_reached'],
  },
  /** Ends the active offers if `isMaterialEdit` holds. */
  editLoad: {
    access: ACTIVE_SHIPPER,
    input: v.object({ load_id: idSchema, load: loadInputSchema }),
    result: NO_RESULT,
    errors: ['place_unknown', 'no_road_access', 'load_not_open'],
  },
  setTargetPrice: {
    access: ACTIVE_SHIPPER,
    input: v.object({ load_id: idSchema, target_price_cny: priceSchema }),
    result: NO_RESULT,
    errors: ['load_not_open'],
  },
  cancelLoad: {
    access: SHIPPER,
    input: v.object({ load_id: idSchema }),
    result: NO_RESULT,
    errors: ['load_not_open'],
  },
} satisfies AppCallTable;
