import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTranslation } from '../../i18n';
import { useTheme } from '../../theme';
import { BELL } from './bellGeometry';
import { Row } from './Stack';
import { Text } from './Text';

export function BellMark({ size = 72 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${BELL.size} ${BELL.size}`}>
      <Rect width={BELL.size} height={BELL.size} rx={BELL.cornerRadius} fill={colors.brand} />
      <G
        transform={BELL.swingTransform}
        fill="none"
        strokeWidth={BELL.strokeWidth}
        strokeLinecap="round"
      >
        <Path d={BELL.loopPath} stroke={colors.onBrand} />
        <Path d={BELL.bodyPath} fillRule="evenodd" fill={colors.onBrand} />
        <Path d={BELL.clapperPath} fill={colors.accent} />
        <Path d={BELL.chimePath} stroke={colors.accent} />
      </G>
    </Svg>
  );
}

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Row>
      <BellMark size={32} />
      <Text role="heading" variant="place" tone="brand" maxFontSizeMultiplier={1.2}>
        {t('appName')}
      </Text>
    </Row>
  );
}
