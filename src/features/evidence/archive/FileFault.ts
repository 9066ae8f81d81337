/** A stored file that could not be exported as it was sealed. */
export interface FileFault {
  /** Inside the archive. */
  path: string;
  reason: keyof typeof FAULT_DESCRIPTIONS;
}

export const FAULT_DESCRIPTIONS = {
  unreadable: 'Could not be read on the phone, so it is left out.',
  altered: 'Has changed since it was sealed. It is included as found.',
  olderRevision: 'The last change to this job could not be read, so it is left out.',
} as const;
