import { sum } from 'es-toolkit';

import type { Services } from '../../services/Services';
import { FILES_DIRECTORY, getDocumentUri, RECORDS_DIRECTORY } from '../paths';

/** Resolves the total size of all job records, photos and PDFs. */
export async function measureStoredByteCount({ fileSystem }: Services): Promise<number> {
  const directorySizes = [RECORDS_DIRECTORY, FILES_DIRECTORY].map((directory) =>
    fileSystem.getDirectorySize(getDocumentUri(fileSystem, directory)),
  );
  return sum(await Promise.all(directorySizes));
}
