import { PHOTO_LIMITS } from '@menu/contract';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { MenuPhoto, PaperMenuServices } from './services';

const JPEG_QUALITY = 0.7;
const THUMBNAIL_SIDE_LENGTH = 240;

type ImageFile = Pick<ImageResult, 'uri' | 'width' | 'height'>;

/** Encoding the decoded pixels again drops all metadata, including the location. */
async function shrinkImage(
  { uri, width, height }: ImageFile,
  maxSideLength: number,
  base64: boolean,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxSideLength) {
    context.resize(width > height ? { width: maxSideLength } : { height: maxSideLength });
  }
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    image.release();
    context.release();
  }
}

async function preparePhoto(asset: ImageFile): Promise<MenuPhoto> {
  const page = await shrinkImage(asset, PHOTO_LIMITS.sideLength, false);
  const thumbnail = await shrinkImage(page, THUMBNAIL_SIDE_LENGTH, true);
  const jpeg = await new File(page.uri).bytes();
  for (const { uri } of [asset, page, thumbnail]) {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  }
  return { jpeg, thumbnailUri: `data:image/jpeg;base64,${thumbnail.base64}` };
}

/** In sequence, because each decoded photo takes tens of megabytes. */
async function preparePhotos({ assets }: ImagePickerResult): Promise<MenuPhoto[]> {
  const photos: MenuPhoto[] = [];
  for (const asset of assets ?? []) photos.push(await preparePhoto(asset));
  return photos;
}

export function createPaperMenuServices(): PaperMenuServices {
  return {
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
    takePhoto: async () => preparePhotos(await launchCameraAsync()),
    choosePhotos: async (selectionLimit) =>
      preparePhotos(
        await launchImageLibraryAsync({
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit,
        }),
      ),
  };
}
