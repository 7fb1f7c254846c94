import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createStyles } from '../../theme';
import type { IconName } from '../base';
import { Icon, Row, Stack, Text } from '../base';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Non-interactive content inside the pressable area, such as an avatar or a badge. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A separate control, placed outside the pressable area. */
  accessory?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  accessory,
  destructive,
  onPress,
  testID,
}: ListRowProps) {
  const styles = useStyles();
  const hasChevron = onPress !== undefined && !accessory && !destructive;
  const content = (
    <>
      {icon && <Icon name={icon} tone={destructive ? 'danger' : 'brand'} />}
      {leading}
      <Stack flex gap="xxs">
        <Text variant="bodyStrong" tone={destructive ? 'danger' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size="sm" tone="secondary" />}
    </>
  );
  return (
    <Row gap="none" testID={testID}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {accessory ? (
        <Row gap="none" style={styles.accessory}>
          {accessory}
        </Row>
      ) : null}
    </Row>
  );
}

const useStyles = createStyles(({ opacity, sizes, spacing }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { opacity: opacity.pressed },
  value: { maxWidth: '45%' },
  accessory: { paddingRight: spacing.sm },
}));
