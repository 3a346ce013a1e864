import { screen } from '@testing-library/react-native';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { buildMe, buildPhoto } from '@test/factories';
import { buildStation } from '@test/factories/profile';
import { CONVERTED_BYTES, setPickedPhotos } from '@test/fakes/photoLibrary';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-linking');

const STATIONS = [
  buildStation(),
  buildStation({
    id: 'tokyo-shinjuku-sanchome',
    name: 'Shinjuku-sanchome',
    aliases: ['Golden Gai'],
  }),
];
const STEP_NAMES = ['name', 'photos', 'stay', 'station', 'bio', 'code'];

let app;

async function addPhotos(photoCount = 1) {
  const manipulator = setPickedPhotos(photoCount);
  await pressControl('Add photo 6');
  return manipulator;
}

const STEP_ANSWERS = {
  async name() {
    await app.user.paste(screen.getByLabelText('First name'), 'Lena');
    await pressControl('Woman', 'radio');
  },
  photos: () => addPhotos(),
  stay: () => pressControl(/Studying/, 'radio'),
  station: () => pressControl(/Shibuya/, 'radio'),
  bio: () => app.user.paste(screen.getByLabelText('Bio (optional)'), 'Hello'),
};

/** Answers each step from the current one, `fromName`, until `stepName` is shown. */
async function advanceToStep(stepName, fromName = 'name') {
  for (const name of STEP_NAMES.slice(STEP_NAMES.indexOf(fromName), STEP_NAMES.indexOf(stepName))) {
    await STEP_ANSWERS[name]();
    await pressControl('Continue');
  }
}

async function renderStep(stepName) {
  const server = new InMemoryServer({
    getMe: () => buildMe({ profile: null }),
    listStations: () => ({ stations: STATIONS }),
  });
  app = await renderApp({ server });
  await advanceToStep(stepName);
}

const getCodeField = () => screen.getByLabelText('Invite or coupon code (optional)');
const getSubmittedProfile = () => app.server.getRequests('completeProfile').at(-1).body;

beforeEach(() => {
  getLinkingURL.mockReturnValue(null);
});

describe('steps', () => {
  test('finishing sends every answer and leaves setup', async () => {
    await renderStep('code');

    await pressControl('Start swiping');

    expect(getSubmittedProfile()).toEqual({
      firstName: 'Lena',
      gender: 'woman',
      photoIds: ['upload-1'],
      reason: 'studying',
      departureDate: null,
      stationId: 'tokyo-shibuya',
      bio: 'Hello',
      code: null,
    });
    expect(screen.queryByText('Have a code?')).toBeNull();
  });

  test('an unanswered step shows its errors and stays', async () => {
    await renderStep('name');

    await pressControl('Continue');

    expect(screen.getByText('Tell us what to call you.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the one that fits best.')).toBeOnTheScreen();
  });

  test('a restart resumes at the same step with the earlier answers', async () => {
    await renderStep('stay');

    await app.restartApp();
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Photo 1, main' })).toBeOnTheScreen();
  });

  test('a field that the server refuses reopens its step', async () => {
    await renderStep('code');
    app.server.setError('completeProfile', 422, 'invalid_input', {
      fields: { stationId: 'unknown_station' },
    });

    await pressControl('Start swiping');

    expect(screen.getByText(/We no longer list that station/)).toBeOnTheScreen();
  });

  test('finishing offline says that it needs a connection', async () => {
    await renderStep('code');
    await app.setOnline(false);

    await pressControl('Start swiping');

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('a departure date from the calendar is sent', async () => {
    await renderStep('stay');

    await pressControl('Departure date: Add a date');
    await pressControl('Next month');
    await pressControl('Wednesday 3 February 2027');
    await advanceToStep('code', 'stay');
    await pressControl('Start swiping');

    expect(getSubmittedProfile().departureDate).toBe('2027-02-03');
  });

  test('typing a neighbourhood filters the stations without a request', async () => {
    await renderStep('station');

    await app.user.type(screen.getByLabelText('Search stations'), 'golden');

    expect(screen.getByText('The station for Golden Gai')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Shibuya/ })).toBeNull();
    expect(app.server.getRequests('listStations')).toHaveLength(1);
  });

  if (Platform.OS === 'android') {
    test('the back button returns to the previous step', async () => {
      await renderStep('photos');

      await app.pressAndroidBack();

      expect(screen.getByDisplayValue('Lena')).toBeOnTheScreen();
    });
  }
});

