import { findTimelineEntry, TRIP_STEPS, type Order, type TripStep } from '@camelbell/domain';
import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { joinLabels, Row, Stack, Text, type TimelineStep } from '@/shared/ui';

const STATE_TONES = { done: 'success', current: 'brand', upcoming: 'secondary' } as const;

export function StepProgress({ order, nextStep }: { order: Order; nextStep: TripStep }) {
  const { t } = useTranslation(['trip', 'common']);
  const styles = useStyles();

  function getStepState(step: TripStep): TimelineStep['state'] {
    if (findTimelineEntry(order, step)) return 'done';
    return step === nextStep ? 'current' : 'upcoming';
  }

  return (
    <Row role="list" gap="xs" align="flex-start">
      {TRIP_STEPS.map((step) => {
        const state = getStepState(step);
        const name = t(`stepName.${step}`);
        return (
          <Stack
            key={step}
            flex
            gap="xs"
            accessible
            role="listitem"
            aria-label={joinLabels(name, t(`common:stepState.${state}`))}
          >
            <View style={[styles.bar, styles[state]]} />
            <Text variant="label" tone={STATE_TONES[state]} align="center">
              {state === 'done' ? `✓ ${name}` : name}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, tones }) => ({
  bar: { height: spacing.xs, borderRadius: radii.pill },
  done: { backgroundColor: tones.success.text },
  current: { backgroundColor: colors.brandText },
  upcoming: { backgroundColor: colors.border },
}));
