import { useQuery } from '@tanstack/react-query';
import { useDevice } from '@/shared/device';
import { useIsScreenActive } from '@/shared/hooks';

/** Reads the permission again when the user returns from the system's settings. */
export function useLocationAccess() {
  const { location } = useDevice();
  const { data: permission, refetch } = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => location.getPermission(),
    enabled: useIsScreenActive(),
    networkMode: 'always',
  });

  /** iOS lists a permission in its settings only after the app has asked for it. */
  async function changePermission(): Promise<void> {
    if (permission === 'undetermined') await location.requestForegroundPermission();
    else await location.openSettings();
    await refetch();
  }

  return { permission, changePermission };
}
