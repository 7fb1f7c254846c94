import { View } from 'react-native';
import type { Tone } from '../../theme';
import { createStyles, useTheme } from '../../theme';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';

const TEXT_VARIANTS = { sm: 'bodyStrong', md: 'section', lg: 'price' } as const;

interface AvatarProps {
  /** Its first character is shown. If it is empty, `icon` is shown. */
  name?: string;
  icon?: IconName;
  tone?: Tone;
  size?: keyof typeof TEXT_VARIANTS;
}

/** A decorative tinted circle with an initial or an icon. */
export function Avatar({ name = '', icon = 'person', tone = 'brand', size = 'md' }: AvatarProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  const [initial] = Array.from(name);
  return (
    <View aria-hidden style={[styles.circle, styles[size], { backgroundColor: tones[tone].fill }]}>
      {initial ? (
        <Text variant={TEXT_VARIANTS[size]} tone={tone} allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon name={icon} size={size} tone={tone} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  sm: { width: 36, height: 36 },
  md: { width: 44, height: 44 },
  lg: { width: 64, height: 64 },
}));
