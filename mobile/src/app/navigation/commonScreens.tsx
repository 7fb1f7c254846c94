import { ThreadScreen } from '@/features/common/threads/ui/ThreadScreen';
import { ThreadsScreen } from '@/features/common/threads/ui/ThreadsScreen';
import { EmptyScreen } from './EmptyScreen';
import { Stack } from './stack';
import { Tabs } from './tabs';

/** The tabs that both roles have, after their own. */
export const commonTabs = (
  <Tabs.Group>
    <Tabs.Screen name="Wallet" getComponent={() => EmptyScreen} />
    <Tabs.Screen name="Me" getComponent={() => EmptyScreen} />
  </Tabs.Group>
);

/** The stack screens that both roles have. */
export const commonScreens = (
  <Stack.Group>
    <Stack.Screen name="Verification" getComponent={() => EmptyScreen} />
    <Stack.Screen name="Threads" getComponent={() => ThreadsScreen} />
    <Stack.Screen name="Thread" getComponent={() => ThreadScreen} />
  </Stack.Group>
);