describe('photos', () => {
  test('a picked photo is scaled down and uploaded as JPEG', async () => {
    await renderStep('photos');

    const { resize, saveAsync } = await addPhotos();

    expect(resize).toHaveBeenCalledWith({ width: 1600 });
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect([...new Uint8Array(app.server.getRequests('uploadPhoto')[0].body)]).toEqual(
      CONVERTED_BYTES,
    );
  });

  test('only six of seven picked photos are uploaded', async () => {
    await renderStep('photos');

    await addPhotos(7);

    expect(app.server.getRequests('uploadPhoto')).toHaveLength(6);
  });

  test('several picked photos are all kept in the picked order', async () => {
    await renderStep('photos');

    await addPhotos(2);
    await advanceToStep('code', 'photos');
    await pressControl('Start swiping');

    expect(getSubmittedProfile().photoIds).toEqual(['upload-1', 'upload-2', 'upload-3']);
  });

  test('an upload in progress prevents continuing', async () => {
    await renderStep('photos');
    app.server.setUnresponsive('uploadPhoto');
    await addPhotos();

    await pressControl('Continue');

    expect(screen.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeOnTheScreen();
    expect(screen.getByText(/still uploading/)).toBeOnTheScreen();
  });

  test('removing a stalled upload starts the next one', async () => {
    await renderStep('photos');
    app.server.setUnresponsive('uploadPhoto');
    await addPhotos(2);
    app.server.setHandler('uploadPhoto', () => buildPhoto());

    await pressControl('Remove photo 1');

    expect(screen.getByRole('button', { name: 'Photo 1, main' })).toBeOnTheScreen();
  });

  test('a photo that is still being converted at sign-out is not uploaded', async () => {
    await renderStep('photos');
    let finishConversion;
    const { saveAsync } = setPickedPhotos(1);
    saveAsync.mockReturnValue(new Promise((resolve) => (finishConversion = resolve)));
    await pressControl('Add photo 1');

    await pressControl('Back');
    await pressControl('Sign out');
    finishConversion({ base64: '' });
    await advanceTime();

    expect(app.server.getRequests('uploadPhoto')).toEqual([]);
  });

  test('the picker does not open again while its result is pending', async () => {
    await renderStep('photos');
    launchImageLibraryAsync.mockClear().mockReturnValue(new Promise(() => undefined));

    await pressControl('Add photo 1');
    await pressControl('Add photo 2');

    expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  });

  test('a failed upload can be retried', async () => {
    await renderStep('photos');
    app.server.setError('uploadPhoto', 503, 'service_unavailable');
    await addPhotos();
    app.server.setHandler('uploadPhoto', () => buildPhoto());

    await pressControl('Retry photo 1');

    expect(screen.getByRole('button', { name: 'Photo 1, main' })).toBeOnTheScreen();
  });

  test('a denied permission leads to Settings', async () => {
    await renderStep('photos');
    launchImageLibraryAsync.mockRejectedValue(new Error('Missing permission'));
    getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });

    await pressControl('Add photo 1');
    await pressControl('Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('code', () => {
  test('checking a code shows what it gives', async () => {
    await renderStep('code');
    await app.user.paste(getCodeField(), 'matcha5');

    await pressControl('Check code');

    expect(screen.getByText(/Claim your 5 matchas/)).toBeOnTheScreen();
  });

  test('setup can continue without a refused code', async () => {
    await renderStep('code');
    app.server.setError('checkCode', 422, 'invalid_input', { fields: { code: 'code_expired' } });
    await app.user.paste(getCodeField(), 'OLD');
    await pressControl('Check code');
    expect(screen.getByText('That code has expired.')).toBeOnTheScreen();

    await pressControl('Continue without a code');

    expect(getSubmittedProfile().code).toBeNull();
  });

  test('a link that starts the app prefills the code, even after a restart before sign-up', async () => {
    getLinkingURL.mockReturnValue('ippuku://invite/k7mq2xrd');
    const server = new InMemoryServer({ getMe: () => buildMe({ birthDate: null, profile: null }) });
    app = await renderApp({ server });

    getLinkingURL.mockReturnValue(null);
    server.setHandler('getMe', () => buildMe({ profile: null }));
    await app.restartApp();
    await advanceToStep('code');

    expect(getCodeField()).toHaveDisplayValue('K7MQ2XRD');
  });

  test('a link tells an existing member that it is too late', async () => {
    getLinkingURL.mockReturnValue('ippuku://invite/K7MQ2XRD');

    await renderApp();

    expect(screen.getByText('Codes can only be added when you join.')).toBeOnTheScreen();
  });
});
