import { translateMessage } from './text/appTranslation';
import { defineMessage } from './text/translation';

const STORAGE_ERROR_MESSAGES = {
  storageFull: defineMessage(
    'Not enough storage on this phone. Nothing was saved. Free some space and try again.',
  ),
  newerFormat: defineMessage(
    'This was saved by a newer version of the app. Update the app to open it.',
  ),
  keyUnreadable: defineMessage(
    'The phone did not release the key that unlocks your jobs. Unlock or restart the phone, then try again.',
  ),
  jobUnreadable: defineMessage(
    'This job could not be read. Its files are still on the phone, and restoring a backup can repair it.',
  ),
  jobNotFound: defineMessage('This job is not on this phone.'),
};

/** An expected failure. `message` is for developers; `userMessage` is shown on screen. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, options: ErrorOptions & { userMessage: string }) {
    super(message, options);
    this.userMessage = options.userMessage;
  }
}

/** A storage failure whose cause is known. `kind` selects its on-screen text. */
export class StorageError extends Error {
  constructor(
    readonly kind: keyof typeof STORAGE_ERROR_MESSAGES,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Returns the on-screen text for `error`, or `fallbackMessage`, which must not guess a cause. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  if (error instanceof StorageError) return translateMessage(STORAGE_ERROR_MESSAGES[error.kind]);
  return error instanceof UserFacingError ? error.userMessage : fallbackMessage;
}
