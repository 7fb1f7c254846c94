import { OrderCard } from '@/features/common/order';
import { SupportReplyNotice } from '@/features/common/support-chat';
import { MessagesButton } from '@/features/common/threads';
import { VerificationNotice } from '@/features/common/verification';
import {
  AvailabilityStatus,
  AvailabilitySwitch,
  useAvailabilityControl,
} from '@/features/driver/availability';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button, CountTiles, Screen, Section, TopBar, Wordmark, type CountTile } from '@/shared/ui';
import { useHomeSummary } from '../model/useHomeSummary';
import { EarningsCard } from './EarningsCard';
import { SuggestedLoads } from './SuggestedLoads';
import { WaitingThreads } from './WaitingThreads';

export function HomeScreen() {
  const { t } = useTranslation('driverHome');
  const navigation = useAppNavigation();
  const { driver, tripCount, currentTrip, threadsByTurn, suggestionsState } = useHomeSummary();
  const { now } = driver;
  const availabilityControl = useAvailabilityControl(now);

  const tiles: CountTile[] = [
    {
      icon: 'mail-unread',
      tone: 'warning',
      label: t('tiles.toAnswer'),
      count: threadsByTurn?.driver.length ?? null,
      dot: Boolean(threadsByTurn?.driver.length),
      onPress: () => navigation.navigate('Threads', { tab: 'own_turn' }),
    },
    {
      icon: 'pricetag',
      tone: 'brand',
      label: t('tiles.quoted'),
      count: threadsByTurn?.shipper.length ?? null,
      onPress: () => navigation.navigate('Threads', { tab: 'other_turn' }),
    },
    {
      icon: 'truck',
      tone: 'info',
      label: t('tiles.trips'),
      count: tripCount,
      onPress: () => navigation.navigate('Tabs', { screen: 'Trips', params: { tab: 'under_way' } }),
    },
  ];
  const topBarActions = (
    <>
      <AvailabilitySwitch control={availabilityControl} />
      <MessagesButton />
    </>
  );

  return (
    <Screen
      testID="driver-home"
      topBar={<TopBar leading={<Wordmark />} actions={topBarActions} />}
      banner={<AvailabilityStatus control={availabilityControl} now={now} />}
    >
      <VerificationNotice />
      <SupportReplyNotice />
      <EarningsCard />
      <CountTiles tiles={tiles} />
      {currentTrip && (
        <Section title={t('currentTrip')}>
          <OrderCard
            order={currentTrip}
            now={now}
            footer={
              <Button
                variant="secondary"
                size="small"
                icon="return-down-back"
                label={t('findReturnLoads')}
                onPress={() => navigation.navigate('ReturnLoads', { orderId: currentTrip.id })}
              />
            }
          />
        </Section>
      )}
      <WaitingThreads threads={threadsByTurn?.driver ?? []} now={now} />
      <SuggestedLoads state={suggestionsState} driver={driver} />
    </Screen>
  );
}
