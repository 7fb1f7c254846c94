import { useTranslation } from '../../i18n';
import type { Tone } from '../../theme';
import { createStyles } from '../../theme';
import type { Action, IconName } from '../base';
import { Avatar, Card, joinLabels, Row, Stack, Text, UnreadDot } from '../base';

export interface CountTile extends Action {
  icon: IconName;
  tone?: Tone;
  /** Null while the count is unknown. */
  count: number | null;
  dot?: boolean;
}

export function CountTiles({ tiles }: { tiles: CountTile[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row align="stretch">
      {tiles.map(({ label, icon, tone, count, dot, onPress }) => (
        <Card
          key={label}
          padding="xs"
          onPress={onPress}
          aria-label={joinLabels(label, count?.toString(), dot && t('states.hasNews'))}
          style={styles.tile}
        >
          <Stack gap="xs" align="center" style={styles.content}>
            <Avatar icon={icon} tone={tone} size="sm" />
            <Text
              variant="meta"
              tone="secondary"
              align="center"
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </Text>
            <Text variant="place" maxFontSizeMultiplier={1.5}>
              {count ?? '–'}
            </Text>
          </Stack>
          {dot && <UnreadDot style={styles.dot} />}
        </Card>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: { flex: 1 },
  content: { flexGrow: 1, paddingVertical: spacing.sm },
  label: { flexGrow: 1, alignSelf: 'stretch' },
  dot: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
