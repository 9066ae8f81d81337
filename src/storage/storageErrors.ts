import { StorageError } from '../domain/errors';

export class StorageFullError extends StorageError {
  constructor(message: string) {
    super('storageFull', message);
  }
}

/** The data was written by a later release. It must be neither skipped nor overwritten. */
export class NewerFormatError extends StorageError {
  constructor(formatVersion: number) {
    super('newerFormat', `formatVersion ${formatVersion} is not supported`);
  }
}

export class KeyReadError extends StorageError {
  constructor(cause: unknown) {
    super('keyUnreadable', 'Reading the keys from the secure store failed', { cause });
  }
}

export class UnreadableJobError extends StorageError {
  constructor(jobId: string) {
    super('jobUnreadable', `No revision of job ${jobId} is readable`);
  }
}

export class JobNotFoundError extends StorageError {
  constructor(jobId: string) {
    super('jobNotFound', `Job ${jobId} has no record`);
  }
}

export class SettingsReadError extends Error {
  constructor(cause: unknown) {
    super('Reading the settings from the key-value store failed', { cause });
  }
}
