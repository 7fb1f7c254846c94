import { createUserStore } from '@/shared/storage';

export type CaptureRoute = 'Verification' | 'VehicleChange';

/** The screen that waits for the camera, during which Android may kill the app. */
const captureStore = createUserStore<{ route: CaptureRoute | null }>({
  name: 'photoCapture',
  version: 1,
  initialState: { route: null },
});

export function setCaptureRoute(route: CaptureRoute | null): void {
  captureStore.setState({ route });
}

export function getInterruptedCaptureRoute(): CaptureRoute | null {
  return captureStore.getState().route;
}
