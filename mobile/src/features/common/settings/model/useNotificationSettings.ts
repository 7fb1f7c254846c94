import type { Preferences } from '@camelbell/domain';
import { useOwnPreferences, useSavePreferences } from '@/shared/session';

export function useNotificationSettings() {
  const state = useOwnPreferences();
  const { send, errorMessage } = useSavePreferences();

  function updatePreferences(changes: Partial<Preferences>): void {
    if (state.data) void send({ ...state.data, ...changes });
  }

  // A write replaces the whole document, so it must not start from an unconfirmed copy.
  return { state, canEdit: state.isConfirmed, updatePreferences, errorMessage };
}
