import { ImageManipulator } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { nativePhotoLibrary } from './photoLibrary';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const URI = 'file:///photo.heic';
const PICKED_RESULT = { canceled: false, assets: [{ uri: URI, width: 0, height: 0 }] };
const JPEG_BYTES = [0xff, 0xd8, 0xff];

describe('pickPhotos', () => {
  test.each([
    ['a choice', PICKED_RESULT, [URI]],
    ['a cancellation', { canceled: true, assets: null }, []],
  ])('returns the URIs of %s', async (_, result, uris) => {
    launchImageLibraryAsync.mockResolvedValue(result);

    expect(await nativePhotoLibrary.pickPhotos(6)).toEqual({ status: 'picked', uris });
  });

  test.each([
    ['denied', 'denied'],
    ['undetermined', 'failed'],
  ])('reports an error with the permission %s as %s', async (permission, status) => {
    launchImageLibraryAsync.mockRejectedValue(new Error('Failed to pick media'));
    getMediaLibraryPermissionsAsync.mockResolvedValue({ status: permission });

    expect(await nativePhotoLibrary.pickPhotos(6)).toEqual({ status });
  });
});

test.each([
  ['a pending choice', PICKED_RESULT, [URI]],
  ['a pending error', { code: 'ERR_FAILED', message: 'Failed to pick media' }, []],
  ['no pending result', null, []],
])('recoverPickedPhotos handles %s', async (_, result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await nativePhotoLibrary.recoverPickedPhotos()).toEqual(expectedUris);
});

describe('convertToJpeg', () => {
  function mockDecodedImage(width, height) {
    const resize = jest.fn();
    const saveAsync = jest.fn(async () => ({ base64: Buffer.from(JPEG_BYTES).toString('base64') }));
    ImageManipulator.manipulate.mockReturnValue({
      resize,
      release: jest.fn(),
      renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    });
    return { resize, saveAsync };
  }

  test.each([
    [4032, 3024, [[{ width: 1600 }]]],
    [3024, 4032, [[{ height: 1600 }]]],
    [1600, 1200, []],
  ])('limits the long edge of %i × %i to 1600', async (width, height, expectedCalls) => {
    const { resize } = mockDecodedImage(width, height);

    await nativePhotoLibrary.convertToJpeg(URI);

    expect(resize.mock.calls).toEqual(expectedCalls);
  });

  test('returns the bytes of the saved JPEG', async () => {
    const { saveAsync } = mockDecodedImage(800, 600);

    const content = await nativePhotoLibrary.convertToJpeg(URI);

    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect([...new Uint8Array(content)]).toEqual(JPEG_BYTES);
  });
});
