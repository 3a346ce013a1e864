import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('a second press is ignored while the first is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Button label="Send" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the button is ready again once the press has finished', async () => {
  render(<Button label="Send" onPress={async () => undefined} />);

  fireEvent.press(screen.getByRole('button'));
  await act(() => jest.runAllTimersAsync());

  expect(screen.getByRole('button')).not.toBeBusy();
});
