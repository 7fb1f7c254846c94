export * from './charges';
export * from './format';
export * from './journal';
