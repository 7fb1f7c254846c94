import type { TextProps as NativeTextProps } from 'react-native';
import { Text as NativeText } from 'react-native';
import type { TextTone, TextVariant } from '../../theme';
import { createStyles, useTheme } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a `Row`. */
  flex?: boolean;
  strikethrough?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  flex,
  strikethrough,
  style,
  ...textProps
}: TextProps) {
  const { textColors } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      {...textProps}
      style={[
        styles[variant],
        { color: textColors[tone], textAlign: align },
        flex && styles.flex,
        strikethrough && styles.strikethrough,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(({ typography }) => ({
  ...typography,
  flex: { flex: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
}));
