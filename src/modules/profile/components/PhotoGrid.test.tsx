import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';

import { buildPhoto } from '@test/factories';
import { buildPickResult, CONVERTED_BYTES } from '@test/fakes/photoLibrary';
import { pressControl } from '@test/pressControl';
import { advanceSetup, getSubmittedSetup, renderSetupStep } from '@test/profileSetup';
import { advanceTime } from '@test/renderApp';

jest.mock('expo-linking');

async function addPhotos({ photoLibrary }, photoCount) {
  photoLibrary.pickPhotos.mockResolvedValueOnce(buildPickResult(photoCount));
  await pressControl('Add photo 1');
}

test('a picked photo is uploaded as its converted JPEG', async () => {
  const { server } = await renderSetupStep('photos');

  await pressControl('Add photo 1');

  const [{ body }] = server.getRequests('uploadPhoto');
  expect([...new Uint8Array(body)]).toEqual(CONVERTED_BYTES);
});

test('a finished upload is announced', async () => {
  await renderSetupStep('photos');

  await pressControl('Add photo 1');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Photo added');
});

test('a photo that was picked while Android had destroyed the activity is added', async () => {
  const { adapters, restartApp } = await renderSetupStep('photos');
  adapters.photoLibrary.recoverPickedPhotos.mockResolvedValueOnce(['file:///photo.heic']);

  await restartApp();

  expect(screen.getByRole('button', { name: 'Photo 1, main' })).toBeOnTheScreen();
});

test('only six of seven picked photos are uploaded', async () => {
  const { server, adapters } = await renderSetupStep('photos');

  await addPhotos(adapters, 7);

  expect(server.getRequests('uploadPhoto')).toHaveLength(6);
});

test('several picked photos are all kept in the picked order', async () => {
  const { server, adapters } = await renderSetupStep('photos');

  await addPhotos(adapters, 2);
  await advanceSetup('code', 'photos');
  await pressControl('Start swiping');

  expect(getSubmittedSetup(server).photoIds).toEqual(['upload-1', 'upload-2', 'upload-3']);
});

test('an upload in progress prevents continuing', async () => {
  const { server } = await renderSetupStep('photos');
  server.setUnresponsive('uploadPhoto');
  await pressControl('Add photo 1');

  await pressControl('Continue');

  expect(screen.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeOnTheScreen();
  expect(screen.getByText(/still uploading/)).toBeOnTheScreen();
});

test('removing a stalled upload starts the next one', async () => {
  const { server, adapters } = await renderSetupStep('photos');
  server.setUnresponsive('uploadPhoto');
  await addPhotos(adapters, 2);
  server.setHandler('uploadPhoto', () => buildPhoto());

  await pressControl('Remove photo 1');

  expect(screen.getByRole('button', { name: 'Photo 1, main' })).toBeOnTheScreen();
});

test('a photo that is still being converted at sign-out is not uploaded', async () => {
  const { server, adapters } = await renderSetupStep('photos');
  let finishConversion;
  adapters.photoLibrary.convertToJpeg.mockReturnValue(
    new Promise((resolve) => (finishConversion = resolve)),
  );
  await pressControl('Add photo 1');

  await pressControl('Back');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  finishConversion(new ArrayBuffer(0));
  await advanceTime();

  expect(server.getRequests('uploadPhoto')).toEqual([]);
});

test('the picker does not open again while its result is pending', async () => {
  const { adapters } = await renderSetupStep('photos');
  adapters.photoLibrary.pickPhotos.mockReturnValue(new Promise(() => undefined));

  await pressControl('Add photo 1');
  await pressControl('Add photo 2');

  expect(adapters.photoLibrary.pickPhotos).toHaveBeenCalledTimes(1);
});

test('a failed upload can be retried', async () => {
  const { server } = await renderSetupStep('photos');
  server.setError('uploadPhoto', 503, 'service_unavailable');
  await pressControl('Add photo 1');
  server.setHandler('uploadPhoto', () => buildPhoto());

  await pressControl('Retry photo 1');

  expect(screen.getByRole('button', { name: 'Photo 1, main' })).toBeOnTheScreen();
});

test('a denied permission leads to Settings', async () => {
  const { adapters } = await renderSetupStep('photos');
  adapters.photoLibrary.pickPhotos.mockResolvedValue({ status: 'denied' });

  await pressControl('Add photo 1');
  await pressControl('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});
