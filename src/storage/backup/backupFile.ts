import { createFileName } from '../../domain/text/fileName';
import { formatIsoTime, MS_PER_MINUTE } from '../../domain/time';
import type { Services } from '../../services/Services';
import type { Attachment } from '../../services/sharing';
import type { CurrentTime } from '../../services/system';
import { ignoreCleanupError } from '../ignoreCleanupError';
import { createTemporaryUri } from '../temporaryFiles';

/** A copy keeps its source's name, so the file has its final name in a directory of its own. */
export interface BackupFile extends Attachment {
  directoryUri: string;
}

/** The name includes the local time, because a copy never replaces an earlier backup. */
function createBackupFileName({ timeMs, utcOffsetMinutes }: CurrentTime): string {
  const localTime = formatIsoTime(timeMs + utcOffsetMinutes * MS_PER_MINUTE);
  return createFileName(
    ['Before After Backup', localTime.slice(0, 10), localTime.slice(11, 19)],
    'tar',
  );
}

/** Names a new backup in a directory that launch empties. It writes nothing. */
export function createBackupFile(services: Services): BackupFile {
  const directoryUri = createTemporaryUri(services, 'backup');
  const fileName = createBackupFileName(services.clock.getCurrentTime());
  const uri = `${directoryUri}/${fileName}`;
  return { directoryUri, uri, fileName, mimeType: 'application/x-tar' };
}

/** Never rejects. */
export function deleteBackupFile({ fileSystem }: Services, file: BackupFile): Promise<void> {
  return fileSystem.deleteDirectory(file.directoryUri).catch(ignoreCleanupError);
}
