import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildBlockedUser } from '@test/factories/safety';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

const NOAH_PAGE = { items: [buildBlockedUser()], nextCursor: null };

async function openBlockedUsers(
  server = new InMemoryServer({ listBlockedUsers: () => NOAH_PAGE }),
) {
  const app = await renderApp({ server });
  await app.user.press(screen.getByLabelText('You'));
  await pressControl(/Blocked users/);
  return app;
}

async function unblockNoah(user) {
  await pressControl('Unblock Noah');
  await user.press(screen.getByLabelText('Unblock'));
  await advanceTime();
}

test('unblocking removes the person from the list', async () => {
  const { user, server } = await openBlockedUsers();
  server.setHandler('listBlockedUsers', () => ({ items: [], nextCursor: null }));

  await unblockNoah(user);

  expect(Object.values(server.getRequests('unblockUser')[0].params)).toEqual(['user-noah']);
  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('unblocking offline says that it needs a connection', async () => {
  const { user, setOnline } = await openBlockedUsers();
  await setOnline(false);

  await unblockNoah(user);

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('a blocked person can be reported, with no offer to block them again', async () => {
  await openBlockedUsers();

  await pressControl('Report Noah');
  await pressControl(/Spam/);

  expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a failed list offers a retry', async () => {
  const server = new InMemoryServer();
  server.setError('listBlockedUsers', 503, 'service_unavailable');
  await openBlockedUsers(server);
  server.setHandler('listBlockedUsers', () => NOAH_PAGE);

  await pressControl('Try again');

  expect(await screen.findByText('Noah')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const deletedUser = buildBlockedUser({ userId: 'user-deleted', firstName: null });
  await openBlockedUsers(
    new InMemoryServer({
      listBlockedUsers: ({ params }) =>
        params.after === 'cursor-1'
          ? { items: [deletedUser], nextCursor: null }
          : { ...NOAH_PAGE, nextCursor: 'cursor-1' },
    }),
  );

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('Deleted member')).toBeOnTheScreen();
});
