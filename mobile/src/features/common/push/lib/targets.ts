import type { PushTarget } from '@/shared/device';

interface Route {
  name: string;
  params?: object;
}

export function getTargetRoute(target: PushTarget): Required<Route> {
  return target.kind === 'order'
    ? { name: 'Order', params: { orderId: target.orderId } }
    : { name: 'Thread', params: { loadId: target.loadId, driverId: target.driverId } };
}

/** `route` may have params beyond those that identify the target, such as `openPayment`. */
export function isTargetRoute(target: PushTarget, route: Route | undefined): boolean {
  const { name, params } = getTargetRoute(target);
  const routeParams: Record<string, unknown> = { ...route?.params };
  return (
    route?.name === name && Object.entries(params).every(([key, id]) => routeParams[key] === id)
  );
}
