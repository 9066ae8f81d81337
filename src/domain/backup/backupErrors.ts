import { UserFacingError } from '../errors';
import { translateMessage } from '../text/appTranslation';
import { formatByteCount } from '../text/byteCountText';
import { defineMessage } from '../text/translation';

const REASON_MESSAGES = {
  notBackup: defineMessage(
    'No backup from this app was found there. Look for files whose names start with Before-After.',
  ),
  newerFormat: defineMessage(
    'This backup was made by a newer version of the app. Update the app to restore it.',
  ),
  excessiveIterationCount: defineMessage(
    'This file asks for far more passphrase checking than any real backup. Choose another copy.',
  ),
  wrongPassphrase: defineMessage(
    'This passphrase does not open the backup. Check capitals and spaces.',
  ),
  altered: defineMessage('The start of this backup is damaged. Choose another copy.'),
  readFailed: defineMessage(
    'The phone could not read the backup. Check that its drive is connected or its files are downloaded, then try again.',
  ),
};

export type InvalidBackupReason = keyof typeof REASON_MESSAGES;

/** Nothing can be restored from the file with the given passphrase. */
export class InvalidBackupError extends UserFacingError {
  readonly reason: InvalidBackupReason;

  constructor(reason: InvalidBackupReason, message: string, cause?: unknown) {
    super(message, { cause, userMessage: translateMessage(REASON_MESSAGES[reason]) });
    this.reason = reason;
  }
}

export class ReadBackError extends UserFacingError {
  constructor(entryName: string) {
    super(`Entry ${entryName} of the written part failed authentication`, {
      userMessage: translateMessage(
        'A backup file did not pass its check, so it was not kept. Try again.',
      ),
    });
  }
}

export class PartCopyError extends UserFacingError {
  constructor(directoryUri: string, cause: unknown) {
    super(`Copying a part to directory ${directoryUri} failed`, {
      cause,
      userMessage: translateMessage(
        'The folder did not take the backup. It may be full, locked or unplugged. Try again to carry on where it stopped.',
      ),
    });
  }
}

export class RequiredSpaceError extends UserFacingError {
  constructor(byteCount: number, cause: Error) {
    super(cause.message, {
      cause,
      userMessage: translateMessage(
        'Not enough storage on this phone for {size} more. Free some space and try again.',
        { size: formatByteCount(byteCount) },
      ),
    });
  }
}
