import { Screen } from '@/shared/ui';

export function EmptyScreen() {
  return <Screen>{null}</Screen>;
}
