import { View } from 'react-native';
import type { Tone } from '../../theme';
import { createStyles, useTheme } from '../../theme';
import type { IconName } from '../base';
import { Icon, Row, Text } from '../base';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
        {icon && <Icon name={icon} size="xs" tone={tone} />}
        <Text variant="badge" tone={tone} style={styles.label}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  // The row keeps the fill as narrow as its label inside a parent that stretches its children.
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
}));
