import { UserFacingError } from '../../domain/errors';

const USER_MESSAGES = {
  notBackup: 'This file is not a backup from this app. Look for one named Before-After-Backup.',
  newerFormat: 'This backup was made by a newer version of the app. Update the app to restore it.',
  excessiveIterationCount:
    'This file asks for far more passphrase checking than any real backup. Choose another copy.',
  excessiveSize: 'A part of this file is too large for any real backup. Choose another copy.',
  wrongPassphrase: 'This passphrase does not open the backup. Check capitals and spaces.',
  truncated: 'This backup is cut short. Its copy or download may not have finished. Copy it again.',
  altered: 'This backup was changed or damaged after it was made. Choose another copy.',
  missingEntry: 'A part of this backup is missing. Choose another copy.',
  unexpectedEntry: 'This backup holds a file that does not belong in it. Choose another copy.',
  invalidContent: 'This backup holds details that this app did not write. Choose another copy.',
  readFailed: 'The phone could not read this file. Try again, or choose it again.',
} as const;

export type InvalidBackupReason = keyof typeof USER_MESSAGES;

/** The file cannot be restored with the given key. */
export class InvalidBackupError extends UserFacingError {
  readonly reason: InvalidBackupReason;

  constructor(reason: InvalidBackupReason, message: string, cause?: unknown) {
    super(message, { cause, userMessage: USER_MESSAGES[reason] });
    this.reason = reason;
  }
}

export class ReadBackError extends UserFacingError {
  constructor(cause: unknown) {
    super('The written backup failed validation', {
      cause,
      userMessage:
        'The backup did not pass its check, so it was not kept. Free some storage and try again.',
    });
  }
}

export class RestoreInterruptedError extends UserFacingError {
  constructor(cause: unknown) {
    super('Restoring a validated backup failed', {
      cause,
      userMessage:
        'The restore stopped partway. Check that the phone has free storage, then restore again to get the rest.',
    });
  }
}
