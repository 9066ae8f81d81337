import { withTimeout } from 'es-toolkit';
import { scanFromURLAsync } from 'expo-camera';
import type { QrReader } from '../services/qrReader';

/** Android never settles the call when it finds no image loader. */
const SCAN_TIMEOUT_MS = 20_000;

export const qrReader: QrReader = {
  async readQrTexts(imageUri) {
    const results = await withTimeout(() => scanFromURLAsync(imageUri, ['qr']), SCAN_TIMEOUT_MS);
    // On Android `data` is a display value and `raw` the exact text. iOS has only `data`.
    return results.map(({ raw, data }) => raw ?? data);
  },
};
