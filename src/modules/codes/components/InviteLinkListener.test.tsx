import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { DURATION_MS } from '@/theme';
import { advanceTime, renderApp, runExternalEvent } from '@test/renderApp';

import { SETUP_ONLY_TEXT } from '../codeText';

const INVITE_URL = 'ippuku://invite/K7MQ2XRD';

function openLink(url: string) {
  return runExternalEvent(() => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
  });
}

test('the same link is handled again when it resumes the app a second time', async () => {
  await renderApp();
  await openLink(INVITE_URL);
  await advanceTime(DURATION_MS.toast);
  expect(screen.queryByText(SETUP_ONLY_TEXT)).toBeNull();

  await openLink(INVITE_URL);

  expect(screen.getByText(SETUP_ONLY_TEXT)).toBeOnTheScreen();
});

test('a link without a code is ignored', async () => {
  await renderApp();

  await openLink('ippuku://invite/');

  expect(screen.queryByText(SETUP_ONLY_TEXT)).toBeNull();
});
