import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { SIZE } from '@/theme';

import {
  Button,
  ChoiceChips,
  ErrorNotice,
  OptionRow,
  Text,
  TextField,
  ToastProvider,
  useShowToast,
} from '.';

describe('text scaling', () => {
  test.each(['body', 'small'])('%s text scales to 200%%', (variant) => {
    render(<Text variant={variant}>Hello</Text>);

    expect(screen.getByText('Hello')).toHaveProp('maxFontSizeMultiplier', 2);
  });

  test('a title scales less than body text', () => {
    render(<Text variant="title">Hello</Text>);

    expect(screen.getByText('Hello').props.maxFontSizeMultiplier).toBeLessThan(2);
  });

  test('an input scales to 200%', () => {
    render(<TextField label="Email" />);

    expect(screen.getByLabelText('Email')).toHaveProp('maxFontSizeMultiplier', 2);
  });

  test.each([
    ['a compact button', 'button', <Button key="button" label="Send" isCompact />],
    ['an option row', 'radio', <OptionRow key="row" title="Shibuya" />],
    ['a chip', 'radio', <ChoiceChips key="chip" choices={[{ value: 'a', label: 'Tokyo' }]} />],
  ])('%s grows from the touch target size', (_, role, element) => {
    render(element);

    const { height, minHeight } = StyleSheet.flatten(screen.getByRole(role).props.style);
    expect(height).toBeUndefined();
    expect(minHeight).toBeGreaterThanOrEqual(SIZE.touchTarget);
  });
});

describe('announcements', () => {
  test.each([
    ['a failed action', <ErrorNotice key="notice" text="That failed." />],
    ['a field error', <TextField key="field" label="Email" error="That failed." />],
  ])('%s is announced', (_, element) => {
    render(element);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That failed.');
  });

  test('typing does not repeat a field error', () => {
    render(<TextField label="Email" value="a" error="Too short." />);

    screen.rerender(<TextField label="Email" value="ab" error="Too short." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
  });

  test('a field is read with its error', () => {
    render(<TextField label="Email" error="Too short." />);

    expect(screen.getByHintText('Too short.')).toHaveAccessibleName('Email');
  });

  test('a toast is announced', () => {
    function ToastButton() {
      const showToast = useShowToast();
      return <Button label="Copy" onPress={() => showToast({ icon: 'copy', text: 'Copied' })} />;
    }
    render(<ToastButton />, { wrapper: ToastProvider });

    fireEvent.press(screen.getByRole('button'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
  });
});
