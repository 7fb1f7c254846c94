import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactNode } from 'react';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme';
import { Icon, Row, Text } from '../base';

const TOAST_TONES = {
  success: { icon: 'checkmark-circle', haptic: NotificationFeedbackType.Success, durationMs: 3000 },
  info: { icon: 'information-circle', haptic: null, durationMs: 4000 },
  danger: { icon: 'alert-circle', haptic: NotificationFeedbackType.Error, durationMs: 6000 },
} as const;

type ToastTone = keyof typeof TOAST_TONES;
type ShowToast = (message: string, tone?: ToastTone) => void;

interface ToastProps {
  message: string;
  tone: ToastTone;
}

const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast(message, tone = 'success')`. A new toast replaces the visible one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a UiProvider ancestor.');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastProps | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
    const { haptic } = TOAST_TONES[tone];
    if (haptic) void notificationAsync(haptic);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Positioned over the top bar's title, clear of the keyboard, sheets and the updated content. */
function Toast({ message, tone }: ToastProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const textTone = tone === 'danger' ? 'onBrand' : 'onInverse';
  return (
    <View style={[styles.overlay, { top }]}>
      <Row role="status" testID="toast" style={[styles.toast, tone === 'danger' && styles.danger]}>
        <Icon name={TOAST_TONES[tone].icon} tone={textTone} />
        <Text variant="bodyStrong" tone={textTone} style={styles.message}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  overlay: {
    position: 'absolute',
    left: sizes.touchTarget,
    right: sizes.touchTarget,
    marginTop: spacing.xs,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
  },
  danger: { backgroundColor: colors.alertPressed },
  message: { flexShrink: 1 },
}));
