import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';

import { Dialog } from './Dialog';

const BACK_EVENT_NAME = Platform.select({ ios: 'accessibilityEscape', android: 'requestClose' });

function TestDialog(props) {
  return <Dialog isOpen icon="trash" title="Delete?" confirmLabel="Yes" {...props} />;
}

test('a closed dialog renders nothing', () => {
  render(<TestDialog isOpen={false} />);

  expect(screen.queryByText('Delete?')).toBeNull();
});

test('the platform’s back action cancels it', () => {
  const onCancel = jest.fn();
  render(<TestDialog onCancel={onCancel} />);

  fireEvent(screen.getByRole('heading'), BACK_EVENT_NAME);

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('it cannot be cancelled while its confirmation is pending', () => {
  const onCancel = jest.fn();
  render(<TestDialog onConfirm={() => new Promise(() => undefined)} onCancel={onCancel} />);
  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  fireEvent(screen.getByRole('heading'), BACK_EVENT_NAME);

  expect(onCancel).not.toHaveBeenCalled();
});

test('it dismisses the keyboard, which would cover its buttons', () => {
  jest.spyOn(Keyboard, 'dismiss');

  render(<TestDialog />);

  expect(Keyboard.dismiss).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('the view that handles VoiceOver’s escape gesture is not flattened', () => {
    render(<TestDialog />);

    const [view] = screen.UNSAFE_root.findAll(({ props }) => props.onAccessibilityEscape);

    expect(view.props.collapsable).toBe(false);
  });

  test('a second dialog opens without a view controller, which UIKit would not present', () => {
    render(
      <>
        <TestDialog />
        <TestDialog title="A warning" />
      </>,
    );

    expect(screen.getByText('A warning')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  });
}
