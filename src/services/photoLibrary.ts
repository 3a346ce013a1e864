import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

/** Above the size that the server keeps, and small enough that any JPEG is far below 10 MB. */
const MAX_EDGE_LENGTH = 1600;
const JPEG_QUALITY = 0.85;

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'denied' | 'failed' };

/**
 * Opens the system picker, which shares only the chosen photos. It needs no permission unless the
 * phone restricts it, so none is requested. Cancelling gives an empty list.
 */
export async function pickPhotos(maxCount: number): Promise<PickResult> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // Some Android pickers ignore `selectionLimit`.
    return { status: 'picked', photos: assets?.slice(0, maxCount) ?? [] };
  } catch {
    const { status } = await getMediaLibraryPermissionsAsync();
    return { status: status === PermissionStatus.DENIED ? 'denied' : 'failed' };
  }
}

/** The picker returns the original file, which can be HEIC or over the server's limit. */
export async function convertToJpeg({ uri, width, height }: PickedPhoto): Promise<ArrayBuffer> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_LENGTH) {
    context.resize(width > height ? { width: MAX_EDGE_LENGTH } : { height: MAX_EDGE_LENGTH });
  }
  const image = await context.renderAsync();
  const { base64 = '' } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  context.release();
  image.release();
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}
