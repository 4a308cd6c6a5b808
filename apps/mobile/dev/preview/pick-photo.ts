import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedPhoto } from '@/lib/adapters';
import { convertToJpeg } from '@/native/convert-to-jpeg';

export async function pickPhoto(): Promise<PickedPhoto | null> {
  const { assets } = await launchImageLibraryAsync();
  if (!assets?.[0]) return null;
  const uri = await convertToJpeg(assets[0].uri);
  return { uri, file: await (await fetch(uri)).blob() };
}
