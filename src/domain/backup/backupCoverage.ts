import { difference } from 'es-toolkit';

/** Identifies a job's record and drafts by their content, so that no clock is involved. */
export interface JobHashes {
  recordHash: string;
  /** Empty for a job without drafts. */
  draftsHash: string;
}

/** The state of a job on the phone. */
export interface JobContent extends JobHashes {
  jobId: string;
  revision: number;
  updatedAtMs: number;
  filePaths: string[];
}

/** What one part holds of one job. */
export interface JobCopy extends JobHashes {
  partId: string;
  filePaths: string[];
}

/** A comparison of a job with its copies. It can be checked again without opening either. */
export interface JobCoverage extends Pick<JobContent, 'revision' | 'updatedAtMs' | 'draftsHash'> {
  /** Whether the parts of `partIds` hold all of that revision, with its files and drafts. */
  isComplete: boolean;
  partIds: string[];
}

export function hasCurrentCopy(hashes: JobHashes, copies: readonly JobCopy[]): boolean {
  return copies.some(
    ({ recordHash, draftsHash }) =>
      recordHash === hashes.recordHash && draftsHash === hashes.draftsHash,
  );
}

export function listUncopiedPaths(
  filePaths: readonly string[],
  copies: readonly JobCopy[],
): string[] {
  return difference(
    filePaths,
    copies.flatMap((copy) => copy.filePaths),
  );
}

export function calculateCoverage(content: JobContent, copies: readonly JobCopy[]): JobCoverage {
  const { revision, updatedAtMs, draftsHash, filePaths } = content;
  return {
    revision,
    updatedAtMs,
    draftsHash,
    isComplete:
      hasCurrentCopy(content, copies) && listUncopiedPaths(filePaths, copies).length === 0,
    partIds: copies.map(({ partId }) => partId),
  };
}
