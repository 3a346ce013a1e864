import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from './pressControl';
import { advanceTime, renderApp } from './renderApp';

export async function submitEmail(email = 'tom@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressControl('Email me a code');
}

export async function renderCodeStep() {
  const app = await renderApp({ session: 'signedOut' });
  await submitEmail();
  return app;
}

export async function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  // The first pass signs in, and the second loads the screen that it leads to.
  await advanceTime();
  await advanceTime();
}
