import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { PHOTO_SIDE } from '@/config/limits';

const MAY_BE_TRANSPARENT = /png|webp|gif|avif|svg/;

async function shrunk(picture: ImagePickerAsset | undefined): Promise<string | null> {
  if (!picture) return null;
  const editor = ImageManipulator.manipulate(picture.uri);
  if (Math.max(picture.width, picture.height) > PHOTO_SIDE) {
    editor.resize(picture.width > picture.height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  }
  const image = await editor.renderAsync().catch((cause: unknown) => {
    throw new Error('This file is not a picture that the app can read.', { cause });
  });
  // JPEG would turn what is transparent black, and on a phone the library cannot paint a ground first.
  const format = MAY_BE_TRANSPARENT.test(picture.mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await image.saveAsync({ format, compress: 0.7 })).uri;
}

/** Lets the user take or choose a picture. Gives the address of a shrunk copy in the cache, or null if they back out. */
export async function pickPhoto(source: 'camera' | 'library'): Promise<string | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new Error('The camera is not allowed. Allow it in system settings, or choose from the library.');
  }
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({ mediaTypes: 'images' });
  return shrunk(assets?.[0]);
}

/** On Android the camera is another app, and this one can be ended behind it. */
export const pickerMayEndApp = (): boolean => Platform.OS === 'android';

/** As `pickPhoto`, for the picture that was taken while the app was ended. */
export async function takePendingPhoto(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return shrunk(result && 'assets' in result ? result.assets?.[0] : undefined);
}
