import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { PHOTO_SIDE } from '@/config/limits';

/** Lets the user take or choose a picture. Gives the address of a shrunk JPEG in the cache, or null if they back out. */
export async function pickPhoto(source: 'camera' | 'library'): Promise<string | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new Error('The camera is not allowed. Allow it in system settings, or choose from the library.');
  }
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({ mediaTypes: 'images' });
  const picture = assets?.[0];
  if (!picture) return null;

  const editor = ImageManipulator.manipulate(picture.uri);
  if (Math.max(picture.width, picture.height) > PHOTO_SIDE) {
    editor.resize(picture.width > picture.height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  }
  const image = await editor.renderAsync().catch((cause: unknown) => {
    throw new Error('This file is not a picture that the app can read.', { cause });
  });
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 })).uri;
}
