import { UserFacingError } from '../domain/errors';

export class StorageFullError extends UserFacingError {
  constructor(message: string) {
    super(message, {
      userMessage:
        'Not enough storage on this phone. Nothing was saved. Free some space and try again.',
    });
  }
}

/** The data was written by a later release. It must be neither skipped nor overwritten. */
export class NewerFormatError extends UserFacingError {
  constructor(formatVersion: number) {
    super(`formatVersion ${formatVersion} is not supported`, {
      userMessage: 'This was saved by a newer version of the app. Update the app to open it.',
    });
  }
}

export class KeyReadError extends UserFacingError {
  constructor(cause: unknown) {
    super('Reading the keys from the secure store failed', {
      cause,
      userMessage:
        'The phone did not release the key that unlocks your jobs. Unlock or restart the phone, then try again.',
    });
  }
}

export class UnreadableJobError extends UserFacingError {
  constructor(jobId: string) {
    super(`No revision of job ${jobId} is readable`, {
      userMessage:
        'This job could not be read. Its files are still on the phone, and restoring a backup can repair it.',
    });
  }
}

export class JobNotFoundError extends UserFacingError {
  constructor(jobId: string) {
    super(`Job ${jobId} has no record`, { userMessage: 'This job is not on this phone.' });
  }
}

export class SettingsReadError extends Error {
  constructor(cause: unknown) {
    super('Reading the settings from the key-value store failed', { cause });
  }
}
