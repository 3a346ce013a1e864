import type { PickResult } from '@/services/photoLibrary';

export const CONVERTED_BYTES = [0xff, 0xd8, 0xff];

export function buildPickResult(photoCount: number): PickResult {
  const uris = Array.from({ length: photoCount }, (_, index) => `file:///photo-${index}.heic`);
  return { status: 'picked', uris };
}

/** Its picker returns one photo. */
export function createFakePhotoLibrary() {
  return {
    pickPhotos: jest.fn(async () => buildPickResult(1)),
    recoverPickedPhotos: jest.fn(async (): Promise<string[]> => []),
    convertToJpeg: jest.fn(async () => Uint8Array.from(CONVERTED_BYTES).buffer),
  };
}
