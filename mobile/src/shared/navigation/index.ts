export * from './hooks';
export * from './navigationRef';
export type * from './routes';
export * from './useLeaveConfirmation';
