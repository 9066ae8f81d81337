import { concatBytes } from '../../src/domain/bytes';
import type { Services } from '../../src/services/Services';
import { systemClock } from '../../src/services/systemClock';
import { appLock } from './services/appLock';
import { camera } from './services/camera';
import { codecs } from './services/codecs';
import { DatePicker } from './services/DatePicker';
import { filePicker } from './services/filePicker';
import { fileSystem } from './services/fileSystem';
import { images } from './services/images';
import { createKeyValueStore } from './services/keyValueStore';
import { links } from './services/links';
import { location } from './services/location';
import { motion } from './services/motion';
import { photoLibrary } from './services/photoLibrary';
import { printer } from './services/printer';
import { qrReader } from './services/qrReader';
import { sharing } from './services/sharing';
import { system } from './services/system';

/** Browser stand-ins for the phone. */
export function createPreviewServices(): Services {
  return {
    crypto,
    calculateSha256: async (parts) =>
      new Uint8Array(await crypto.subtle.digest('SHA-256', concatBytes(parts))),
    codecs,
    secureStore: createKeyValueStore('secure-store'),
    keyValueStore: createKeyValueStore('key-value-store'),
    fileSystem,
    camera,
    qrReader,
    location,
    motion,
    haptics: { playTick: () => Promise.resolve() },
    images,
    photoLibrary,
    printer,
    sharing,
    filePicker,
    DatePicker,
    links,
    clock: systemClock,
    system,
    appLock,
  };
}
