export * from './components';
export * from './context';
export * from './DateTimeDialog';
export * from './locationAccess';
export type * from './locationService';
export * from './mapBounds';
export type * from './types';
export * from './useCurrentPosition';
export * from './usePhotoCapture';
