import type { LoadDetails } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { useNow } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import {
  BadgeRow,
  Card,
  Divider,
  FactGrid,
  RouteHeader,
  Text,
  type BadgeRowProps,
  type Fact,
} from '@/shared/ui';

interface RouteSummaryProps extends BadgeRowProps {
  load: LoadDetails;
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
      <BadgeRow badge={badge} time={time} />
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
