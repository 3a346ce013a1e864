import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export const CONVERTED_BYTES = [0xff, 0xd8, 0xff];

/**
 * Makes the picker return `photoCount` landscape HEIC photos, and returns the manipulator's spies.
 * The test file mocks expo-image-picker and expo-image-manipulator.
 */
export function setPickedPhotos(photoCount: number) {
  const assets = Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///photo-${index}.heic`,
    width: 4032,
    height: 3024,
  }));
  const resize = jest.fn();
  const saveAsync = jest.fn(async () => ({
    base64: Buffer.from(CONVERTED_BYTES).toString('base64'),
  }));
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    release: jest.fn(),
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
  });
  return { resize, saveAsync };
}
