import type { LoadDetails } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { useNow } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Card, Divider, FactGrid, RouteHeader, Row, Text, type Fact } from '@/shared/ui';

interface RouteSummaryProps {
  load: LoadDetails;
  /** One or more badges, top left. */
  badge?: ReactNode;
  /** Top right: an age or a countdown. */
  time?: string;
  /** Further rows at the bottom of the card. */
  children?: ReactNode;
}

export function RouteSummary({ load, badge, time, children }: RouteSummaryProps) {
  const { t } = useTranslation(['common', 'loadFacts']);
  const { formatWindow } = useFormat();
  const now = useNow();

  // The header already names each stop's city and district.
  const addressFacts = (['origin', 'dest'] as const).map((stop): Fact => ({
    label: t(`load.${stop}`),
    value: load[stop].address,
  }));
  const windowFact: Fact = { label: t('load.window'), value: formatWindow(load, now), wide: true };

  return (
    <Card testID="route-summary">
      {badge || time ? (
        <Row>
          <Row flex wrap gap="xs">
            {badge}
          </Row>
          <Text variant="meta" tone="secondary">
            {time}
          </Text>
        </Row>
      ) : null}
      <RouteHeader load={load} showDuration />
      {load.route_approximate && (
        <Text variant="meta" tone="secondary">
          {t('loadFacts:approximateRoute')}
        </Text>
      )}
      <Divider />
      <FactGrid facts={[windowFact, ...addressFacts]} />
      {children}
    </Card>
  );
}
