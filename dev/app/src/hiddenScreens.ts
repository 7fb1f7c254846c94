import { enableScreens } from 'react-native-screens';

/** With `display: none`, a list would measure its rows as empty and lose its scroll position. */
const HIDDEN_SCREEN_CSS = `#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}`;

/** Hides a covered screen as a phone does: it keeps its layout, and its controls take no focus. */
export function enableHiddenScreens(): void {
  enableScreens();
  const style = document.createElement('style');
  style.textContent = HIDDEN_SCREEN_CSS;
  document.head.append(style);
}
