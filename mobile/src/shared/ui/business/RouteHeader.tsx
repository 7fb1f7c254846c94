import type { LoadSummary, Place } from '@camelbell/domain';
import { View } from 'react-native';
import { useFormat } from '../../format';
import type { TextVariant } from '../../theme';
import { createStyles } from '../../theme';
import { Row, Stack, Text } from '../base';

const LATIN_LETTER_WIDTH_EM = 0.62;

function isChineseName(name: string): boolean {
  return /[\u4e00-\u9fff]/.test(name);
}

function estimateWidthEm(name: string): number {
  return isChineseName(name) ? name.length : name.length * LATIN_LETTER_WIDTH_EM;
}

/** Returns the largest variant at which the longer name fits its column on a 360-point screen. */
function selectCityVariant(names: string[]): TextVariant {
  const widthEm = Math.max(...names.map(estimateWidthEm));
  if (widthEm <= 5) return 'place';
  return widthEm < 6 ? 'section' : 'title';
}

interface RouteHeaderProps {
  load: Pick<LoadSummary, 'origin' | 'dest' | 'distance_km' | 'duration_min'>;
  /** Adds the driving time under the arrow. */
  showDuration?: boolean;
  finished?: boolean;
}

export function RouteHeader({ load, showDuration, finished }: RouteHeaderProps) {
  const { formatCity, formatDistrict, formatProvince, formatKm, formatDuration, formatEstimate } =
    useFormat();
  const styles = useStyles();
  const cityVariant = selectCityVariant([formatCity(load.origin), formatCity(load.dest)]);

  function renderStop(place: Place, align: 'left' | 'right') {
    const cityName = formatCity(place);
    return (
      <Stack gap="xxs" style={isChineseName(cityName) ? styles.chineseStop : styles.latinStop}>
        <Text
          variant={cityVariant}
          tone={finished ? 'secondary' : 'default'}
          align={align}
          maxFontSizeMultiplier={1.3}
        >
          {cityName}
        </Text>
        <Text variant="meta" tone="secondary" align={align}>
          {formatDistrict(place) ?? formatProvince(place)}
        </Text>
      </Stack>
    );
  }

  return (
    <Row gap="xs" align="flex-start" justify="space-between">
      {renderStop(load.origin, 'left')}
      <Stack gap="xs" align="center" style={styles.middle}>
        <View style={[styles.pill, finished && styles.finishedPill]}>
          <Text
            variant="badge"
            tone={finished ? 'onTint' : 'brand'}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {formatKm(load.distance_km)}
          </Text>
        </View>
        <View style={styles.arrow}>
          <View style={styles.arrowLine} />
          <View style={styles.arrowHead} />
        </View>
        {showDuration && (
          <Text variant="badge" tone="secondary" align="center">
            {formatEstimate(formatDuration(load.duration_min))}
          </Text>
        )}
      </Stack>
      {renderStop(load.dest, 'right')}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  chineseStop: { flex: 1 },
  // A Latin name would wrap inside a word, so it may take the width that the other stop leaves.
  latinStop: { flexShrink: 1, minWidth: '28%' },
  middle: { minWidth: 72, maxWidth: '30%', paddingTop: spacing.xxs },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.brandSoft,
  },
  finishedPill: { backgroundColor: colors.muted },
  arrow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  arrowLine: { flex: 1, height: 1, backgroundColor: colors.borderStrong },
  arrowHead: {
    width: 7,
    height: 7,
    marginLeft: -7,
    borderTopWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.borderStrong,
    transform: [{ rotate: '45deg' }],
  },
}));
