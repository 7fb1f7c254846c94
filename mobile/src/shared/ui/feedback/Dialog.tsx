import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { createStyles } from '../../theme';
import { Stack, Text } from '../base';
import { AppModal } from './AppModal';

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface DialogProps {
  title: string;
  body?: string;
  /** Called for Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Buttons, the main one first. They stay visible while the content scrolls. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({ title, body, onClose, actions, children }: DialogProps) {
  const styles = useStyles();
  // No animation: iOS drops a dialog or picker that is presented while another is animating out.
  return (
    <AppModal transparent label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.panel} onAccessibilityEscape={onClose}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="section">
              {title}
            </Text>
            {body ? <Text tone="secondary">{body}</Text> : null}
            {children}
          </ScrollView>
          <DialogActions>{actions}</DialogActions>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

/** Ignores the second tap of a double tap on the control that opened the dialog. */
function DialogActions({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Stack gap="sm" style={[styles.actions, !acceptsTaps && styles.inert]}>
      {children}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  inert: { pointerEvents: 'none' },
  actions: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
}));
