import { View } from 'react-native';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Icon, Row, Stack } from '@/shared/ui';
import { isUnresolved, type StopName } from '../lib/stops';
import type { LoadForm } from '../model/useLoadForm';
import type { StopFieldState } from '../model/useStopField';

interface StopFieldProps {
  form: LoadForm['form'];
  name: StopName;
  stopField: StopFieldState;
  autoFilled: boolean;
  onPress: () => void;
}

/** One stop on the route card's rail. */
export function StopField({ form, name, stopField, autoFilled, onPress }: StopFieldProps) {
  const { t } = useTranslation(['postLoad', 'common', 'savedPlaces']);
  const { formatPlace, formatProvince } = useFormat();
  const styles = useStyles();
  const { stop, needsChoice, isAutoResolved } = stopField;
  const { place } = stop;
  const isOrigin = name === 'origin';
  const detail =
    place &&
    joinFacts(formatProvince(place), place.address, place.pinned && t('savedPlaces:pinned'));

  return (
    <Row gap="md" align="stretch">
      <Stack gap="xs" align="center">
        <View style={[styles.marker, styles[name]]}>
          <Icon
            name={isOrigin ? 'cube' : 'flag'}
            size="xs"
            tone={isOrigin ? 'onBrand' : 'onInverse'}
          />
        </View>
        {isOrigin && <View style={styles.rail} />}
      </Stack>
      <Stack flex style={[styles.field, isOrigin && styles.originField]}>
        <form.AppField name={name}>
          {(field) => (
            <field.PickerField
              label={t(`common:load.${name}`)}
              placeholder={t(`stop.placeholder.${name}`)}
              value={place ? formatPlace(place) : stop.searchText}
              detail={detail ?? undefined}
              hint={isUnresolved(stop) ? t('stop.unresolved') : undefined}
              error={needsChoice ? t('stop.needsChoice') : null}
              autoFilled={autoFilled || isAutoResolved}
              onPress={onPress}
            />
          )}
        </form.AppField>
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ colors, iconSizes, radii, spacing }) => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: iconSizes.lg,
    height: iconSizes.lg,
    borderRadius: radii.pill,
  },
  origin: { backgroundColor: colors.brand },
  dest: { backgroundColor: colors.inverse },
  rail: { flex: 1, width: 2, marginBottom: spacing.xs, backgroundColor: colors.border },
  field: { paddingTop: spacing.xs },
  originField: { paddingBottom: spacing.md },
}));
