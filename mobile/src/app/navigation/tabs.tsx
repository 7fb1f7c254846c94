import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/shared/i18n';
import type { TabParamList } from '@/shared/navigation';
import { useTheme } from '@/shared/theme';
import { Icon, Text, type IconName } from '@/shared/ui';

type TabName = keyof TabParamList;

export const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<TabName, { idle: IconName; selected: IconName }> = {
  ShipperHome: { idle: 'home-outline', selected: 'home' },
  Shipments: { idle: 'cube-outline', selected: 'cube' },
  DriverHome: { idle: 'home-outline', selected: 'home' },
  Board: { idle: 'cube-outline', selected: 'cube' },
  Trips: { idle: 'navigate-outline', selected: 'navigate' },
  Wallet: { idle: 'wallet-outline', selected: 'wallet' },
  Me: { idle: 'person-outline', selected: 'person' },
};

export function useTabOptions() {
  const { t } = useTranslation('navigation');
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return ({ route }: { route: { name: TabName } }): BottomTabNavigationOptions => ({
    headerShown: false,
    title: t(`tabs.${route.name}`),
    tabBarAccessibilityLabel: t(`tabs.${route.name}`),
    tabBarButtonTestID: `tab-${route.name}`,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarLabel: ({ focused, children }) => (
      <Text
        variant="badge"
        tone={focused ? 'brand' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {children}
      </Text>
    ),
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xxs },
    tabBarIcon: ({ focused, color }) => (
      <Icon name={TAB_ICONS[route.name][focused ? 'selected' : 'idle']} color={color} />
    ),
  });
}
