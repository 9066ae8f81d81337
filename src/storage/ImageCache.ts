import { LRUCache } from 'lru-cache';

import type { Bytes } from '../domain/bytes';
import { createJpegDataUri } from '../services/dataUri';
import type { StorageContext } from './StorageContext';

/** About 400 thumbnails, or 20 full-screen photos. */
const MAX_CACHED_CHARACTER_COUNT = 24_000_000;

/** Decrypted images as data URIs, by stored path. In memory only. */
export class ImageCache {
  private readonly dataUris = new LRUCache<string, string>({
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: (dataUri) => dataUri.length,
  });

  constructor(private readonly context: StorageContext) {}

  /** Calls `readJpeg` only when `path` is not cached. */
  async loadUri(path: string, readJpeg: () => Promise<Bytes>): Promise<string> {
    const cachedUri = this.dataUris.get(path);
    if (cachedUri) return cachedUri;
    const dataUri = createJpegDataUri(this.context.services.codecs, await readJpeg());
    this.dataUris.set(path, dataUri);
    return dataUri;
  }
}
