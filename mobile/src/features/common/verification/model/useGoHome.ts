import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';

const HOME_TABS = { shipper: 'ShipperHome', driver: 'DriverHome' } as const;

export function useGoHome(): () => void {
  const navigation = useAppNavigation();
  const role = useRole();
  return () => navigation.popTo('Tabs', { screen: HOME_TABS[role] });
}
