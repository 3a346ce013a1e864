import { BottomSheetModal, BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';

import { Text } from './Text';
import { useSheetPresentation } from './useSheetPresentation';

// Jest sends no layout events, so the real modal mounts and never starts its first animation.
jest.unmock('@gorhom/bottom-sheet');

function OpenSheet() {
  return (
    <BottomSheetModal {...useSheetPresentation(true, jest.fn())}>
      <Text>Content</Text>
    </BottomSheetModal>
  );
}

test('a sheet whose owner unmounts before its first animation is removed', async () => {
  render(<OpenSheet />, { wrapper: BottomSheetModalProvider });
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByText('Content')).toBeOnTheScreen();

  screen.rerender(<></>);

  expect(screen.queryByText('Content')).toBeNull();
});
