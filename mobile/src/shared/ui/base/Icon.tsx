import Ionicons from '@expo/vector-icons/Ionicons';
import type { IconSize, TextTone } from '../../theme';
import { useTheme } from '../../theme';
import { TruckGlyph } from './TruckGlyph';

export type IconName = keyof typeof Ionicons.glyphMap | 'truck';

interface IconProps {
  name: IconName;
  size?: IconSize;
  tone?: TextTone;
  /** Overrides `tone` where a library supplies the colour, as the tab bar does. */
  color?: string;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 'md', tone = 'default', color }: IconProps) {
  const { iconSizes, textColors } = useTheme();
  const glyphProps = { size: iconSizes[size], color: color ?? textColors[tone] };
  if (name === 'truck') return <TruckGlyph {...glyphProps} />;
  return <Ionicons aria-hidden name={name} {...glyphProps} />;
}
