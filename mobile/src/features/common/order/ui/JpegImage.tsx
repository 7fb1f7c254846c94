import { Image } from 'react-native';
import { createStyles } from '@/shared/theme';

interface JpegImageProps {
  base64: string;
  label: string;
  /** A thumbnail is cropped to fill its parent. */
  variant: 'thumbnail' | 'preview';
}

export function JpegImage({ base64, label, variant }: JpegImageProps) {
  const styles = useStyles();
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri: `data:image/jpeg;base64,${base64}` }}
      resizeMode={variant === 'thumbnail' ? 'cover' : 'contain'}
      style={styles[variant]}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  thumbnail: { width: '100%', height: '100%' },
  preview: {
    width: '100%',
    height: 300,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
}));
