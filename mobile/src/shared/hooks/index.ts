export * from './useDebouncedValue';
export * from './useIsScreenActive';
