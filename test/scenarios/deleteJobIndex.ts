import type { Services } from '../../src/services/Services';
import { getDocumentUri, INDEX_DIRECTORY } from '../../src/storage/paths';

export function deleteJobIndex({ fileSystem }: Services): Promise<void> {
  return fileSystem.deleteDirectory(getDocumentUri(fileSystem, INDEX_DIRECTORY));
}
