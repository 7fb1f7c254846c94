import type { InitialState } from '@react-navigation/native';
import { getInterruptedCaptureRoute } from '@/features/common/verification';

const STACKS_BY_TOP_ROUTE = {
  Tabs: ['Tabs'],
  Verification: ['Tabs', 'Verification'],
  VehicleChange: ['Tabs', 'Vehicle', 'VehicleChange'],
} as const;

/** Opens Verification for a new user, or the form whose camera was open when the app was killed. */
export function getInitialState(isNewUser: boolean): InitialState {
  const topRoute = isNewUser ? 'Verification' : (getInterruptedCaptureRoute() ?? 'Tabs');
  return { routes: STACKS_BY_TOP_ROUTE[topRoute].map((name) => ({ name })) };
}
