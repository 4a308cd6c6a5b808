import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoSource, PickedPhoto } from '@/lib/adapters';

import { convertToJpeg } from './convert-to-jpeg';
import { hasErrorCode } from './has-error-code';

export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | 'denied' | null> {
  // The system's photo picker runs outside the app, so the library needs no permission.
  const result = source === 'camera' ? await takePhoto() : await launchImageLibraryAsync();
  if (result === 'denied') return result;
  const asset = result.assets?.[0];
  if (!asset) return null;
  const uri = await convertToJpeg(asset.uri);
  // expo/fetch rejects React Native's `{ uri }` form part, and reads this File instead.
  return { uri, file: new File(uri) };
}

async function takePhoto(): Promise<ImagePickerResult | 'denied'> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  try {
    return await launchCameraAsync();
  } catch (error) {
    // Before Android 10, launching the camera also requests the storage permission.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return 'denied';
    throw error;
  }
}
