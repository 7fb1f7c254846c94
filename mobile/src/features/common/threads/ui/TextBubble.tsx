import { PHONE_MASK } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Icon, Row, Stack, Text } from '@/shared/ui';

export function TextBubble({ text, isOwn }: { text: string; isOwn: boolean }) {
  const { t } = useTranslation('threads');
  const styles = useStyles();
  const noteTone = isOwn ? 'onBrandSecondary' : 'secondary';
  return (
    <Stack gap="xxs" style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      <Text selectable tone={isOwn ? 'onBrand' : 'default'}>
        {text}
      </Text>
      {text.includes(PHONE_MASK) && (
        <Row gap="xs">
          <Icon name="eye-off-outline" size="xs" tone={noteTone} />
          <Text variant="meta" tone={noteTone}>
            {t('history.masked')}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  own: {
    borderBottomRightRadius: radii.badge,
    borderColor: colors.brand,
    backgroundColor: colors.brand,
  },
  other: {
    borderBottomLeftRadius: radii.badge,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
