import { collections } from '@camelbell/domain';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { useSessionUserId } from '../../session/sessionStore';
import { Notice, ScreenBannerContext } from '../../ui';
import { restartServiceProbe, useServiceProbe } from '../calls/useServiceProbe';
import { reconnectFirestore } from '../connectivity';
import { useLiveDocument } from '../live/useLiveQuery';
import { useIsOffline } from '../network';

export type Connectivity = 'online' | 'offline' | 'unreachable';

const ConnectivityContext = createContext<Connectivity>('online');

export function useConnectivity(): Connectivity {
  return useContext(ConnectivityContext);
}

function retryConnection(): void {
  void restartServiceProbe();
  void reconnectFirestore();
}

function ConnectivityBanner() {
  const { t } = useTranslation('errors');
  const connectivity = useConnectivity();
  const isSignedIn = useSessionUserId() !== null;
  if (connectivity === 'online') return null;
  if (connectivity === 'offline') {
    const message = t(isSignedIn ? 'banner.offline' : 'banner.offlineSignedOut');
    return (
      <Notice
        banner
        tone="warning"
        icon="cloud-offline"
        message={message}
        testID="offline-banner"
      />
    );
  }
  return (
    <Notice
      banner
      tone="warning"
      message={t('banner.unreachable')}
      action={{ label: t('banner.retry'), onPress: retryConnection }}
      testID="unreachable-banner"
    />
  );
}

const BANNER = <ConnectivityBanner />;

/** Watches the network, the functions and Firestore, and gives every Screen its banner. */
export function ConnectivityProvider({ children }: { children: ReactNode }) {
  const isOffline = useIsOffline();
  const probe = useServiceProbe();
  const userState = useLiveDocument(collections.users, useSessionUserId());
  const isUnreachable = probe.isUnreachable || userState.error?.kind === 'unreachable';
  const serviceState = isUnreachable ? 'unreachable' : 'online';
  return (
    <ConnectivityContext value={isOffline ? 'offline' : serviceState}>
      <ScreenBannerContext value={BANNER}>{children}</ScreenBannerContext>
    </ConnectivityContext>
  );
}
