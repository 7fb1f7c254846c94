import type { Coordinates } from '@camelbell/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type ShipmentsTab = 'open' | 'under_way' | 'done' | 'cancelled';
export type TripsTab = Exclude<ShipmentsTab, 'open'>;
export type ThreadsTab = 'all' | 'own_turn' | 'other_turn' | 'booked';

/** The tabs of both roles. Each role's navigator mounts its own subset. */
export type TabParamList = {
  ShipperHome: undefined;
  Shipments: { tab?: ShipmentsTab } | undefined;
  DriverHome: undefined;
  Board: undefined;
  Trips: { tab?: TripsTab } | undefined;
  Wallet: undefined;
  Me: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  RoleChoice: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PostLoad: { repostLoadId?: string; editLoadId?: string } | undefined;
  LoadDetail: { loadId: string };
  /** `emptyLegStart` defaults to the driver's position. */
  DriverLoad: { loadId: string; openQuote?: boolean; emptyLegStart?: Coordinates | null };
  ReturnLoads: { orderId: string };
  Threads: { tab?: ThreadsTab } | undefined;
  Thread: { loadId: string; driverId: string };
  /** Each role's navigator mounts its own screen under this name. */
  Order: { orderId: string; openPayment?: boolean };
  Dispute: { orderId: string };
  Withdraw: undefined;
  FamiliarTrucks: { inviteLoadId?: string } | undefined;
  SavedPlaces: undefined;
  Rewards: undefined;
  Verification: undefined;
  Vehicle: undefined;
  VehicleChange: undefined;
  Settings: undefined;
  SupportChat: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type RouteParamList = StackParamList & TabParamList;
