import { useToast } from '../ui';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that shows the error of a call or a read in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast(getErrorMessage(error), 'danger');
}
