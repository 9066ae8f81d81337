import { verifySeal } from '../crypto/seal';
import type { Bytes } from '../domain/bytes';
import type { Photo } from '../domain/photo/photo';
import { readEncryptedFile } from './encryptedFiles';
import type { StorageContext } from './StorageContext';

/** A photo's stored original, with the result of checking it against its seal. */
export type CheckedOriginal =
  | { sealStatus: 'intact' | 'altered'; imageBytes: Bytes }
  | { sealStatus: 'unreadable'; imageBytes: null };

/** Reads the original at `filePath`, and checks `seal` against its bytes and `stamp`. */
export async function readCheckedOriginal(
  context: StorageContext,
  { filePath, seal, stamp }: Pick<Photo, 'filePath' | 'seal' | 'stamp'>,
): Promise<CheckedOriginal> {
  const imageBytes = await readEncryptedFile(context, filePath).catch(() => null);
  if (!imageBytes) return { sealStatus: 'unreadable', imageBytes };
  const isIntact = await verifySeal(context.services, seal, stamp, imageBytes);
  return { sealStatus: isIntact ? 'intact' : 'altered', imageBytes };
}

export type SealStatus = CheckedOriginal['sealStatus'];
