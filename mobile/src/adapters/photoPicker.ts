import { photoSchema } from '@camelbell/domain';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { PhotoPicker, PhotoResult, PhotoSource } from '@/shared/device';

/** Tried in order until the JPEG fits in MAX_PHOTO_BYTES. */
const ENCODINGS = [
  { maxSidePx: 1600, quality: 0.7 },
  { maxSidePx: 1280, quality: 0.55 },
  { maxSidePx: 900, quality: 0.4 },
];

/** The picker and the encoder leave files in the app's cache, and a photo can show an ID card. */
function deleteCachedFile(uri: string): void {
  if (Platform.OS !== 'web' && uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

/** Always encodes again: iOS can return a HEIC file, and the original carries EXIF data. */
async function encodeAsset(asset: ImagePicker.ImagePickerAsset): Promise<PhotoResult> {
  for (const { maxSidePx, quality } of ENCODINGS) {
    const context = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > maxSidePx) {
      context.resize(asset.width >= asset.height ? { width: maxSidePx } : { height: maxSidePx });
    }
    const image = await context.renderAsync();
    const { base64, uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    deleteCachedFile(uri);
    if (v.is(photoSchema, base64)) return { status: 'picked', base64 };
  }
  return { status: 'failed' };
}

async function encodePhoto({ assets }: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
  const asset = assets?.[0];
  if (asset === undefined) return { status: 'cancelled' };
  return encodeAsset(asset).finally(() => deleteCachedFile(asset.uri));
}

async function pickPhoto(source: PhotoSource): Promise<PhotoResult> {
  if (source === 'gallery') return encodePhoto(await ImagePicker.launchImageLibraryAsync());
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  return encodePhoto(await ImagePicker.launchCameraAsync());
}

async function recoverPhoto(): Promise<PhotoResult> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? encodePhoto(result) : { status: 'cancelled' };
}

export const expoPhotoPicker: PhotoPicker = {
  pickPhoto: (source) => pickPhoto(source).catch(() => ({ status: 'failed' })),
  recoverPhoto: () => recoverPhoto().catch(() => ({ status: 'failed' })),
};
