import type { Tone } from '../../theme';
import { createStyles, useTheme } from '../../theme';
import type { Action, IconName } from '../base';
import { Button, Icon, Row, Stack, Text } from '../base';

const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'shield-checkmark',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  progress: 'time',
  neutral: 'information-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Square corners and less height, for the full-width slot under the top bar. */
  banner?: boolean;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  banner,
  testID,
}: NoticeProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <Row
      wrap
      gap="none"
      justify="flex-end"
      testID={testID}
      style={[banner ? styles.banner : styles.inline, { backgroundColor: tones[tone].fill }]}
    >
      <Row align="flex-start" style={styles.content}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={title ? 'md' : 'sm'} tone={tone} />
        <Stack flex gap="xxs" accessible role={isAlert ? 'alert' : 'status'} aria-live="polite">
          {title ? (
            <Text variant="bodyStrong" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="meta" tone={tone}>
            {message}
          </Text>
        </Stack>
      </Row>
      {action && <Button {...action} variant="ghost" size="small" />}
    </Row>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  inline: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  banner: { paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, flexBasis: '60%', paddingVertical: spacing.sm },
}));
