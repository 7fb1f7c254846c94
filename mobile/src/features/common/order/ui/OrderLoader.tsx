import type { Order } from '@camelbell/domain';
import type { ComponentType, ReactNode } from 'react';
import { QueryFallbackScreen, StaleNotice } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { TopBar } from '@/shared/ui';
import { useOrder } from '../model/useOrder';

export interface LoadedOrderProps {
  order: Order;
  now: number;
  /** To be spread onto the `Screen`. */
  screenProps: { topBar: ReactNode; banner: ReactNode };
}

interface OrderLoaderProps {
  title: string;
  Content: ComponentType<LoadedOrderProps>;
}

/** Reads the order that the route names, and renders `Content` once it has loaded. */
export function OrderLoader({ title, Content }: OrderLoaderProps) {
  const { formatLane } = useFormat();
  const navigation = useAppNavigation();
  const { orderId } = useRouteParams<'Order' | 'Dispute'>();
  const { state, now } = useOrder(orderId);
  const order = state.data;
  const lane = order ? formatLane(order.load) : undefined;
  const topBar = <TopBar title={title} subtitle={lane} onBack={navigation.goBack} />;

  if (!order) {
    return <QueryFallbackScreen topBar={topBar} state={state} />;
  }
  const banner = <StaleNotice banner state={state} />;
  return <Content key={order.id} order={order} now={now} screenProps={{ topBar, banner }} />;
}
