import { create } from 'zustand';
import { signOut } from '@/shared/session';

/** Carries the confirmation past the sign-out, which unmounts the signed-in app and its toasts. */
export const useDeletionStore = create(() => ({ isToastPending: false }));

export async function signOutDeletedAccount(): Promise<void> {
  await signOut();
  useDeletionStore.setState({ isToastPending: true });
}
