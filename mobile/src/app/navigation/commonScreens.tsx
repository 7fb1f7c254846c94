import { DisputeScreen } from '@/features/common/dispute/ui/DisputeScreen';
import { ThreadScreen } from '@/features/common/threads/ui/ThreadScreen';
import { ThreadsScreen } from '@/features/common/threads/ui/ThreadsScreen';
import { WalletScreen } from '@/features/common/wallet/ui/WalletScreen';
import { WithdrawScreen } from '@/features/common/wallet/ui/WithdrawScreen';
import { EmptyScreen } from './EmptyScreen';
import { Stack } from './stack';
import { Tabs } from './tabs';

/** The tabs that both roles have, after their own. */
export const commonTabs = (
  <Tabs.Group>
    <Tabs.Screen name="Wallet" getComponent={() => WalletScreen} />
    <Tabs.Screen name="Me" getComponent={() => EmptyScreen} />
  </Tabs.Group>
);

/** The stack screens that both roles have. */
export const commonScreens = (
  <Stack.Group>
    <Stack.Screen name="Verification" getComponent={() => EmptyScreen} />
    <Stack.Screen name="Threads" getComponent={() => ThreadsScreen} />
    <Stack.Screen name="Thread" getComponent={() => ThreadScreen} />
    <Stack.Screen name="Dispute" getComponent={() => DisputeScreen} />
    <Stack.Screen name="Withdraw" getComponent={() => WithdrawScreen} />
  </Stack.Group>
);
