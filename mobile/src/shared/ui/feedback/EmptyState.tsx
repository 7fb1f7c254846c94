import type { Tone } from '../../theme';
import { createStyles } from '../../theme';
import type { Action, IconName } from '../base';
import { Avatar, Button, Stack, Text } from '../base';

interface EmptyStateProps {
  title: string;
  body?: string;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({
  title,
  body,
  icon = 'file-tray-outline',
  tone,
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack gap="lg" align="center" style={styles.container}>
      <Avatar icon={icon} tone={tone} size="lg" />
      <Stack gap="xs">
        <Text variant="title" align="center">
          {title}
        </Text>
        {body ? (
          <Text tone="secondary" align="center">
            {body}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} variant="secondary" />}
    </Stack>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
}));
