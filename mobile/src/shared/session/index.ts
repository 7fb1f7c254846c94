export * from './currentUser';
export * from './preferences';
export * from './sessionLifecycle';
export { getSessionUserId, useSessionUserId } from './sessionStore';
export * from './useVerificationGate';
