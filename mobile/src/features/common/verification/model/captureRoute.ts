import { getInterruptedCaptureTarget } from '@/shared/device';

const CAPTURE_ROUTES = ['Verification', 'VehicleChange'] as const;
export type CaptureRoute = (typeof CAPTURE_ROUTES)[number];

/** Returns the form that was waiting for the camera when Android killed the app, if any. */
export function getInterruptedCaptureRoute(): CaptureRoute | null {
  return CAPTURE_ROUTES.find((route) => route === getInterruptedCaptureTarget()) ?? null;
}
