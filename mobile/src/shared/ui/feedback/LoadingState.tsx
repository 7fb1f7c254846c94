import type { DimensionValue } from 'react-native';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { useTheme } from '../../theme';
import { Card, Row, Stack } from '../base';

export function Skeleton({
  width = '100%',
  height = 16,
}: {
  width?: DimensionValue;
  height?: number;
}) {
  const { colors, radii } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii.badge, backgroundColor: colors.border }} />
  );
}

export function Spinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('states.loading')} color={colors.brandText} />;
}

export function LoadingState({ cardCount = 3 }: { cardCount?: number }) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('states.loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} gap="lg">
          <Skeleton width="20%" />
          <Row justify="space-between">
            <Skeleton width="32%" height={24} />
            <Skeleton width="32%" height={24} />
          </Row>
          <Skeleton width="60%" />
        </Card>
      ))}
    </Stack>
  );
}
