import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { createStyles } from '../../theme';
import { IconButton, Row, Stack, Text } from '../base';

interface TopBarProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Shown at the left edge, such as the wordmark on a home screen. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function TopBar({ title, subtitle, onBack, leading, actions }: TopBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Equal sides centre a title. Without a title, each side takes the width that it needs.
  const sideStyle = title ? styles.equalSide : null;
  return (
    <Row gap="xs" justify="space-between" style={styles.bar}>
      <Row gap="none" style={sideStyle}>
        {onBack && <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />}
        {leading ? <Row style={styles.leading}>{leading}</Row> : null}
      </Row>
      {title ? (
        <Stack gap="none" style={actions ? styles.narrowTitle : styles.wideTitle}>
          <Text
            role="heading"
            variant="title"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="meta"
              tone="secondary"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      ) : null}
      <Row gap="none" justify="flex-end" style={sideStyle}>
        {actions}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  bar: {
    minHeight: sizes.topBar,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  equalSide: { flex: 1 },
  leading: { paddingLeft: spacing.md },
  narrowTitle: { maxWidth: '47%' },
  wideTitle: { maxWidth: '70%' },
}));
