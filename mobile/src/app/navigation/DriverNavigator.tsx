import { TripScreen } from '@/features/driver/trip/ui/TripScreen';
import { TripsScreen } from '@/features/driver/trips/ui/TripsScreen';
import { commonScreens, commonTabs } from './commonScreens';
import { EmptyScreen } from './EmptyScreen';
import { Stack, STACK_OPTIONS } from './stack';
import { Tabs, useTabOptions } from './tabs';

function DriverTabs() {
  return (
    <Tabs.Navigator screenOptions={useTabOptions()}>
      <Tabs.Screen name="DriverHome" getComponent={() => EmptyScreen} />
      <Tabs.Screen name="Board" getComponent={() => EmptyScreen} />
      <Tabs.Screen name="Trips" getComponent={() => TripsScreen} />
      {commonTabs}
    </Tabs.Navigator>
  );
}

export function DriverNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={DriverTabs} />
      <Stack.Screen name="Order" getComponent={() => TripScreen} />
      {commonScreens}
    </Stack.Navigator>
  );
}
