import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { RouteParamList, StackParamList } from './routes';

export type AppNavigation = StackNavigationProp<StackParamList>;

/** A tab is opened from any screen with `navigation.popTo('Tabs', { screen: 'Wallet' })`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns the params of the enclosing screen: `useRouteParams<'Order'>()`. */
export function useRouteParams<Name extends keyof RouteParamList>(): RouteParamList[Name] {
  return useRoute<RouteProp<RouteParamList, Name>>().params as RouteParamList[Name];
}
