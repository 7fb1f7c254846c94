import { Pressable } from 'react-native';
import { useTranslation } from '../../i18n';
import { createStyles } from '../../theme';
import { Icon, Row } from '../base';

const SCORES = [1, 2, 3, 4, 5];

interface StarRatingProps {
  label: string;
  value: number | null;
  /** Omit it to show a score read-only. */
  onChange?: (score: number) => void;
}

export function StarRating({ label, value, onChange }: StarRatingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" justify="center" role="radiogroup" aria-label={label}>
      {SCORES.map((score) => {
        const isFilled = value !== null && score <= value;
        return (
          <Pressable
            key={score}
            role="radio"
            aria-label={t('form.stars', { count: score })}
            aria-checked={score === value}
            disabled={!onChange}
            onPress={() => onChange?.(score)}
            style={({ pressed }) => [styles.star, pressed && styles.pressed]}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size="lg"
              tone={isFilled ? 'star' : 'secondary'}
            />
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ opacity, sizes }) => ({
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
}));
