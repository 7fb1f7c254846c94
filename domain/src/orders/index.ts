export * from './createOrder';
export * from './steps';
export * from './table';
export * from './eligibility';
export { getHeldForDriver, getOrderDistribution, isInfoFeeHeld } from './transfers';
export * from './orderNumber';
