import {
  collections,
  DEFAULT_PREFERENCES,
  type Language,
  type Preferences,
} from '@camelbell/domain';
import { useEffect, useMemo, useRef } from 'react';
import { mapQueryState, setOwnDocument, useAction, useLiveDocument, type QueryState } from '../api';
import { useLanguage } from '../i18n';
import { useUserId } from './currentUser';

/** Returns the defaults for a user who has saved no preferences. */
export function useOwnPreferences(): QueryState<Preferences> {
  const state = useLiveDocument(collections.preferences, useUserId());
  return useMemo(() => mapQueryState(state, (saved) => saved ?? DEFAULT_PREFERENCES), [state]);
}

/** Returns the action that writes the whole preferences document. */
export function useSavePreferences() {
  const userId = useUserId();
  return useAction((preferences: Preferences) =>
    setOwnDocument(collections.preferences, userId, preferences),
  );
}

/**
 * Copies the app's language to the preferences, which set the language of SMS. It writes once per
 * choice, so that two phones with different languages do not overwrite each other in a loop.
 */
export function useLanguageSync(): void {
  const { language } = useLanguage();
  const { data: preferences, isConfirmed } = useOwnPreferences();
  const { send: savePreferences } = useSavePreferences();
  const syncedLanguage = useRef<Language | null>(null);

  useEffect(() => {
    if (!isConfirmed || preferences === undefined || syncedLanguage.current === language) return;
    syncedLanguage.current = language;
    if (preferences.language !== language) void savePreferences({ ...preferences, language });
  }, [isConfirmed, language, preferences, savePreferences]);
}
