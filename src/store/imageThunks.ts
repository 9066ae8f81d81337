import type { AppThunk } from './createAppStore';

/** Decrypts a stored JPEG into a data URI, through a bounded cache. The URI never enters the store. */
export function loadImageUri(path: string): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { storage }) => storage.unlocked.imageCache.loadUri(path);
}
