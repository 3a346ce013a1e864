import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildMe, buildPhoto, buildProfile } from '@test/factories';
import { buildStation } from '@test/factories/profile';
import { pressControl } from '@test/pressControl';
import { renderYouTab } from '@test/renderYouTab';

const PROFILE = buildProfile({ firstName: 'Tom', photos: ['a', 'b', 'c'].map(buildPhoto) });

function renderEditor(meValues = {}) {
  const getMe = () => buildMe({ profile: PROFILE, ...meValues });
  return renderYouTab({ rowName: 'Edit profile', handlers: { getMe } });
}

const typeName = (name) => fireEvent.changeText(screen.getByLabelText('First name'), name);
const getSubmittedProfile = (server) => server.getRequests('updateProfile').at(-1).body;

test('a saved change shows on You', async () => {
  const { server } = await renderEditor();
  server.setHandler('updateProfile', () =>
    buildMe({ profile: { ...PROFILE, firstName: 'Tomás' } }),
  );
  typeName('Tomás');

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
  const { server } = await renderEditor();

  await pressControl(photoName);
  await pressControl(new RegExp(action));
  await pressControl('Save');

  expect(getSubmittedProfile(server).photoIds).toEqual(expectedIds);
});

test('a station in another city can be chosen', async () => {
  const { server } = await renderEditor();
  const namba = buildStation({ id: 'osaka-namba', city: 'osaka', name: 'Namba' });
  server.setHandler('listStations', ({ params }) => ({
    stations: params.city === 'osaka' ? [namba] : [],
  }));

  await pressControl('Home station: Shibuya, Tokyo');
  await pressControl('Osaka', 'radio');
  await pressControl(/Namba/, 'radio');
  await pressControl('Save');

  expect(getSubmittedProfile(server).stationId).toBe('osaka-namba');
});

test('a past departure date can be cleared', async () => {
  const { server } = await renderEditor({ departureDate: '2027-01-02' });

  await pressControl('Clear departure date');
  await pressControl('Save');

  expect(getSubmittedProfile(server).departureDate).toBeNull();
});

test('a name over the limit is kept and not sent', async () => {
  const { server } = await renderEditor();
  typeName('a'.repeat(41));

  await pressControl('Save');

  expect(screen.getByText('Keep this to 40 characters or fewer.')).toBeOnTheScreen();
  expect(server.getRequests('updateProfile')).toEqual([]);
});

test('the footer names a field that is invalid', async () => {
  await renderEditor();
  typeName(' ');

  await pressControl('Save');

  expect(screen.getByText('Not saved yet. Check your first name.')).toBeOnTheScreen();
});

test('changes survive a refetch on return to the foreground', async () => {
  const { server, setAppState } = await renderEditor();
  typeName('Tomás');
  server.setHandler('getMe', () => buildMe({ profile: { ...PROFILE, bio: 'From another phone' } }));

  await setAppState('background');
  await setAppState('active');

  expect(screen.getByDisplayValue('Tomás')).toBeOnTheScreen();
});

test('a member without a photo is led from their profile to adding one', async () => {
  await renderEditor({ profile: { ...PROFILE, photos: [] } });
  await pressControl('Back');
  await pressControl('View my profile');

  await pressControl('Add one');

  expect(screen.getByRole('button', { name: 'Add photo 1' })).toBeOnTheScreen();
});

test('a failed save keeps the changes', async () => {
  const { server } = await renderEditor();
  server.setError('updateProfile', 503, 'service_unavailable');
  typeName('Tomás');

  await pressControl('Save');

  expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tomás')).toBeOnTheScreen();
});

test.each([
  ['Keep editing', 1],
  ['Discard', 0],
])('going back with changes asks, and "%s" leaves %i forms open', async (answer, formCount) => {
  await renderEditor();
  typeName('Tomás');

  await pressControl('Back');
  await pressControl(answer);

  expect(screen.queryAllByDisplayValue('Tomás')).toHaveLength(formCount);
});

test('going back without changes does not ask', async () => {
  await renderEditor();

  await pressControl('Back');

  expect(screen.queryByLabelText('First name')).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button asks before it discards changes', async () => {
    const { pressAndroidBack } = await renderEditor();
    typeName('Tomás');

    await pressAndroidBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
}
