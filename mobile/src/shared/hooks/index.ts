export * from './useAndroidBackButton';
export * from './useDebouncedValue';
export * from './useIsScreenActive';
