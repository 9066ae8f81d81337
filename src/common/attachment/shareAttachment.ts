import {
  ATTACHMENT_EXTENSIONS,
  type SealedAttachment,
} from '../../domain/approval/sealedAttachment';
import { createFileName } from '../../domain/text/fileName';
import { readEncryptedFile } from '../../storage/encryptedFiles';
import { writeAttachment } from '../../store/attachmentThunks';
import type { AppThunk } from '../../store/createAppStore';

/** Opens the share sheet with a stored attachment, which is also the way to read a PDF. */
export function shareAttachment({ payload, filePath }: SealedAttachment, title: string): AppThunk {
  return async (dispatch, _getState, { services, storage }) => {
    const { mimeType } = payload;
    const fileName = createFileName([title], ATTACHMENT_EXTENSIONS[mimeType]);
    const bytes = await readEncryptedFile(storage.unlocked, filePath);
    await services.sharing.openShareSheet(
      await dispatch(writeAttachment({ fileName, mimeType, bytes })),
    );
  };
}
