import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { PushBanner } from '@/features/common/push';
import { TrackingService } from '@/features/driver/tracking';
import { useCurrentUser, useLanguageSync } from '@/shared/session';
import { AuthNavigator } from './navigation/AuthNavigator';
import { DriverNavigator } from './navigation/DriverNavigator';
import { getInitialState } from './navigation/initialState';
import { NavigationRoot } from './navigation/NavigationRoot';
import { ShipperNavigator } from './navigation/ShipperNavigator';

/** Hooks that run for as long as a user with a role is signed in, whatever the screen. */
function SessionServices(): null {
  useLanguageSync();
  return null;
}

export function SignedInApp() {
  const { role } = useCurrentUser();
  const [initialState] = useState(() => getInitialState(role === null));
  if (role === null) return <AuthNavigator step="RoleChoice" />;
  return (
    <NavigationRoot initialState={initialState}>
      {/* Sheets render here, so their content sees only the contexts above this provider. */}
      <BottomSheetModalProvider>
        {role === 'shipper' ? <ShipperNavigator /> : <DriverNavigator />}
        <SessionServices />
        {role === 'driver' && <TrackingService />}
        <PushBanner />
      </BottomSheetModalProvider>
    </NavigationRoot>
  );
}
