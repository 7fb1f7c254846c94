import { useState } from 'react';
import { useCurrentUser, useLanguageSync } from '@/shared/session';
import { AuthNavigator } from './navigation/AuthNavigator';
import { DriverNavigator } from './navigation/DriverNavigator';
import { NavigationRoot } from './navigation/NavigationRoot';
import { ShipperNavigator } from './navigation/ShipperNavigator';

const NEW_USER_ROUTES = { routes: [{ name: 'Tabs' }, { name: 'Verification' }] };

/** Hooks that run for as long as a user with a role is signed in, whatever the screen. */
function SessionServices(): null {
  useLanguageSync();
  return null;
}

export function SignedInApp() {
  const { role } = useCurrentUser();
  const [isNewUser] = useState(role === null);
  if (role === null) return <AuthNavigator step="RoleChoice" />;
  return (
    <NavigationRoot initialState={isNewUser ? NEW_USER_ROUTES : undefined}>
      {role === 'shipper' ? <ShipperNavigator /> : <DriverNavigator />}
      <SessionServices />
    </NavigationRoot>
  );
}
