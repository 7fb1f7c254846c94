import type { Route } from '@camelbell/domain';
import { useErrorMessage, type QueryState } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Notice, Panel, Row, Skeleton, Stack, Text } from '@/shared/ui';

function Figure({ label, value }: { label: string; value: string | undefined }) {
  const { formatEstimate } = useFormat();
  return (
    <Stack flex gap="xxs" accessible>
      <Text variant="meta" tone="onTint">
        {label}
      </Text>
      {value ? (
        <Text variant="title">{formatEstimate(value)}</Text>
      ) : (
        <Skeleton width="70%" height={22} />
      )}
    </Stack>
  );
}

export function RouteEstimate({ route }: { route: QueryState<Route> }) {
  const { t } = useTranslation(['postLoad', 'common']);
  const { formatKm, formatDuration } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { data, error } = route;

  if (route.status === 'failed') {
    if (error?.kind === 'refusal') return <Notice tone="danger" message={getErrorMessage(error)} />;
    if (error?.kind === 'offline') return <Notice tone="neutral" message={t('route.offline')} />;
    return (
      <Notice
        tone="neutral"
        message={t('route.failed')}
        action={{ label: t('common:actions.retry'), onPress: route.retry }}
      />
    );
  }
  return (
    <Panel testID="route-estimate">
      <Row align="flex-start">
        <Figure label={t('common:load.distance')} value={data && formatKm(data.distance_km)} />
        <Figure
          label={t('common:load.duration')}
          value={data && formatDuration(data.duration_min)}
        />
      </Row>
      {data?.approximate && (
        <Text variant="meta" tone="onTint">
          {t('route.approximate')}
        </Text>
      )}
    </Panel>
  );
}
