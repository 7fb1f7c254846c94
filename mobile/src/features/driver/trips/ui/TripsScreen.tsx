import { OrderCard } from '@/features/common/order';
import { MessagesButton } from '@/features/common/threads';
import { LiveList, useNow } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { EmptyState, Screen, TopBar, UnderlinedTabs } from '@/shared/ui';
import { useTrips } from '../model/useTrips';

export function TripsScreen() {
  const { t } = useTranslation(['trip', 'navigation']);
  const navigation = useAppNavigation();
  const now = useNow();
  const { tab, selectTab, listState, openCount, doneCount } = useTrips();

  const tabs = (
    <UnderlinedTabs
      options={[
        { value: 'under_way', label: t('tabs.under_way'), count: openCount },
        { value: 'done', label: t('tabs.done'), count: doneCount },
        { value: 'cancelled', label: t('tabs.cancelled') },
      ]}
      value={tab}
      onChange={selectTab}
    />
  );
  const findLoads = {
    label: t('findLoads'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Board' }),
  };

  return (
    <Screen
      scroll={false}
      topBar={<TopBar title={t('navigation:tabs.Trips')} actions={<MessagesButton />} />}
      banner={tabs}
      testID="trips-screen"
    >
      <LiveList
        key={tab}
        state={listState}
        getKey={(order) => order.id}
        renderItem={(order) => <OrderCard order={order} now={now} />}
        empty={
          <EmptyState
            icon="truck"
            title={t(`empty.${tab}.title`)}
            body={t(`empty.${tab}.body`)}
            action={tab === 'under_way' ? findLoads : undefined}
          />
        }
      />
    </Screen>
  );
}
