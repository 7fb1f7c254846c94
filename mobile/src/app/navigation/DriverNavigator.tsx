import { BoardScreen } from '@/features/driver/board/ui/BoardScreen';
import { HomeScreen } from '@/features/driver/home/ui/HomeScreen';
import { DriverLoadScreen } from '@/features/driver/load/ui/DriverLoadScreen';
import { ReturnLoadsScreen } from '@/features/driver/return-loads/ui/ReturnLoadsScreen';
import { TripScreen } from '@/features/driver/trip/ui/TripScreen';
import { TripsScreen } from '@/features/driver/trips/ui/TripsScreen';
import { VehicleChangeScreen } from '@/features/driver/vehicle/ui/VehicleChangeScreen';
import { VehicleScreen } from '@/features/driver/vehicle/ui/VehicleScreen';
import { commonScreens, commonTabs } from './commonScreens';
import { Stack, STACK_OPTIONS } from './stack';
import { Tabs, useTabOptions } from './tabs';

function DriverTabs() {
  return (
    <Tabs.Navigator screenOptions={useTabOptions()}>
      <Tabs.Screen name="DriverHome" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Board" getComponent={() => BoardScreen} />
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
      <Stack.Screen name="DriverLoad" getComponent={() => DriverLoadScreen} />
      <Stack.Screen name="ReturnLoads" getComponent={() => ReturnLoadsScreen} />
      <Stack.Screen name="Vehicle" getComponent={() => VehicleScreen} />
      <Stack.Screen name="VehicleChange" getComponent={() => VehicleChangeScreen} />
      {commonScreens}
    </Stack.Navigator>
  );
}
