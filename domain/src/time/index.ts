export * from './chinaTime';
export * from './durations';
