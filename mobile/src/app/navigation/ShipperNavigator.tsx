import { ShipperHomeScreen } from '@/features/shipper/home/ui/ShipperHomeScreen';
import { commonScreens, commonTabs } from './commonScreens';
import { EmptyScreen } from './EmptyScreen';
import { Stack, STACK_OPTIONS } from './stack';
import { Tabs, useTabOptions } from './tabs';

function ShipperTabs() {
  return (
    <Tabs.Navigator screenOptions={useTabOptions()}>
      <Tabs.Screen name="ShipperHome" getComponent={() => ShipperHomeScreen} />
      <Tabs.Screen name="Shipments" getComponent={() => EmptyScreen} />
      {commonTabs}
    </Tabs.Navigator>
  );
}

export function ShipperNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={ShipperTabs} />
      {commonScreens}
    </Stack.Navigator>
  );
}
