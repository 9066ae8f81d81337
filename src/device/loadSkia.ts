import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { once } from 'es-toolkit';
import { Image } from 'react-native';

import type { SkiaRuntime } from '../services/skia';
import { loadSkiaPackage } from './lazyLibraries';

export const loadSkia = once(async (): Promise<SkiaRuntime> => {
  const skiaPackage = loadSkiaPackage();
  // In a release build the URI is a file of the iOS bundle or the name of an Android raw resource.
  const { uri } = Image.resolveAssetSource(Barlow_700Bold);
  return { ...skiaPackage, fontData: await skiaPackage.Skia.Data.fromURI(uri) };
});
