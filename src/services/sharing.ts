export interface Attachment {
  /** A plaintext file in the cache directory, whose last path segment is `fileName`. */
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface Message {
  /** A phone number, or e-mail addresses separated by commas. Empty when the job has none. */
  recipient: string;
  /** Ignored by the text composer. */
  subject: string;
  body: string;
  attachment: Attachment;
}

/** "unknown" when the platform does not report what the user did, which is always so on Android. */
export type ComposeResult = 'sent' | 'cancelled' | 'unknown';

export interface Composer {
  isAvailable: () => Promise<boolean>;
  /** Can reject even when `isAvailable` resolved true. */
  composeMessage: (message: Message) => Promise<ComposeResult>;
}

/** The receiving app may read the attachment after a call has resolved. */
export interface Sharing {
  textComposer: Composer;
  emailComposer: Composer;
  /** Resolves when the sheet closes, whether or not anything was shared. */
  openShareSheet: (attachment: Attachment) => Promise<void>;
  /** Like `openShareSheet`, for one or more JPEG files in one sheet. */
  shareImages: (attachments: readonly Attachment[]) => Promise<void>;
}
