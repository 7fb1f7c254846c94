export * from './calls';
export * from './geo';
export * from './input';
export * from './limits';
export * from './matching';
export * from './model';
export * from './money';
export * from './orders';
export * from './time';
export * from './wording';

/** The two fee rules under the names of the fees, for scripts. */
export { calculateInfoFee as infoFee, calculatePremium as premium } from './money';
