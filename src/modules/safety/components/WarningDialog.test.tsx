import { screen } from '@testing-library/react-native';

import { buildWarning } from '@test/factories/safety';
import { pressControl } from '@test/pressControl';
import { renderApp, runExternalEvent } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

const TITLE = 'A warning about your account';

function renderWarnedApp(warnings = [buildWarning()]) {
  return renderApp({ server: new InMemoryServer({ listWarnings: () => warnings }) });
}

test('a warning appears while the app is open', async () => {
  const { server } = await renderApp();
  server.setHandler('listWarnings', () => [buildWarning()]);

  await runExternalEvent(() => server.socket.emitEvent('account:update'));

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('acknowledging a warning closes it', async () => {
  await renderWarnedApp();

  await pressControl('I understand');

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a second warning follows the first', async () => {
  const harassmentWarning = buildWarning({ id: 'warning-2', reason: 'harassment' });
  await renderWarnedApp([buildWarning(), harassmentWarning]);

  await pressControl('I understand');

  expect(screen.getByText(/take no for an answer/)).toBeOnTheScreen();
});

test('a warning stays if the acknowledgement fails', async () => {
  const { server } = await renderWarnedApp();
  server.setError('acknowledgeWarning', 503, 'service_unavailable');

  await pressControl('I understand');

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('a warning cannot be postponed while the server works', async () => {
  await renderWarnedApp();

  expect(screen.queryByRole('button', { name: 'Show me later' })).toBeNull();
});

test('a server outage does not trap the member behind a warning', async () => {
  const { server } = await renderWarnedApp();
  server.setError('acknowledgeWarning', 503, 'service_unavailable');
  await pressControl('I understand');

  await pressControl('Show me later');

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a warning does not cover the app while it is offline', async () => {
  const { setOnline } = await renderWarnedApp();

  await setOnline(false);

  expect(screen.queryByText(TITLE)).toBeNull();
});
