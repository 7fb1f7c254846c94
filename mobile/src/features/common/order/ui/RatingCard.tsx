import { canRateOrder, getOtherRole, type Order } from '@camelbell/domain';
import { useState } from 'react';
import { useCall } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { Button, Card, ErrorNotice, StarRating, Text } from '@/shared/ui';

/** Asks for a rating while it is open, and shows the given one afterwards. */
export function RatingCard({ order, now }: { order: Order; now: number }) {
  const { t } = useTranslation('order');
  const { formatPartyName } = useFormat();
  const role = useRole();
  const rateOrder = useCall('rateOrder');
  const [selectedScore, setSelectedScore] = useState<number | null>(null);

  const givenScore = order.ratings[role];
  const canRate = canRateOrder(order, role, now);
  if (!canRate && givenScore === null) return null;

  const name = formatPartyName(order[getOtherRole(role)]);
  const title = t(canRate ? 'rating.prompt' : 'rating.given', { name });
  return (
    <Card gap="sm" testID="rating-card">
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <StarRating
        label={title}
        value={givenScore ?? selectedScore}
        onChange={canRate ? setSelectedScore : undefined}
      />
      {canRate && <ErrorNotice message={rateOrder.errorMessage} />}
      {canRate && selectedScore !== null && (
        <Button
          size="small"
          label={t('rating.submit')}
          loading={rateOrder.isPending}
          disabled={rateOrder.isOffline}
          onPress={() => void rateOrder.send({ order_id: order.id, score: selectedScore })}
        />
      )}
    </Card>
  );
}
