import { createFileName } from '../../domain/text/fileName';
import { getLocalDate } from '../../domain/time';
import type { Services } from '../../services/Services';
import type { Attachment } from '../../services/sharing';
import { createCleanupErrorHandler } from '../errorLog';
import { createTemporaryUri } from '../temporaryFiles';
import type { PartManifest } from './backupFormat';

const PART_ID_BYTE_COUNT = 8;
const NAME_PREFIXES = { set: 'Before After Backup', transfer: 'Before After Job' };

/** Matches a URI that ends in the name of a part or of a version 1 backup. */
export const PART_NAME_PATTERN = /(?:\/|%2F)Before-After-(?:Backup|Job)_[\w-]+\.tar$/;

const SET_PART_NAME_PATTERN = /Before-After-Backup_[\d-]+_part-(\d+)_([0-9a-f]+)\.tar$/;

/** Returns null unless `uri` ends in the name of a set's part. */
export function parsePartName(uri: string): { partNumber: number; partId: string } | null {
  const [, numberText, partId] = SET_PART_NAME_PATTERN.exec(uri) ?? [];
  return numberText && partId ? { partNumber: Number(numberText), partId } : null;
}

export function createPartId({ crypto, codecs }: Services): string {
  return codecs.convertToText(crypto.getRandomValues(new Uint8Array(PART_ID_BYTE_COUNT)), 'hex');
}

/** Names a file for the part of `manifest`, and deletes it when `task` settles. */
export async function runWithPartFile<Result>(
  services: Services,
  { kind, partId, partNumber, createdAtUtc }: PartManifest,
  task: (file: Attachment) => Promise<Result>,
): Promise<Result> {
  const date = getLocalDate(createdAtUtc, services.clock.getCurrentTime().utcOffsetMinutes);
  const numberText = `part ${String(partNumber).padStart(4, '0')}`;
  const fileName = createFileName([NAME_PREFIXES[kind], date, numberText, partId], 'tar');
  // A copy keeps its source's name, so the file has its final name in a directory of its own.
  const directoryUri = createTemporaryUri(services, 'backup');
  try {
    return await task({
      uri: `${directoryUri}/${fileName}`,
      fileName,
      mimeType: 'application/x-tar',
    });
  } finally {
    await services.fileSystem
      .deleteDirectory(directoryUri)
      .catch(createCleanupErrorHandler(services));
  }
}
