import type { PartyIds, Preferences, Profile, User } from './accounts';
import type { CargoValue, Load } from './loads';
import type { Order, Policy } from './orders';
import type { SavedPlace } from './places';
import type { Gift, PointsEntry, Redemption } from './rewards';
import type { SupportMessage } from './support';
import type { Message, Offer, ReadMark, Thread } from './threads';
import type { LocationPing, Tracking } from './tracking';
import type { AvailableTruck, FamiliarTruck, Vehicle } from './trucks';
import type { Wallet, WalletTxn } from './wallet';

/** A Firestore collection path tagged with the type of its documents. */
export interface CollectionPath<Document> {
  readonly path: string;
  /** Type-level only; never set. */
  readonly documentType?: Document;
}

export function defineCollection<Document>(path: string): CollectionPath<Document> {
  return { path };
}

/** The collections that a client may read. Server-only ones are defined beside their handlers. */
export const collections = {
  users: defineCollection<User>('users'),
  profiles: defineCollection<Profile>('profiles'),
  preferences: defineCollection<Preferences>('preferences'),
  vehicles: defineCollection<Vehicle>('vehicles'),
  availableTrucks: defineCollection<AvailableTruck>('availableTrucks'),
  loads: defineCollection<Load>('loads'),
  cargoValues: defineCollection<CargoValue>('cargoValues'),
  threads: defineCollection<Thread>('threads'),
  offers: defineCollection<Offer>('offers'),
  orders: defineCollection<Order>('orders'),
  policies: defineCollection<Policy>('policies'),
  tracking: defineCollection<Tracking>('tracking'),
  wallets: defineCollection<Wallet>('wallets'),
  gifts: defineCollection<Gift>('gifts'),
  redemptions: defineCollection<Redemption>('redemptions'),
  messages: (threadId: string) => defineCollection<Message>(`threads/${threadId}/messages`),
  pings: (orderId: string) => defineCollection<LocationPing & PartyIds>(`orders/${orderId}/pings`),
  savedPlaces: (userId: string) => defineCollection<SavedPlace>(`users/${userId}/savedPlaces`),
  readMarks: (userId: string) => defineCollection<ReadMark>(`users/${userId}/readMarks`),
  familiarTrucks: (userId: string) =>
    defineCollection<FamiliarTruck>(`users/${userId}/familiarTrucks`),
  walletTxns: (userId: string) => defineCollection<WalletTxn>(`users/${userId}/walletTxns`),
  pointsEntries: (userId: string) => defineCollection<PointsEntry>(`users/${userId}/pointsEntries`),
  supportMessages: (userId: string) =>
    defineCollection<SupportMessage>(`users/${userId}/supportMessages`),
};
