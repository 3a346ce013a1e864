import { screen } from '@testing-library/react-native';

import { STORAGE_KEYS } from '@/services/storage';
import { pressControl } from '@test/pressControl';
import { renderYouTab } from '@test/renderYouTab';

test('nothing is deleted without the confirmation', async () => {
  const { server } = await renderYouTab({ rowName: 'Delete account' });

  await pressControl('Delete my account');
  await pressControl('Keep my account');

  expect(server.getRequests('deleteAccount')).toHaveLength(0);
});

test('a confirmed deletion clears the phone', async () => {
  const { adapters } = await renderYouTab({ rowName: 'Delete account' });

  await pressControl('Delete my account');
  await pressControl('Delete for good');

  expect(screen.getByText('Your account is deleted.')).toBeOnTheScreen();
  expect([...adapters.storage.values.keys()]).toEqual([STORAGE_KEYS.tutorialSeen]);
});

test('a deletion in progress cannot be cancelled', async () => {
  const { server } = await renderYouTab({ rowName: 'Delete account' });
  server.setUnresponsive('deleteAccount');

  await pressControl('Delete my account');
  await pressControl('Delete for good');

  expect(screen.getByRole('button', { name: 'Keep my account' })).toBeDisabled();
});

test('a failed deletion is shown and keeps the session', async () => {
  const { server, adapters } = await renderYouTab({ rowName: 'Delete account' });
  server.setError('deleteAccount', 503, 'service_unavailable');

  await pressControl('Delete my account');
  await pressControl('Delete for good');

  expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
  expect(adapters.secureStorage.values.size).toBe(1);
});
