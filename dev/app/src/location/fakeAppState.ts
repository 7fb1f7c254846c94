import { getTruckState, subscribeToTruckState } from './truckState';

/** React Native's AppState follows the document's visibility on the web. */
function applyAppState(): void {
  const isInBackground = getTruckState().app_state === 'background';
  if (isInBackground) {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  } else {
    Reflect.deleteProperty(document, 'visibilityState');
  }
  document.body.inert = isInBackground;
  document.body.style.filter = isInBackground ? 'brightness(0.35)' : '';
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Lets the desk send the app to the background, where it is dimmed and takes no input. */
export function subscribeToAppState(): void {
  applyAppState();
  subscribeToTruckState('app_state', applyAppState);
}
