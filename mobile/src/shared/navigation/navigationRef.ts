import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParamList } from './routes';

/** Navigates from outside a screen, such as from a tapped push message. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
