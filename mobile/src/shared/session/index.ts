export * from './currentUser';
export * from './preferences';
export * from './sessionLifecycle';
export { getSessionUserId, useSessionUserId, watchSessionUserId } from './sessionStore';
export * from './useVerificationGate';
