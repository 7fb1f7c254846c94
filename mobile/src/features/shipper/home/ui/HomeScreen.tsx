import { OrderCard } from '@/features/common/order';
import { SupportReplyNotice } from '@/features/common/support-chat';
import { MessagesButton } from '@/features/common/threads';
import { VerificationNotice } from '@/features/common/verification';
import { LoadCard } from '@/features/shipper/shipments';
import { QueryView } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, type ShipmentsTab } from '@/shared/navigation';
import {
  Button,
  CountTiles,
  EmptyState,
  LoadingState,
  Screen,
  Section,
  TopBar,
  Wordmark,
} from '@/shared/ui';
import { selectShipmentsTab, type FeedItem } from '../lib/feed';
import { useHomeSummary } from '../model/useHomeSummary';
import { NearbyTrucksCard } from './NearbyTrucksCard';
import { PointsButton } from './PointsButton';

const TILES = [
  { tab: 'open', icon: 'search', tone: 'warning' },
  { tab: 'under_way', icon: 'truck', tone: 'info' },
  { tab: 'done', icon: 'checkmark-done', tone: 'success' },
] as const;

export function HomeScreen() {
  const { t } = useTranslation(['shipperHome', 'shipments', 'common']);
  const navigation = useAppNavigation();
  const { now, indicators, unansweredQuotes, hasNeverPosted, feedState } = useHomeSummary();
  const emptyKey = hasNeverPosted ? 'empty' : 'idle';

  function openShipments(tab: ShipmentsTab): void {
    navigation.navigate('Tabs', { screen: 'Shipments', params: { tab } });
  }

  function renderFeedItem({ kind, document }: FeedItem) {
    if (kind === 'order') return <OrderCard key={document.id} order={document} now={now} />;
    return (
      <LoadCard
        key={document.id}
        load={document}
        now={now}
        unansweredQuotes={unansweredQuotes.get(document.id)}
      />
    );
  }

  const tiles = TILES.map(({ tab, icon, tone }) => ({
    icon,
    tone,
    label: t(`shipments:tabs.${tab}`),
    onPress: () => openShipments(tab),
    ...indicators[tab],
  }));
  const topBarActions = (
    <>
      <PointsButton />
      <MessagesButton />
    </>
  );

  return (
    <Screen
      testID="shipper-home"
      topBar={<TopBar leading={<Wordmark />} actions={topBarActions} />}
    >
      <VerificationNotice />
      <SupportReplyNotice />
      <NearbyTrucksCard now={now} />
      <CountTiles tiles={tiles} />
      <Button icon="add" label={t('postLoad')} onPress={() => navigation.navigate('PostLoad')} />
      <QueryView
        state={feedState}
        loading={<LoadingState cardCount={1} />}
        empty={<EmptyState icon="cube-outline" title={t(emptyKey)} body={t(`${emptyKey}Body`)} />}
      >
        {(items) => (
          <Section
            title={t('active')}
            action={{
              label: t('common:actions.seeAll'),
              onPress: () => openShipments(selectShipmentsTab(items)),
            }}
          >
            {items.map(renderFeedItem)}
          </Section>
        )}
      </QueryView>
    </Screen>
  );
}
