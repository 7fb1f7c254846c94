import { create } from 'zustand';

export const useSessionStore = create<{ status: 'restoring' | 'signed_out' | 'signed_in' }>(() => ({
  status: 'restoring',
}));
