import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { navigationRef } from '@/shared/navigation';
import { useTheme } from '@/shared/theme';
import { UiProvider } from '@/shared/ui';

interface NavigationRootProps {
  initialState?: InitialState;
  children: ReactNode;
}

export function NavigationRoot({ initialState, children }: NavigationRootProps) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.brandText,
        background: colors.canvas,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.alert,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <UiProvider>{children}</UiProvider>
    </NavigationContainer>
  );
}
