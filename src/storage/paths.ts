import type { FileSystem } from '../services/fileSystem';

export const RECORDS_DIRECTORY = 'records';
export const FILES_DIRECTORY = 'files';
export const INDEX_DIRECTORY = 'index';
/** Holds a record while it is being saved or deleted. An entry at launch marks an interruption. */
export const STAGING_DIRECTORY = 'staging';

export function getJobFilesPath(jobId: string): string {
  return `${FILES_DIRECTORY}/${jobId}`;
}

export function getFilePath(jobId: string, fileId: string): string {
  return `${getJobFilesPath(jobId)}/${fileId}`;
}

/** Returns the `jobId` of a path from `getFilePath`. */
export function getFileJobId(filePath: string): string {
  return filePath.split('/')[1] ?? '';
}

export function getRecordPath(jobId: string, revision: number): string {
  return `${RECORDS_DIRECTORY}/${jobId}.${revision}`;
}

export function getStagingPath(jobId: string): string {
  return `${STAGING_DIRECTORY}/${jobId}`;
}

/** Resolves a stored path, which is relative to the document directory. */
export function getDocumentUri(fileSystem: FileSystem, path: string): string {
  return fileSystem.documentDirectoryUri + path;
}
