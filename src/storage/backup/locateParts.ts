import CRC32 from 'crc-32';
import { groupBy, memoize } from 'es-toolkit';
import type { BackupPart } from '../../domain/backup/backupSet';
import type { PickedFile } from '../../services/pickers';
import type { Services } from '../../services/Services';
import { yieldToUi } from '../../services/yieldToUi';
import { readPickedHeaders } from './partHeaders';

/** A checksum keeps the set's value small, where thousands of URIs would not. */
export function calculateUriChecksum(uri: string): number {
  return CRC32.str(uri);
}

/**
 * Compares `parts` with the `files` of the destination. A part is recognized by its size and URI,
 * so a header is read only after the directory has moved.
 */
export async function locateParts(
  services: Services,
  parts: readonly BackupPart[],
  files: readonly PickedFile[],
): Promise<BackupPart[]> {
  const filesBySize = groupBy(files, ({ byteCount }) => String(byteCount));
  const placeholders = files.filter(({ byteCount }) => byteCount === null);
  const readPartId = memoize(async (file: PickedFile) => {
    const headers = await readPickedHeaders(services, file).catch(() => []);
    return headers[0]?.partId;
  });

  async function locatePart(part: BackupPart): Promise<BackupPart> {
    const candidates = filesBySize[part.byteCount] ?? [];
    const isInPlace =
      candidates.some(({ uri }) => calculateUriChecksum(uri) === part.uriChecksum) ||
      placeholders.some(({ uri }) => uri.includes(part.id));
    if (isInPlace) return { ...part, isMissing: false };
    for (const file of candidates) {
      if ((await readPartId(file)) !== part.id) continue;
      return { ...part, uriChecksum: calculateUriChecksum(file.uri), isMissing: false };
    }
    return { ...part, isMissing: true };
  }

  const locatedParts: BackupPart[] = [];
  for (const part of parts) {
    await yieldToUi();
    locatedParts.push(await locatePart(part));
  }
  return locatedParts;
}
