export * from './useAndroidBackButton';
export * from './useDebouncedValue';
export * from './useIsAfterFirstFrame';
export * from './useIsScreenActive';
