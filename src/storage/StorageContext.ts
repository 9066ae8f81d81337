import type { Services } from '../services/Services';

/** What reading or writing encrypted data needs. */
export interface StorageContext {
  services: Services;
  encryptionKey: CryptoKey;
}
