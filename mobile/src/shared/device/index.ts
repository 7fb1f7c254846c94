export * from './components';
export * from './context';
export * from './DateTimeDialog';
export * from './mapBounds';
export type * from './types';
export * from './useCurrentPosition';
