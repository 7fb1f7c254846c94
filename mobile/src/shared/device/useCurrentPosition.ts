import { useQuery } from '@tanstack/react-query';
import { useIsScreenActive } from '../hooks';
import { useDevice } from './context';
import { refreshLocationAccess } from './locationAccess';

/**
 * Reads the position each time the screen becomes active, without prompting.
 * `requestPosition()` prompts if necessary, and resolves to the position or null.
 */
export function useCurrentPosition() {
  const { location } = useDevice();
  const { data, isPending, refetch } = useQuery({
    queryKey: ['currentPosition'],
    queryFn: () => location.getCurrentPosition(),
    enabled: useIsScreenActive(),
    networkMode: 'always',
  });

  async function requestPosition() {
    await location.requestForegroundPermission();
    void refreshLocationAccess();
    const result = await refetch();
    return result.data ?? null;
  }

  return {
    position: data ?? null,
    isLocating: isPending,
    requestPosition,
  };
}
