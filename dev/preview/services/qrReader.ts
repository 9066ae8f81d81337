import { compact } from 'es-toolkit';

import type { QrReader } from '../../../src/services/qrReader';
import { findQrText } from '../controls/decodeQr';
import { readBlob } from './fileSystem';

/** jsQR finds at most one code. */
export const qrReader: QrReader = {
  readQrTexts: async (imageUri) => compact([await findQrText(await readBlob(imageUri))]),
};
