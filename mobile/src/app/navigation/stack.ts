import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { StackParamList } from '@/shared/navigation';

/** Register screens with `getComponent`, so that a screen's module runs when it is first opened. */
export const Stack = createStackNavigator<StackParamList>();

/** Screens draw their own TopBar. */
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
