import { usePreventRemove } from '@react-navigation/native';
import { useConfirm, type ConfirmOptions } from '../ui';
import { useAppNavigation } from './hooks';

/** Confirms each removal of the screen, Android's back button and the iOS back gesture included. */
export function useLeaveConfirmation(hasUnsavedValues: boolean, prompt: ConfirmOptions): void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedValues, ({ data }) => {
    void confirm(prompt).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
