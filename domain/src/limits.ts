import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time/durations';

// Loads and prices
export const MAX_WEIGHT_T = 100;
/** A six-axle truck may weigh 49 t in all, which leaves about this much for cargo. */
export const SINGLE_TRUCK_WEIGHT_T = 32;
export const MAX_VOLUME_M3 = 500;
export const MIN_TRUCK_LENGTH_M = 1.5;
export const MAX_TRUCK_LENGTH_M = 30;
export const MIN_PRICE_CNY = 50;
export const MAX_PRICE_CNY = 200_000;
export const MAX_CARGO_VALUE_CNY = 1_000_000;
export const MAX_LOADING_HORIZON_MS = 30 * DAY_MS;
export const MIN_PIN_SEPARATION_KM = 0.2;
export const MIN_ORDERS_FOR_LANE_MEDIAN = 5;

// Orders and money
export const PAYMENT_TIMEOUT_MS = 30 * MINUTE_MS;
export const AUTO_RELEASE_DELAY_MS = 72 * HOUR_MS;
export const PICKUP_OVERDUE_MS = 24 * HOUR_MS;
export const DELIVERY_OVERDUE_MS = 48 * HOUR_MS;
export const RATING_WINDOW_MS = 7 * DAY_MS;
export const MIN_WITHDRAWAL_CNY = 10;
export const PAYOUT_MANUAL_RESOLUTION_DELAY_MS = 24 * HOUR_MS;
export const MAX_UNDELIVERED_FOR_INSTANT_BOOKING = 3;

// Sign-in
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 5 * MINUTE_MS;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const SIGN_IN_CODE_RESEND_DELAY_MS = 60 * SECOND_MS;
export const MAX_SIGN_IN_CODES_PER_DAY = 10;

// Location
export const AVAILABILITY_TTL_MS = 12 * HOUR_MS;
export const MIN_MOVING_SPEED_KMH = 5;
export const MOVING_PING_INTERVAL_MS = 30 * SECOND_MS;
export const STOPPED_PING_INTERVAL_MS = 5 * MINUTE_MS;
export const STALE_LOCATION_MS = 10 * MINUTE_MS;
export const MAX_PINGS_PER_UPLOAD = 400;
export const MAX_QUEUED_PINGS = 5_000;
export const RETURN_LOAD_RADIUS_KM = 100;

// Counts
export const MAX_OPEN_LOADS = 200;
export const MAX_THREADS_PER_LOAD = 100;
/** Includes idle threads. Booking, editing or ending a load writes them all in one transaction. */
export const MAX_TOTAL_THREADS_PER_LOAD = 200;
export const MAX_ACTIVE_OFFERS_PER_DRIVER = 30;
export const MAX_THREAD_MESSAGES_PER_MINUTE = 30;
export const MAX_RANKED_CANDIDATES = 150;
export const MAX_INVITATIONS_PER_CALL = 20;
export const MAX_FAMILIAR_TRUCKS = 500;
export const MAX_SAVED_PLACES = 100;
export const MAX_SAVED_CARDS = 10;
export const MAX_PLATE_LOOKUPS_PER_DAY = 50;
export const MAX_PHOTOS_PER_PARTY = 6;

// Gateway requests, which could harass a party or test stolen card numbers
export const MAX_MASKED_CALLS_PER_HOUR = 30;
export const MAX_CARD_CHECKS_PER_DAY = 20;

// Sizes
export const MAX_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 500;
export const MAX_PASTED_TEXT_LENGTH = 2_000;
export const MAX_PHOTO_BYTES = 600_000;
