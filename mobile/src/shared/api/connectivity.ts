import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../device';
import { getFirebaseServices } from './firebaseServices';

let isReconnecting = false;

/** Skips Firestore's own reconnection backoff, which grows to a minute. */
export async function reconnectFirestore(): Promise<void> {
  if (isReconnecting) return;
  isReconnecting = true;
  const firestore = getFirebaseServices().getFirestore();
  try {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  } finally {
    isReconnecting = false;
  }
}

/** Feeds the device's network and foreground state to TanStack Query's managers. */
export function watchConnectivity(networkMonitor: NetworkMonitor): void {
  onlineManager.setEventListener((setOnline) => networkMonitor.subscribe(setOnline));
  onlineManager.subscribe((isOnline) => {
    if (isOnline) void reconnectFirestore();
  });
  focusManager.setEventListener((setFocused) => {
    const updateFocus = () => setFocused(AppState.currentState !== 'background');
    updateFocus();
    const subscription = AppState.addEventListener('change', updateFocus);
    return () => subscription.remove();
  });
}
