import type { Bytes } from '../domain/bytes';
import type { AppLock } from './appLock';
import type { Camera } from './camera';
import type { Codecs } from './codecs';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { Images } from './images';
import type { KeyValueStore, SecureStore } from './keyValueStores';
import type { Links } from './links';
import type { PhotoLibrary } from './photoLibrary';
import type { DatePicker, FilePicker } from './pickers';
import type { Printer } from './printer';
import type { QrReader } from './qrReader';
import type { Location, Motion } from './sensors';
import type { Sharing } from './sharing';
import type { Clock, System } from './system';

/** Everything the app needs from a device. Each entry point creates one and passes it in. */
export interface Services {
  /** WebCrypto. Pass the whole object: its methods throw when destructured. */
  crypto: Crypto;
  /** Hashes `parts` in order. WebCrypto would need them joined, which copies a whole photo. */
  calculateSha256: (parts: readonly Bytes[]) => Promise<Bytes>;
  codecs: Codecs;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  camera: Camera;
  qrReader: QrReader;
  location: Location;
  motion: Motion;
  haptics: Haptics;
  images: Images;
  photoLibrary: PhotoLibrary;
  printer: Printer;
  sharing: Sharing;
  filePicker: FilePicker;
  DatePicker: DatePicker;
  links: Links;
  clock: Clock;
  system: System;
  appLock: AppLock;
}
