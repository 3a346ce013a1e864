import { fireEvent, screen } from '@testing-library/react-native';

import { buildPhoto, buildProfile } from '@test/factories';
import { buildDeckPage } from '@test/factories/deck';
import { buildProfileView } from '@test/factories/profile';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

/** Opens Amara's profile from her card. `scriptServer` runs before that. */
async function renderProfile(scriptServer = () => undefined) {
  const server = new InMemoryServer({ getDeckPage: () => buildDeckPage(['Amara']) });
  scriptServer(server);
  const app = await renderApp({ server });
  fireEvent(screen.getByRole('button', { name: /^Amara, 26/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Report Amara' })).toBeOnTheScreen();
  return app;
}

const renderView = (values) =>
  renderProfile((server) => server.setHandler('getProfile', () => buildProfileView(values)));

const queryBlockButton = () => screen.queryByRole('button', { name: /We won’t tell them/ });

test('the profile shows before the server answers', async () => {
  await renderProfile((server) => server.setUnresponsive('getProfile'));

  expect(screen.getByRole('heading', { name: 'Amara, 26' })).toBeOnTheScreen();
});

test('every photo of the current profile is shown', async () => {
  await renderView({ profile: buildProfile({ photos: ['a', 'b', 'c'].map(buildPhoto) }) });

  expect(screen.getAllByLabelText(/^Amara, photo \d of 3$/)).toHaveLength(3);
});

test('a profile whose photos were all removed still shows', async () => {
  await renderView({ profile: buildProfile({ photos: [] }) });

  expect(screen.getByRole('heading', { name: 'Amara, 26' })).toBeOnTheScreen();
});

test('an incoming matcha that the server reveals is shown', async () => {
  await renderView({ incomingSwipeKind: 'matcha' });

  expect(screen.getByText('Wants a matcha with you')).toBeOnTheScreen();
});

test('answering sends the swipe and closes the profile', async () => {
  const { user, server } = await renderProfile();

  await user.press(screen.getByRole('button', { name: 'Matcha' }));
  await advanceTime();

  expect(server.getRequests('createSwipe')).toHaveLength(1);
  expect(queryBlockButton()).toBeNull();
});

test('a profile that was already answered has no answer buttons', async () => {
  await renderView({ canSwipe: false });

  expect(screen.queryByRole('button', { name: 'Matcha' })).toBeNull();
});

test('a hidden profile loses its details, and can still be reported', async () => {
  await renderProfile((server) => server.setError('getProfile', 404, 'not_found'));

  expect(screen.queryByRole('heading', { name: 'Amara, 26' })).toBeNull();
  expect(screen.getByRole('button', { name: /A person reads every report/ })).toBeOnTheScreen();
});

test('blocking closes the profile', async () => {
  const { user } = await renderProfile();

  await user.press(queryBlockButton());
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Block' });
  await user.press(confirmButton);
  await advanceTime();

  expect(queryBlockButton()).toBeNull();
});
