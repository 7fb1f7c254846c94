import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useContext, useEffect, useRef } from 'react';
import { Keyboard, Platform, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks';
import { useTranslation } from '../../i18n';
import { createStyles, useTheme } from '../../theme';
import { IconButton, Row, Stack, Text } from '../base';
import { TextInputContext } from '../form/TextInputContext';

// BottomSheetTextInput moves the sheet with the keyboard, but throws on blur on the web.
const SHEET_INPUT = { Input: Platform.OS === 'web' ? TextInput : BottomSheetTextInput };

interface SheetProps {
  title: string;
  /** Called when the user closes the sheet. It must unmount the sheet. */
  onClose: () => void;
  /** Set to false while a request is pending, to keep the sheet open. */
  dismissible?: boolean;
  children: ReactNode;
}

/** Open while it is mounted: a modal that is dismissed while hidden would never open again. */
export function Sheet({ title, onClose, dismissible = true, children }: SheetProps) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // A sheet renders above the navigator, so it would cover a screen that a push message opens.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  useAndroidBackButton(() => {
    if (dismissible) onClose();
  });

  function handleDismiss() {
    // The modal also reports the closing animation that follows unmounting, when the ref is null.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enablePanDownToClose={dismissible}
      topInset={insets.top + spacing.xxl}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      android_keyboardInputMode="adjustPan"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backdropComponent={dismissible ? SheetBackdrop : BlockingBackdrop}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissible ? onClose : undefined}
          gap="xs"
          style={{ paddingBottom: insets.bottom }}
        >
          <Row style={styles.header}>
            <Text flex role="heading" variant="section">
              {title}
            </Text>
            <IconButton
              icon="close"
              tone="secondary"
              label={t('actions.close')}
              disabled={!dismissible}
              onPress={onClose}
            />
          </Row>
          <Stack gap="lg" style={styles.content}>
            <TextInputContext value={SHEET_INPUT}>{children}</TextInputContext>
          </Stack>
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('actions.dismiss')}
      accessibilityHint={t('actions.close')}
      style={[style, styles.backdrop]}
    />
  );
}

function BlockingBackdrop({ style }: BottomSheetBackdropProps) {
  const styles = useStyles();
  return <View style={[style, styles.backdrop]} />;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { paddingLeft: spacing.xl, paddingRight: spacing.sm },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  background: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  backdrop: { backgroundColor: colors.scrim },
}));
