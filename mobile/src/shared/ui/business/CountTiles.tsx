import { useTranslation } from '../../i18n';
import type { Tone } from '../../theme';
import { createStyles } from '../../theme';
import type { Action, IconName } from '../base';
import { Avatar, Card, joinLabels, Row, Text, UnreadDot } from '../base';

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
          gap="xs"
          onPress={onPress}
          aria-label={joinLabels(label, count?.toString(), dot && t('states.hasNews'))}
          style={styles.tile}
        >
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
          {dot && <UnreadDot style={styles.dot} />}
        </Card>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: { flex: 1, alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.md },
  label: { flexGrow: 1, alignSelf: 'stretch' },
  dot: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
