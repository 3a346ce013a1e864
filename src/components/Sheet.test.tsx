import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { Text } from './Text';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function TestScreen({ isOpen = true, hasSheet = true, onClose = jest.fn() }) {
  return (
    <NavigationContainer ref={navigationRef}>
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="First">
            {() => (
              <>
                <Text>Screen</Text>
                {hasSheet && (
                  <Sheet isOpen={isOpen} title="Filters" onClose={onClose}>
                    <Text>Content</Text>
                  </Sheet>
                )}
              </>
            )}
          </Stack.Screen>
          <Stack.Screen name="Second">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}

test('an open sheet hides the screen from screen readers', () => {
  render(<TestScreen />);

  expect(screen.queryByText('Screen')).toBeNull();
  expect(screen.getByText('Content')).toBeVisible();
});

test.each([{ isOpen: false }, { hasSheet: false }])('%j reveals the screen again', (props) => {
  render(<TestScreen />);

  screen.rerender(<TestScreen {...props} />);

  expect(screen.getByText('Screen')).toBeVisible();
});

test('closing through isOpen does not call onClose', () => {
  const onClose = jest.fn();
  render(<TestScreen onClose={onClose} />);

  screen.rerender(<TestScreen isOpen={false} onClose={onClose} />);

  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet does not cover a screen that opens over its own', () => {
  render(<TestScreen />);

  act(() => navigationRef.navigate('Second'));

  expect(screen.queryByText('Content')).toBeNull();
});

test('a sheet returns with its screen', () => {
  render(<TestScreen />);
  act(() => navigationRef.navigate('Second'));

  act(() => navigationRef.goBack());

  expect(screen.getByText('Content')).toBeVisible();
});

test('a field that the keyboard would cover is scrolled into view', () => {
  const input = { top: 700, height: 50 };
  const viewportHeight = 400;
  render(<TestScreen />);
  KeyboardController.isVisible.mockReturnValueOnce(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_, onSuccess) => onSuccess(0, input.top, 300, input.height),
  });
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });

  const [{ y: offset }] = scrollView.instance.scrollTo.mock.lastCall;
  expect(offset).toBeLessThanOrEqual(input.top);
  expect(offset + viewportHeight).toBeGreaterThan(input.top + input.height);
});
