import type { FileSystem } from '../../services/fileSystem';
import { reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import { FILES_DIRECTORY, getDocumentUri, getJobFilesPath } from '../../storage/paths';

export function measureJobFiles(fileSystem: FileSystem, jobId: string): Promise<number> {
  return fileSystem.getDirectorySize(getDocumentUri(fileSystem, getJobFilesPath(jobId)));
}

/** Resolves the size in bytes of the photos and PDFs of each job that has any, by job id. */
export async function measureAllJobFiles(
  fileSystem: FileSystem,
  monitor: TaskMonitor,
): Promise<Map<string, number>> {
  const jobIds = await fileSystem.listDirectory(getDocumentUri(fileSystem, FILES_DIRECTORY));
  const byteCounts = new Map<string, number>();
  for (const [index, jobId] of jobIds.entries()) {
    await reportProgress(monitor, index / jobIds.length);
    byteCounts.set(jobId, await measureJobFiles(fileSystem, jobId));
  }
  return byteCounts;
}
