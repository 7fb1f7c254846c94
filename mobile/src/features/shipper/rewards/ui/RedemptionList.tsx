import type { Redemption } from '@camelbell/domain';
import { LiveList, useLiveList, useNow } from '@/shared/api';
import { selectRedemptions } from '@/shared/api/queries/rewards';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useUserId } from '@/shared/session';
import { Badge, Card, Divider, EmptyState, Icon, Row, Stack, Text } from '@/shared/ui';
import { useRewardText } from '../model/useRewardText';

const STATUS_TONES = { requested: 'warning', shipped: 'success' } as const;

function RedemptionCard({ redemption, now }: { redemption: Redemption; now: number }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { formatPoints, getGiftName } = useRewardText();
  const { gift_name: name, gift_name_en: name_en, points, status } = redemption;
  return (
    <Card testID="redemption-card">
      <Row align="flex-start">
        <Stack flex gap="xxs">
          <Text variant="title">{getGiftName({ name, name_en })}</Text>
          <Text variant="meta" tone="secondary">
            {joinFacts(formatPoints(points), formatDateTime(redemption.created_at, now))}
          </Text>
        </Stack>
        <Badge label={t(`redemptionStatus.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <Divider />
      <Row align="flex-start">
        <Icon name="location-outline" size="sm" tone="secondary" />
        <Text flex variant="meta" tone="onTint">
          {redemption.shipping_address}
        </Text>
      </Row>
    </Card>
  );
}

export function RedemptionList() {
  const { t } = useTranslation('rewards');
  const redemptions = useLiveList(selectRedemptions(useUserId()));
  const now = useNow();
  return (
    <LiveList
      state={redemptions}
      getKey={(redemption) => redemption.id}
      renderItem={(redemption) => <RedemptionCard redemption={redemption} now={now} />}
      empty={
        <EmptyState
          icon="gift-outline"
          title={t('redemptions.emptyTitle')}
          body={t('redemptions.emptyBody')}
        />
      }
    />
  );
}
