import { joinFacts } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import type { ShipmentsTab } from '@/shared/navigation';
import { createStyles } from '@/shared/theme';
import { ChipGroup, Screen, Stack, TopBar, UnderlinedTabs } from '@/shared/ui';
import { useShipments } from '../model/useShipments';
import { LoadList } from './LoadList';
import { OrderList } from './OrderList';

const TABS: ShipmentsTab[] = ['open', 'under_way', 'done', 'cancelled'];
const CANCELLED_LISTS = ['endedLoads', 'cancelledOrders'] as const;

export function ShipmentsScreen() {
  const { t } = useTranslation(['shipments', 'navigation']);
  const styles = useStyles();
  const shipments = useShipments();
  const { now, tab, listName } = shipments;

  const tabOptions = TABS.map((value) => ({
    value,
    label: t(`tabs.${value}`),
    ...shipments.indicators[value],
  }));
  const cancelledOptions = CANCELLED_LISTS.map((value) => {
    const count = shipments.cancelledCounts[value];
    return { value, label: joinFacts(t(`cancelledFilter.${value}`), count > 0 && String(count)) };
  });

  return (
    <Screen
      scroll={false}
      testID="shipments-screen"
      topBar={<TopBar title={t('navigation:tabs.Shipments')} />}
      banner={<UnderlinedTabs options={tabOptions} value={tab} onChange={shipments.setTab} />}
    >
      {tab === 'cancelled' && (
        <Stack style={styles.filter}>
          <ChipGroup
            hideLabel
            label={t('cancelledFilter.label')}
            options={cancelledOptions}
            value={shipments.cancelledList}
            onChange={shipments.setCancelledList}
          />
        </Stack>
      )}
      {listName === 'openLoads' || listName === 'endedLoads' ? (
        <LoadList
          key={listName}
          listName={listName}
          unansweredQuotes={shipments.unansweredQuotes}
          now={now}
        />
      ) : (
        <OrderList key={listName} listName={listName} now={now} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
