import type { Bytes } from '../domain/bytes';
import type { Attachment } from '../services/sharing';
import { writeCompleteFile } from '../storage/freeSpace';
import { createSharedFileUri } from '../storage/sharedFiles';
import type { AppThunk } from './createAppStore';

interface SharedFile {
  /** From `createFileName`. */
  fileName: string;
  mimeType: string;
  bytes: Bytes;
}

/** Writes a plaintext copy for another app to read. It expires after a few minutes. */
export function writeAttachment({
  fileName,
  mimeType,
  bytes,
}: SharedFile): AppThunk<Promise<Attachment>> {
  return async (_dispatch, _getState, { services }) => {
    const uri = createSharedFileUri(services, fileName);
    await writeCompleteFile(services.fileSystem, uri, bytes);
    return { uri, fileName, mimeType };
  };
}
