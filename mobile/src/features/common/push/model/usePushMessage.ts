import { SECOND_MS } from '@camelbell/domain';
import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDevice, type PushMessage } from '@/shared/device';
import { navigationRef } from '@/shared/navigation';
import { useOwnPreferences } from '@/shared/session';
import { getTargetRoute, isTargetRoute } from '../lib/targets';

const BANNER_DURATION_MS = 6 * SECOND_MS;

function isTargetOnScreen({ target }: PushMessage): boolean {
  return isTargetRoute(target, navigationRef.getCurrentRoute());
}

/** Registers the device's PushChannel, if it has one, and returns the message to display. */
export function usePushMessage() {
  const { pushChannel, crashReporter } = useDevice();
  const isEnabled = useOwnPreferences().data?.push_enabled ?? false;
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => {
    pushChannel?.register().catch((cause: unknown) => {
      crashReporter.reportError(new Error('PushChannel.register() failed.', { cause }));
    });
  }, [crashReporter, pushChannel]);

  useEffect(() => {
    if (!isEnabled) return;
    return pushChannel?.onMessage((newMessage) => {
      if (!isTargetOnScreen(newMessage)) setMessage(newMessage);
    });
  }, [isEnabled, pushChannel]);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message.title);
    const timer = setTimeout(() => setMessage(null), BANNER_DURATION_MS);
    const removeStateListener = navigationRef.addListener('state', () => {
      if (isTargetOnScreen(message)) setMessage(null);
    });
    return () => {
      clearTimeout(timer);
      removeStateListener();
    };
  }, [message]);

  function openTarget({ target }: PushMessage): void {
    const { name, params } = getTargetRoute(target);
    setMessage(null);
    // `navigate` would reuse the screen of another order or thread, along with its state.
    navigationRef.dispatch(StackActions.push(name, params));
  }

  return { message, openTarget, dismissMessage: () => setMessage(null) };
}
