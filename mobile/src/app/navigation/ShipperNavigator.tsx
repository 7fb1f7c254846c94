import { FamiliarTrucksScreen } from '@/features/shipper/familiar-trucks/ui/FamiliarTrucksScreen';
import { HomeScreen } from '@/features/shipper/home/ui/HomeScreen';
import { LoadDetailScreen } from '@/features/shipper/load-detail/ui/LoadDetailScreen';
import { OrderScreen } from '@/features/shipper/order/ui/OrderScreen';
import { PostLoadScreen } from '@/features/shipper/post-load/ui/PostLoadScreen';
import { RewardsScreen } from '@/features/shipper/rewards/ui/RewardsScreen';
import { SavedPlacesScreen } from '@/features/shipper/saved-places/ui/SavedPlacesScreen';
import { ShipmentsScreen } from '@/features/shipper/shipments/ui/ShipmentsScreen';
import { commonScreens, commonTabs } from './commonScreens';
import { Stack, STACK_OPTIONS } from './stack';
import { Tabs, useTabOptions } from './tabs';

function ShipperTabs() {
  return (
    <Tabs.Navigator screenOptions={useTabOptions()}>
      <Tabs.Screen name="ShipperHome" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Shipments" getComponent={() => ShipmentsScreen} />
      {commonTabs}
    </Tabs.Navigator>
  );
}

export function ShipperNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={ShipperTabs} />
      <Stack.Screen name="LoadDetail" getComponent={() => LoadDetailScreen} />
      <Stack.Screen name="PostLoad" getComponent={() => PostLoadScreen} />
      <Stack.Screen name="SavedPlaces" getComponent={() => SavedPlacesScreen} />
      <Stack.Screen name="FamiliarTrucks" getComponent={() => FamiliarTrucksScreen} />
      <Stack.Screen name="Order" getComponent={() => OrderScreen} />
      <Stack.Screen name="Rewards" getComponent={() => RewardsScreen} />
      {commonScreens}
    </Stack.Navigator>
  );
}
