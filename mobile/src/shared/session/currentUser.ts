import { collections, type Role, type User } from '@camelbell/domain';
import { createContext, useContext } from 'react';
import { useLiveDocument } from '../api/live/useLiveQuery';

export const CurrentUserContext = createContext<User | null>(null);

/** Returns the live user document. Every screen after Sign in has one, also offline. */
export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (user === null) throw new Error('useCurrentUser() requires a CurrentUserContext provider.');
  return user;
}

export function useUserId(): string {
  return useCurrentUser().id;
}

export function useRole(): Role {
  const { role } = useCurrentUser();
  if (role === null) throw new Error('useRole() was called while user.role is null.');
  return role;
}

export function useOwnProfile() {
  return useLiveDocument(collections.profiles, useUserId());
}

/** The data is null for a shipper, and for a driver who has not submitted a truck. */
export function useOwnVehicle() {
  return useLiveDocument(collections.vehicles, useUserId());
}

export function useOwnWallet() {
  return useLiveDocument(collections.wallets, useUserId());
}
