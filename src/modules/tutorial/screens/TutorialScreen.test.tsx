import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform, ScrollView } from 'react-native';

import { advanceTime, renderApp } from '@test/renderApp';

function swipeToSlide(index) {
  const contentOffset = { x: index * Dimensions.get('window').width };
  fireEvent.scroll(screen.getByTestId('tutorial-pager'), { nativeEvent: { contentOffset } });
}

test('a screen reader reaches only the current slide', async () => {
  await renderApp({ session: 'firstOpen' });

  swipeToSlide(1);

  expect(screen.getByRole('heading')).toHaveTextContent('Swipe up: my treat');
});

test('a new slide is announced with its text', async () => {
  await renderApp({ session: 'firstOpen' });

  swipeToSlide(1);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Swipe up: my treat\. Offer to get the drinks/),
  );
});

if (Platform.OS === 'android') {
  test('the back button returns to the previous slide', async () => {
    const { pressAndroidBack } = await renderApp({ session: 'firstOpen' });
    swipeToSlide(1);

    await pressAndroidBack();

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ x: 0 }));
  });
}

test('Skip leads to Sign-in', async () => {
  const { user } = await renderApp({ session: 'firstOpen' });

  await user.press(screen.getByRole('button', { name: 'Skip' }));

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('after Done, a restart opens on Sign-in', async () => {
  const { user, restartApp } = await renderApp({ session: 'firstOpen' });
  swipeToSlide(2);
  await user.press(screen.getByRole('button', { name: 'Done' }));
  await advanceTime();

  await restartApp();

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});
