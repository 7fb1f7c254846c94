import { createDeviceStore } from '../storage';

interface SessionState {
  /** Saved, so that launch need not wait for Firebase Auth, which can take a minute offline. */
  userId: string | null;
  /** Whose drafts and queues are on the phone. It outlasts a sign-out the user did not ask for. */
  dataOwnerId: string | null;
}

export const useSessionStore = createDeviceStore<SessionState>({
  name: 'session',
  version: 1,
  initialState: { userId: null, dataOwnerId: null },
});

/** Returns null while signed out. */
export function useSessionUserId(): string | null {
  return useSessionStore((state) => state.userId);
}

export function getSessionUserId(): string | null {
  return useSessionStore.getState().userId;
}

/** Reports the current user id and each change. */
export function watchSessionUserId(onChange: (userId: string | null) => void): void {
  onChange(getSessionUserId());
  useSessionStore.subscribe(({ userId }) => onChange(userId));
}
