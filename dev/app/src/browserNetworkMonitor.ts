import type { NetworkMonitor } from '@/shared/device';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(onChange) {
    const reportState = () => onChange(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
