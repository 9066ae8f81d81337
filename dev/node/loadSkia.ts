import { readFile } from 'node:fs/promises';
import { once } from 'es-toolkit';

import type { SkiaRuntime } from '../../src/services/skia';
import { createCanvasKitRuntime } from '../createCanvasKitRuntime';

const FONT_PATH = require.resolve('@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf');

/** Implements `Images.loadSkia`. It needs WebAssembly, which `--jitless` disables. */
export const loadSkia = once(async (): Promise<SkiaRuntime> =>
  createCanvasKitRuntime(await readFile(FONT_PATH)),
);
