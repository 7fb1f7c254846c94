import { DeleteAccountScreen } from '@/features/common/delete-account/ui/DeleteAccountScreen';
import { DisputeScreen } from '@/features/common/dispute/ui/DisputeScreen';
import { MeScreen } from '@/features/common/me/ui/MeScreen';
import { CreditsScreen } from '@/features/common/settings/ui/CreditsScreen';
import { SettingsScreen } from '@/features/common/settings/ui/SettingsScreen';
import { SupportChatScreen } from '@/features/common/support-chat/ui/SupportChatScreen';
import { ThreadScreen } from '@/features/common/threads/ui/ThreadScreen';
import { ThreadsScreen } from '@/features/common/threads/ui/ThreadsScreen';
import { VerificationScreen } from '@/features/common/verification/ui/VerificationScreen';
import { WalletScreen } from '@/features/common/wallet/ui/WalletScreen';
import { WithdrawScreen } from '@/features/common/wallet/ui/WithdrawScreen';
import { Stack } from './stack';
import { Tabs } from './tabs';

/** The tabs that both roles have, after their own. */
export const commonTabs = (
  <Tabs.Group>
    <Tabs.Screen name="Wallet" getComponent={() => WalletScreen} />
    <Tabs.Screen name="Me" getComponent={() => MeScreen} />
  </Tabs.Group>
);

/** The stack screens that both roles have. */
export const commonScreens = (
  <Stack.Group>
    <Stack.Screen name="Verification" getComponent={() => VerificationScreen} />
    <Stack.Screen name="Threads" getComponent={() => ThreadsScreen} />
    <Stack.Screen name="Thread" getComponent={() => ThreadScreen} />
    <Stack.Screen name="Dispute" getComponent={() => DisputeScreen} />
    <Stack.Screen name="Withdraw" getComponent={() => WithdrawScreen} />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
    <Stack.Screen name="SupportChat" getComponent={() => SupportChatScreen} />
    <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
  </Stack.Group>
);
