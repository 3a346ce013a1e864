import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { Text } from './Text';

function TestScreen({ isOpen = true, hasSheet = true, onClose = jest.fn() }) {
  return (
    <SheetProvider>
      <Text>Screen</Text>
      {hasSheet && (
        <Sheet isOpen={isOpen} title="Filters" onClose={onClose}>
          <Text>Content</Text>
        </Sheet>
      )}
    </SheetProvider>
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
