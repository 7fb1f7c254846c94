import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme';

/** An app-wide banner, such as the offline notice, that every `Screen` shows under its top bar. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  children: ReactNode;
  topBar?: ReactNode;
  /** Pinned between the top bar and the content: a notice, tabs or filters. */
  banner?: ReactNode;
  bottomBar?: ReactNode;
  /** Set to false if the content is a list that scrolls and pads itself. */
  scroll?: boolean;
  background?: 'canvas' | 'card';
  testID?: string;
}

export function Screen({
  children,
  topBar,
  banner,
  bottomBar,
  scroll = true,
  background = 'canvas',
  testID,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const appBanner = useContext(ScreenBannerContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      testID={testID}
      style={[
        styles.fill,
        styles[background],
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[topBar ? styles.card : null, { paddingTop: insets.top }]}>{topBar}</View>
      {appBanner}
      {banner}
      {scroll ? (
        <ScrollView
          // Lets a keyboard scroll content that has no control. Native scroll views already do.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          style={styles.fill}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <View style={[bottomBar ? styles.card : null, { paddingBottom: bottomInset }]}>
        {bottomBar}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  canvas: { backgroundColor: colors.canvas },
  card: { backgroundColor: colors.card },
  scrollContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
}));
