import AsyncStorage from '@react-native-async-storage/async-storage';
import QuickCrypto from 'react-native-quick-crypto';

import type { Services } from '../services/Services';
import { appLock } from './appLock';
import { calculateSha256 } from './calculateSha256';
import { camera } from './camera';
import { createClock } from './clock';
import { codecs } from './codecs';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { images } from './images';
import { links } from './links';
import { location } from './location';
import { motion } from './motion';
import { photoLibrary } from './photoLibrary';
import { printer } from './printer';
import { qrReader } from './qrReader';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { system } from './system';

/** Returns the services of an iPhone or Android phone. */
export function createDeviceServices(): Services {
  return {
    // The package implements WebCrypto but declares its own key and algorithm types.
    crypto: QuickCrypto as Crypto,
    calculateSha256,
    codecs,
    secureStore,
    keyValueStore: AsyncStorage,
    fileSystem,
    camera,
    qrReader,
    location,
    motion,
    haptics,
    images,
    photoLibrary,
    printer,
    sharing,
    filePicker,
    DatePicker,
    links,
    clock: createClock(),
    system,
    appLock,
  };
}
