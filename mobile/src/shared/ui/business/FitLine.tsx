import type { FitReason, TruckFit } from '@camelbell/domain';
import { joinFacts, useFormat } from '../../format';
import { useTranslation } from '../../i18n';
import { Icon, Row, Stack, Text } from '../base';
import { Badge } from '../feedback';

interface FitLineProps {
  fit: TruckFit;
  /** Omits the truck's body where a neighbouring line already shows it. */
  hideBody?: boolean;
}

export function FitLine({ fit, hideBody }: FitLineProps) {
  const { t } = useTranslation();
  const { formatKm, formatTruckBody } = useFormat();
  const reasons = hideBody ? fit.reasons.filter((reason) => reason.kind !== 'body') : fit.reasons;

  function describeReason(reason: FitReason): string {
    switch (reason.kind) {
      case 'distance':
        if (reason.distance_km === 0) return t('fitReason.nearby');
        return t('fitReason.distance', { distance: formatKm(reason.distance_km) });
      case 'body':
        return formatTruckBody(reason.truck_type, reason.length_m);
      case 'familiar':
        return t('fitReason.familiar');
      case 'past_hauls':
        return t('fitReason.past_hauls', { count: reason.count });
    }
  }

  if (fit.fits && reasons.length === 0) return null;
  return (
    <Stack gap="xs">
      {reasons.length > 0 && (
        <Row gap="xs" align="flex-start">
          {fit.fits && <Icon name="checkmark-circle" size="sm" tone="success" />}
          <Text flex variant="meta" tone={fit.fits ? 'success' : 'secondary'}>
            {joinFacts(...reasons.map(describeReason))}
          </Text>
        </Row>
      )}
      {!fit.fits && (
        <Row wrap gap="xs">
          {fit.mismatches.map((mismatch) => (
            <Badge
              key={mismatch}
              icon="warning"
              tone={mismatch === 'overweight' ? 'danger' : 'warning'}
              label={t(`fitMismatch.${mismatch}`)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
