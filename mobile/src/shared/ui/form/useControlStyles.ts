import { createStyles } from '../../theme';

/** The bordered box that text, select and picker fields share. */
export const useControlStyles = createStyles(
  ({ colors, opacity, radii, sizes, spacing, tones }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.control,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.canvas,
    },
    focused: {
      borderColor: colors.brandText,
      backgroundColor: colors.card,
      boxShadow: `0 0 0 3px ${colors.brandSoft}`,
    },
    invalid: { borderColor: tones.danger.text },
    pressed: { opacity: opacity.pressed },
  }),
);
