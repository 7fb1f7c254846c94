import { useTranslation } from '@/shared/i18n';
import { Card, Divider, Section, Stack } from '@/shared/ui';
import { STOP_NAMES, type StopName } from '../lib/stops';
import type { StopFieldState } from '../model/useStopField';
import { RouteEstimate } from './RouteEstimate';
import type { SectionProps } from './sectionProps';
import { StopField } from './StopField';
import { WindowField } from './WindowField';

interface RouteSectionProps extends SectionProps {
  stopFields: Record<StopName, StopFieldState>;
  onPickStop: (name: StopName) => void;
}

export function RouteSection({
  loadForm,
  autoFilledFields,
  stopFields,
  onPickStop,
}: RouteSectionProps) {
  const { t } = useTranslation('postLoad');
  const { origin, dest } = stopFields;
  const hasPlace = origin.stop.place !== null || dest.stop.place !== null;

  function swapStops(): void {
    origin.setStop(dest.stop);
    dest.setStop(origin.stop);
  }

  return (
    <Card gap="lg">
      <Section
        title={t('route.title')}
        action={hasPlace ? { label: t('route.swap'), onPress: swapStops } : undefined}
      >
        <Stack gap="none">
          {STOP_NAMES.map((name) => (
            <StopField
              key={name}
              form={loadForm.form}
              name={name}
              stopField={stopFields[name]}
              autoFilled={autoFilledFields.includes(name)}
              onPress={() => onPickStop(name)}
            />
          ))}
        </Stack>
        {loadForm.route && <RouteEstimate route={loadForm.route} />}
      </Section>
      <Divider />
      <WindowField
        form={loadForm.form}
        value={loadForm.values.window}
        autoFilled={autoFilledFields.includes('window')}
        now={loadForm.now}
      />
    </Card>
  );
}
