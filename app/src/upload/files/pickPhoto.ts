import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import i18next from 'i18next';
import { showInfoToast } from '../../utils/toasts.ts';
import { createMemoryFile, type PickedFile } from './SourceFile.ts';
import { deleteTemporaryFile } from './temporaryFiles.ts';

export type PhotoPickers = Partial<
  Record<'camera' | 'library', () => Promise<PickedFile[]>>
>;

async function pickPhoto(
  launchPicker: typeof launchCameraAsync,
): Promise<PickedFile[]> {
  const { assets } = await launchPicker({
    mediaTypes: 'images',
    // These two turn HEIC into JPEG, on Android and on iOS respectively.
    quality: 0.85,
    preferredAssetRepresentationMode:
      UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const [asset] = assets ?? [];
  if (!asset) return [];
  // The picker's own copy, in the app's cache.
  const file = new File(asset.uri);
  try {
    return [
      createMemoryFile(
        i18next.t('documents.photo') + file.extension,
        await file.bytes(),
      ),
    ];
  } finally {
    deleteTemporaryFile(file);
  }
}

/** A phone's document picker reaches neither the camera nor, on iOS, the photo library. */
export const PHOTO_PICKERS: PhotoPickers = {
  async camera() {
    if ((await requestCameraPermissionsAsync()).granted)
      return pickPhoto(launchCameraAsync);
    showInfoToast(i18next.t('documents.cameraDenied'));
    return [];
  },
  library: () => pickPhoto(launchImageLibraryAsync),
};
