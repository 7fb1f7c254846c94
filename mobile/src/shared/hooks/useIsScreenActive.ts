import { NavigationContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** True while the app is in the foreground. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** True while the app is in the foreground and the enclosing screen, if any, is focused. */
export function useIsScreenActive(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
  return useIsAppActive() && isFocused;
}
