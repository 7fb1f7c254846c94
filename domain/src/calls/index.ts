export { signInCalls, truckSchema } from './accounts';
// By name, because `export *` would evaluate every call's schema when the app launches.
export { allCalls, appCalls } from './contract';
export type * from './contract';
export type { Access, CallDefinition } from './define';
export * from './errors';
export { TRIP_STEPS, type TripStep } from './orders';
export { supportCalls, type Page, type PageCursor } from './support';
export type { TruckMatch } from './trucks';
export type { PaymentOutcome } from './wallet';
