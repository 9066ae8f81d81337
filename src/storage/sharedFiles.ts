import { MS_PER_MINUTE } from '../domain/time';
import type { Services } from '../services/Services';

/** A receiving app can read a file after the composer or share sheet has closed. */
export const SHARED_FILE_LIFETIME_MS = 10 * MS_PER_MINUTE;

function getSharedDirectoryUri({ fileSystem }: Services): string {
  return `${fileSystem.cacheDirectoryUri}shared`;
}

/** Returns an unused URI for plaintext that another app will read. Its path holds the time. */
export function createSharedFileUri(services: Services, fileName: string): string {
  const { timeMs } = services.clock.getCurrentTime();
  const directoryName = `${timeMs}_${services.crypto.randomUUID()}`;
  return `${getSharedDirectoryUri(services)}/${directoryName}/${encodeURIComponent(fileName)}`;
}

export async function deleteExpiredSharedFiles(services: Services): Promise<void> {
  const directoryUri = getSharedDirectoryUri(services);
  const { timeMs } = services.clock.getCurrentTime();
  for (const name of await services.fileSystem.listDirectory(directoryUri)) {
    // The absolute value also expires a file from before the clock was set back.
    if (Math.abs(timeMs - Number.parseInt(name, 10)) >= SHARED_FILE_LIFETIME_MS) {
      await services.fileSystem.deleteDirectory(`${directoryUri}/${name}`);
    }
  }
}

export function deleteAllSharedFiles(services: Services): Promise<void> {
  return services.fileSystem.deleteDirectory(getSharedDirectoryUri(services));
}
