import { screen } from '@testing-library/react-native';

import { pressControl } from './pressControl';
import { advanceTime, renderApp } from './renderApp';
import { InMemoryServer } from './server/InMemoryServer';
import type { Handlers } from './server/types';

/** Starts the app on the You tab, and presses `rowName` if it is given. */
export async function renderYouTab({
  rowName,
  handlers,
}: { rowName?: string; handlers?: Handlers } = {}) {
  const app = await renderApp({ server: new InMemoryServer(handlers) });
  await app.user.press(screen.getByLabelText('You'));
  await advanceTime();
  if (rowName) await pressControl(rowName);
  return app;
}
