import { writeEncryptedFile } from '../../src/storage/encryptedFiles';
import type { AppThunk } from '../../src/store/createAppStore';
import { createFakeJpeg } from '../fakes/fakeJpeg';

/** Stores other bytes at `path`. They decrypt, so only a seal or hash can reveal the change. */
export function replaceStoredFile(path: string): AppThunk {
  return (_dispatch, _getState, { storage }) =>
    writeEncryptedFile(storage.unlocked, { path, bytes: createFakeJpeg() });
}
