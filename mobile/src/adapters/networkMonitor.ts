import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '@/shared/device';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe requests a Google host that mainland networks block.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(onChange) {
      // `isConnected` is null while unknown, which counts as online.
      const unsubscribe = addEventListener((state) => onChange(state.isConnected !== false));
      // iOS reports no network change that happens while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
