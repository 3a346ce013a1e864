import { screen } from '@testing-library/react-native';

import { buildMe, buildPhoto, buildProfile } from '@test/factories';
import { buildStation } from '@test/factories/profile';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

const PROFILE = buildProfile({ firstName: 'Tom', photos: ['a', 'b', 'c'].map(buildPhoto) });

let app;

async function renderEditor(meValues = {}) {
  const server = new InMemoryServer({ getMe: () => buildMe({ profile: PROFILE, ...meValues }) });
  app = await renderApp({ server });
  await app.user.press(screen.getByText('You'));
  await advanceTime();
  await pressControl('Edit profile');
}

const typeName = (name) => app.user.paste(screen.getByLabelText('First name'), name);
const getSubmittedProfile = () => app.server.getRequests('updateProfile').at(-1).body;

test('a saved change shows on You', async () => {
  await renderEditor();
  app.server.setHandler('updateProfile', () =>
    buildMe({ profile: { ...PROFILE, firstName: 'Tomás' } }),
  );
  await typeName('Tomás');

  await pressControl('Save');

  expect(screen.getByText(/Tomás/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('First name')).toBeNull();
});

test.each([
  ['Photo 3', 'Make it my main photo', ['c', 'a', 'b']],
  ['Photo 3', 'Move earlier', ['a', 'c', 'b']],
  ['Photo 1, main', 'Move later', ['b', 'a', 'c']],
  ['Photo 2', 'Remove photo', ['a', 'c']],
])('%s, "%s" saves %j', async (photoName, action, expectedIds) => {
  await renderEditor();

  await pressControl(photoName);
  await pressControl(new RegExp(action));
  await pressControl('Save');

  expect(getSubmittedProfile().photoIds).toEqual(expectedIds);
});

test('a station in another city can be chosen', async () => {
  await renderEditor();
  const namba = buildStation({ id: 'osaka-namba', city: 'osaka', name: 'Namba' });
  app.server.setHandler('listStations', ({ params }) => ({
    stations: params.city === 'osaka' ? [namba] : [],
  }));

  await pressControl('Home station: Shibuya, Tokyo');
  await pressControl('Osaka', 'radio');
  await pressControl(/Namba/, 'radio');
  await pressControl('Save');

  expect(getSubmittedProfile().stationId).toBe('osaka-namba');
});

test('a past departure date can be cleared', async () => {
  await renderEditor({ departureDate: '2027-01-02' });

  await pressControl('Clear departure date');
  await pressControl('Save');

  expect(getSubmittedProfile().departureDate).toBeNull();
});

test('a name over the limit is kept and not sent', async () => {
  await renderEditor();
  await typeName('a'.repeat(41));

  await pressControl('Save');

  expect(screen.getByText('Keep this to 40 characters or fewer.')).toBeOnTheScreen();
  expect(app.server.getRequests('updateProfile')).toEqual([]);
});

test('a member without a photo is led from their profile to adding one', async () => {
  await renderEditor({ profile: { ...PROFILE, photos: [] } });
  await pressControl('Back');
  await pressControl('View my profile');

  await pressControl('Add one');

  expect(screen.getByRole('button', { name: 'Add photo 1' })).toBeOnTheScreen();
});

test('a failed save keeps the changes', async () => {
  await renderEditor();
  app.server.setError('updateProfile', 503, 'service_unavailable');
  await typeName('Tomás');

  await pressControl('Save');

  expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tomás')).toBeOnTheScreen();
});

test.each([
  ['Keep editing', 1],
  ['Discard', 0],
])('going back with changes asks, and "%s" leaves %i forms open', async (answer, formCount) => {
  await renderEditor();
  await typeName('Tomás');

  await pressControl('Back');
  await pressControl(answer);

  expect(screen.queryAllByDisplayValue('Tomás')).toHaveLength(formCount);
});

test('going back without changes does not ask', async () => {
  await renderEditor();

  await pressControl('Back');

  expect(screen.queryByLabelText('First name')).toBeNull();
});
