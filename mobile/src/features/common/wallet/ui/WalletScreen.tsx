import { isQuerySettled, LiveList, QueryView, useNow } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useOwnWallet, useRole } from '@/shared/session';
import {
  ChipGroup,
  EmptyState,
  LoadingState,
  Screen,
  Section,
  TopBar,
  type Option,
} from '@/shared/ui';
import { TXN_TYPES_BY_ROLE } from '../lib/entries';
import { useWalletEntries, type TxnFilter } from '../model/useWalletEntries';
import { BalanceCard } from './BalanceCard';
import { EntryRow } from './EntryRow';
import { ReceiptSheet } from './ReceiptSheet';

/** LiveList's default anchors to a row on phones, which would scroll the filter out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

export function WalletScreen() {
  const { t } = useTranslation(['wallet', 'common', 'navigation']);
  const role = useRole();
  const now = useNow();
  const walletState = useOwnWallet();
  const { filter, setFilter, entriesState, selectedTxn, selectTxn } = useWalletEntries();

  const filterOptions: Option<TxnFilter>[] = [
    { value: 'all', label: t('filter.all') },
    ...TXN_TYPES_BY_ROLE[role].map((type) => ({
      value: type,
      label: t(`common:walletTxnType.${type}`),
    })),
  ];
  const header = (
    <>
      <QueryView state={walletState} loading={<LoadingState cardCount={1} />}>
        {(wallet) => <BalanceCard wallet={wallet} updating={!isQuerySettled(walletState)} />}
      </QueryView>
      <Section title={t('transactions')}>
        <ChipGroup
          scroll
          hideLabel
          label={t('filter.label')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      </Section>
    </>
  );
  const empty =
    filter === 'all' ? (
      <EmptyState icon="receipt-outline" title={t('empty.title')} body={t(`empty.${role}`)} />
    ) : (
      <EmptyState
        icon="receipt-outline"
        title={t('empty.filtered')}
        action={{ label: t('filter.clear'), onPress: () => setFilter('all') }}
      />
    );

  return (
    <Screen
      scroll={false}
      topBar={<TopBar title={t('navigation:tabs.Wallet')} />}
      testID="wallet-screen"
    >
      <LiveList
        state={entriesState}
        gap="sm"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        header={header}
        getKey={({ txn }) => txn.id}
        renderItem={(entry) => <EntryRow {...entry} now={now} onSelect={selectTxn} />}
        empty={empty}
      />
      {selectedTxn && <ReceiptSheet txn={selectedTxn} onClose={() => selectTxn(null)} />}
    </Screen>
  );
}
