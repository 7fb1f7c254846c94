import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { FullScreenModal } from '../layout/FullScreenModal';
import { AppModal } from './AppModal';

function renderInScreen(element, { isFocused = true } = {}) {
  const navigation = { isFocused: () => isFocused, addListener: () => jest.fn() };
  const ScreenContext = ({ children }) => (
    <NavigationContext value={navigation}>{children}</NavigationContext>
  );
  render(element, { wrapper: ScreenContext });
}

function buildModal(name, children = null) {
  return (
    <AppModal key={name} label={name} onRequestClose={jest.fn()}>
      <Text>{name}</Text>
      {children}
    </AppModal>
  );
}

test('a modal waits while another one is open', () => {
  renderInScreen(<>{[buildModal('first'), buildModal('second')]}</>);
  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(screen.queryByText('second')).toBeNull();
});

test('a waiting modal opens when the open one closes', () => {
  renderInScreen(<>{[buildModal('first'), buildModal('second')]}</>);
  screen.rerender(<>{[buildModal('second')]}</>);
  expect(screen.getByText('second')).toBeOnTheScreen();
});

test('a modal of a hidden screen does not open', () => {
  renderInScreen(buildModal('hidden'), { isFocused: false });
  expect(screen.queryByText('hidden')).toBeNull();
});

test('a nested modal opens at once, on iOS without a second native modal', () => {
  renderInScreen(buildModal('outer', buildModal('inner')));
  expect(screen.getByText('inner')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

test('a full-screen modal that opens from a tab has no tab bar', () => {
  const renderContent = jest.fn(() => null);
  renderInScreen(
    <BottomTabBarHeightContext value={58}>
      <FullScreenModal label="Search" onRequestClose={jest.fn()}>
        <BottomTabBarHeightContext.Consumer>{renderContent}</BottomTabBarHeightContext.Consumer>
      </FullScreenModal>
    </BottomTabBarHeightContext>,
  );
  expect(renderContent.mock.lastCall[0]).toBeUndefined();
});
