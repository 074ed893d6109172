import { launchImageLibraryAsync } from 'expo-image-picker';
import type { MenuPhoto, PaperMenuServices } from '../../apps/mobile/src/features/paper-menu/services';

/** A file chooser stands in for both the camera and the gallery. The files are sent unchanged. */
async function chooseFiles(maxCount: number): Promise<MenuPhoto[]> {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1 });
  return Promise.all(
    (assets ?? []).map(async ({ uri }) => ({
      jpeg: new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      thumbnailUri: uri,
    })),
  );
}

export function createBrowserPaperMenuServices(): PaperMenuServices {
  return {
    requestCameraPermission: () => Promise.resolve(true),
    takePhoto: () => chooseFiles(1),
    choosePhotos: chooseFiles,
  };
}
