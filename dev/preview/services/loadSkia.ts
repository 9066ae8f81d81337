import fontUrl from '@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { once } from 'es-toolkit';

import type { SkiaRuntime } from '../../../src/services/skia';
import { createCanvasKitRuntime } from '../../createCanvasKitRuntime';

export const loadSkia = once(async (): Promise<SkiaRuntime> => {
  const response = await fetch(fontUrl);
  const fontBytes = new Uint8Array(await response.arrayBuffer());
  return createCanvasKitRuntime(fontBytes, { locateFile: () => wasmUrl });
});
