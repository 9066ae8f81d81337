import * as skiaEnums from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
// Only the full build has a JPEG encoder.
import initializeCanvasKit, { type CanvasKitInitOptions } from 'canvaskit-wasm/full';

import type { SkiaRuntime } from '../src/services/skia';

/** React Native Skia's API over CanvasKit, the WebAssembly build of Skia. */
export async function createCanvasKitRuntime(
  fontBytes: Uint8Array,
  options?: CanvasKitInitOptions,
): Promise<SkiaRuntime> {
  const Skia = JsiSkApi(await initializeCanvasKit(options));
  const runtime = { ...skiaEnums, Skia, fontData: Skia.Data.fromBytes(fontBytes) };
  // The package declares its types once for each build, and their enums are not interchangeable.
  return runtime as unknown as SkiaRuntime;
}
