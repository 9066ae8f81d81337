import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import * as SkiaPackage from '@shopify/react-native-skia';
import { once } from 'es-toolkit';
import { Image } from 'react-native';

import type { SkiaRuntime } from '../services/skia';

export const loadSkia = once(async (): Promise<SkiaRuntime> => {
  // In a release build the URI is a file of the iOS bundle or the name of an Android raw resource.
  const { uri } = Image.resolveAssetSource(Barlow_700Bold);
  return { ...SkiaPackage, fontData: await SkiaPackage.Skia.Data.fromURI(uri) };
});
