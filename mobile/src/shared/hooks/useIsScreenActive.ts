import { NavigationContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { startTransition, useContext, useEffect, useState, useSyncExternalStore } from 'react';

/** True while the app is in the foreground. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** True while the enclosing screen, if any, is focused. */
export function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const [isFocused, setIsFocused] = useState(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (!navigation) return;
    // As a transition, the new screen is painted before both screens render again.
    const updateFocus = () => startTransition(() => setIsFocused(navigation.isFocused()));
    updateFocus();
    const removeFocusListener = navigation.addListener('focus', updateFocus);
    const removeBlurListener = navigation.addListener('blur', updateFocus);
    return () => {
      removeFocusListener();
      removeBlurListener();
    };
  }, [navigation]);

  return isFocused;
}

export function useIsScreenActive(): boolean {
  const isFocused = useIsScreenFocused();
  return useIsAppActive() && isFocused;
}
