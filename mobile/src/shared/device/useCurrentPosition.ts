import { useQuery } from '@tanstack/react-query';
import { useIsScreenActive } from '../hooks';
import { useDevice } from './context';
import { refreshLocationAccess } from './locationAccess';

/**
 * Reads the permission and the position each time the screen becomes active, without prompting.
 * `requestPosition()` prompts if necessary, and resolves to the position or null.
 */
export function useCurrentPosition() {
  const { location } = useDevice();
  const { data, isPending, refetch } = useQuery({
    queryKey: ['currentPosition'],
    queryFn: async () => ({
      permission: await location.getPermission(),
      position: await location.getCurrentPosition(),
    }),
    enabled: useIsScreenActive(),
    networkMode: 'always',
  });

  async function requestPosition() {
    await location.requestForegroundPermission();
    void refreshLocationAccess();
    const result = await refetch();
    return result.data?.position ?? null;
  }

  return {
    position: data?.position ?? null,
    permission: data?.permission ?? null,
    isLocating: isPending,
    requestPosition,
  };
}
