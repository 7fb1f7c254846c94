import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useAndroidBackButton } from './useAndroidBackButton';

const listeners = new Set();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Returns true if a listener prevented the navigation. */
function pressBackButton() {
  return [...listeners].some((listener) => listener());
}

test('a press calls the handler instead of navigating', () => {
  const onPress = jest.fn();
  renderHook(() => useAndroidBackButton(onPress));
  expect(pressBackButton()).toBe(true);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a press navigates again after unmounting', () => {
  renderHook(() => useAndroidBackButton(jest.fn())).unmount();
  expect(pressBackButton()).toBe(false);
});
