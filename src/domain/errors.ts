/** An expected failure. `message` is for developers; `userMessage` is shown on screen. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, options: ErrorOptions & { userMessage: string }) {
    super(message, options);
    this.userMessage = options.userMessage;
  }
}

/** Returns the on-screen text for `error`, or `fallbackMessage` when it has none. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.userMessage : fallbackMessage;
}
