import { useState } from 'react';
import { QueryView } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useOwnWallet } from '@/shared/session';
import { LoadingState, Screen, Stack, TopBar, UnderlinedTabs } from '@/shared/ui';
import { GiftList } from './GiftList';
import { PointsHistory } from './PointsHistory';
import { PointsSummary } from './PointsSummary';
import { RedemptionList } from './RedemptionList';

const TABS = ['gifts', 'history', 'redemptions'] as const;

export function RewardsScreen() {
  const { t } = useTranslation('rewards');
  const navigation = useAppNavigation();
  const walletState = useOwnWallet();
  const [tab, setTab] = useState<(typeof TABS)[number]>('gifts');
  const tabOptions = TABS.map((value) => ({ value, label: t(`tabs.${value}`) }));

  const loadingState = (
    <Stack padding="lg">
      <LoadingState />
    </Stack>
  );
  return (
    <Screen
      scroll={false}
      testID="rewards-screen"
      topBar={<TopBar title={t('title')} onBack={navigation.goBack} />}
    >
      <QueryView state={walletState} loading={loadingState}>
        {({ points }) => (
          <>
            <PointsSummary pointsBalance={points} />
            <UnderlinedTabs options={tabOptions} value={tab} onChange={setTab} />
            {tab === 'gifts' && (
              <GiftList pointsBalance={points} onRedeemed={() => setTab('redemptions')} />
            )}
            {tab === 'history' && <PointsHistory />}
            {tab === 'redemptions' && <RedemptionList />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
