import { formatInteger, STALE_LOCATION_MS, type Order } from '@camelbell/domain';
import { useDevice, useLocationAccess } from '@/shared/device';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Card, Icon, Row, Stack, Text, type Action } from '@/shared/ui';
import { getSharingStatus, type SharingStatus } from '../lib/sharingStatus';
import { useSyncStore } from '../model/syncTracking';
import { useTripStore } from '../model/tripStore';
import { useStartSharing } from '../model/useStartSharing';

export function SharingCard({ order, now }: { order: Order; now: number }) {
  const { t } = useTranslation('tracking');
  const { formatDateTime } = useFormat();
  const navigation = useAppNavigation();
  const { location } = useDevice();
  const access = useLocationAccess();
  const trip = useTripStore((state) => state.trips.find(({ orderId }) => orderId === order.id));
  const unsentCount = useSyncStore((state) => state.unsentCount);
  const { startSharing } = useStartSharing(order.id);
  if (access === null || (!trip && order.delivered_at !== null)) return null;

  const lastPingAt = trip?.lastPing?.recorded_at ?? null;
  const status = getSharingStatus(access, {
    isStarted: trip !== undefined,
    hasRecentFix: lastPingAt !== null && now - lastPingAt < STALE_LOCATION_MS,
  });
  const openPhoneSettings = {
    label: t('openPhoneSettings'),
    onPress: () => void location.openSettings(),
  };
  const actions: Partial<Record<SharingStatus, Action>> = {
    not_started: { label: t('start'), onPress: () => void startSharing() },
    denied: openPhoneSettings,
    approximate: openPhoneSettings,
    foreground_permission: openPhoneSettings,
    foreground_preference: {
      label: t('openSettings'),
      onPress: () => navigation.navigate('Settings'),
    },
  };
  const action = actions[status];
  const isSharing = status === 'sharing';

  return (
    <Card testID="sharing-card">
      <Row align="flex-start" gap="md">
        <Icon
          name={isSharing ? 'navigate' : 'navigate-outline'}
          tone={isSharing ? 'success' : 'warning'}
        />
        <Stack flex gap="xxs" accessible>
          <Text variant="title">{t(`status.${status}.title`)}</Text>
          <Text variant="meta" tone="secondary">
            {t(`status.${status}.body`)}
          </Text>
          {lastPingAt !== null && (
            <Text variant="label">
              {joinFacts(
                t('lastPing', { time: formatDateTime(lastPingAt, now) }),
                unsentCount > 0 && t('queued', { total: formatInteger(unsentCount) }),
              )}
            </Text>
          )}
        </Stack>
      </Row>
      {action && <Button {...action} variant="secondary" size="small" />}
    </Card>
  );
}
