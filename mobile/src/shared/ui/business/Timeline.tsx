import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { createStyles } from '../../theme';
import { Icon, joinLabels, Row, Stack, Text } from '../base';

export interface TimelineStep {
  title: string;
  state: 'done' | 'current' | 'upcoming';
  time?: string;
  detail?: string;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ title, state, time, detail }, index) => {
        const isLast = index === steps.length - 1;
        const titleTone = ({ done: 'default', current: 'brand', upcoming: 'secondary' } as const)[
          state
        ];
        return (
          <Row
            key={index}
            gap="md"
            align="stretch"
            accessible
            role="listitem"
            aria-label={joinLabels(title, t(`stepState.${state}`), time, detail)}
          >
            <Stack gap="none" align="center">
              <View style={[styles.dot, styles[state]]}>
                {state === 'done' && <Icon name="checkmark" size="xs" tone="onBrand" />}
              </View>
              {!isLast && <View style={[styles.rail, state === 'done' && styles.done]} />}
            </Stack>
            <Stack flex gap="xxs" style={!isLast && styles.spaced}>
              <Row wrap gap="xs" justify="space-between">
                <Text variant={state === 'upcoming' ? 'body' : 'bodyStrong'} tone={titleTone}>
                  {title}
                </Text>
                {time ? (
                  <Text variant="meta" tone="secondary">
                    {time}
                  </Text>
                ) : null}
              </Row>
              {detail ? (
                <Text variant="meta" tone="secondary">
                  {detail}
                </Text>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  dot: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.brand },
  current: {
    borderWidth: 6,
    borderColor: colors.brandText,
    boxShadow: `0 0 0 4px ${colors.brandSoft}`,
  },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  rail: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.xl },
}));
