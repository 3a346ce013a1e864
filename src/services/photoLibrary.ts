import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

/** Above the size that the server keeps, and small enough that any JPEG is far below 10 MB. */
const MAX_EDGE_LENGTH = 1600;
const JPEG_QUALITY = 0.85;

export type PickResult = { status: 'picked'; uris: string[] } | { status: 'denied' | 'failed' };

export interface PhotoLibrary {
  /** Opens the system picker. Cancelling gives an empty list. */
  pickPhotos: (maxCount: number) => Promise<PickResult>;
  /** Returns, once, the URIs that were picked while Android had destroyed the app's activity. */
  recoverPickedPhotos: () => Promise<string[]>;
  /** A picked file is the original, which can be HEIC or over the server's limit. */
  convertToJpeg: (uri: string) => Promise<ArrayBuffer>;
}

/** The system picker shares only the chosen photos, so no permission is requested. */
async function pickPhotos(maxCount: number): Promise<PickResult> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return { status: 'picked', uris: assets?.map(({ uri }) => uri) ?? [] };
  } catch {
    const { status } = await getMediaLibraryPermissionsAsync();
    return { status: status === PermissionStatus.DENIED ? 'denied' : 'failed' };
  }
}

async function recoverPickedPhotos(): Promise<string[]> {
  // It rejects if a picked file is no longer readable, which leaves nothing to recover.
  const result = await getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? (result.assets?.map(({ uri }) => uri) ?? []) : [];
}

async function convertToJpeg(uri: string): Promise<ArrayBuffer> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a width and height of 0, so the decoded image is measured instead.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_LENGTH) {
    context.resize(width > height ? { width: MAX_EDGE_LENGTH } : { height: MAX_EDGE_LENGTH });
  }
  const image = await context.renderAsync();
  const { base64 = '' } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  // Garbage collection would free these bitmaps too, but only after several had accumulated.
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}

export const nativePhotoLibrary: PhotoLibrary = { pickPhotos, recoverPickedPhotos, convertToJpeg };
