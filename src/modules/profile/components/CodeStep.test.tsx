import { screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { buildMe } from '@test/factories';
import { pressControl } from '@test/pressControl';
import { advanceSetup, getSubmittedSetup, renderSetupStep } from '@test/profileSetup';
import { renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

jest.mock('expo-linking');

const getCodeField = () => screen.getByLabelText('Invite or coupon code (optional)');

beforeEach(() => {
  getLinkingURL.mockReturnValue(null);
});

test('checking a code shows what it gives', async () => {
  const { user } = await renderSetupStep('code');
  await user.paste(getCodeField(), 'matcha5');

  await pressControl('Check code');

  expect(screen.getByText(/Claim your 5 matchas/)).toBeOnTheScreen();
});

test('a refused code is explained', async () => {
  const { user, server } = await renderSetupStep('code');
  server.setError('checkCode', 422, 'invalid_input', { fields: { code: 'code_expired' } });
  await user.paste(getCodeField(), 'OLD');

  await pressControl('Check code');

  expect(screen.getByText('That code has expired.')).toBeOnTheScreen();
});

test('setup can continue without a refused code', async () => {
  const { user, server } = await renderSetupStep('code');
  server.setError('checkCode', 422, 'invalid_input', { fields: { code: 'code_expired' } });
  await user.paste(getCodeField(), 'OLD');
  await pressControl('Check code');

  await pressControl('Continue without a code');

  expect(getSubmittedSetup(server).code).toBeNull();
});

test('a link that starts the app prefills the code, even after a restart before sign-up', async () => {
  getLinkingURL.mockReturnValue('ippuku://invite/k7mq2xrd');
  const server = new InMemoryServer({ getMe: () => buildMe({ birthDate: null, profile: null }) });
  const { restartApp } = await renderApp({ server });

  getLinkingURL.mockReturnValue(null);
  server.setHandler('getMe', () => buildMe({ profile: null }));
  await restartApp();
  await advanceSetup('code');

  expect(getCodeField()).toHaveDisplayValue('K7MQ2XRD');
});

test('a link tells an existing member that it is too late', async () => {
  getLinkingURL.mockReturnValue('ippuku://invite/K7MQ2XRD');

  await renderApp();

  expect(screen.getByText('Codes can only be added when you join.')).toBeOnTheScreen();
});
