import { defineMessage } from '../../../domain/text/translation';

/** A stored file that could not be exported as it was sealed. */
export interface FileFault {
  /** Inside the archive. */
  path: string;
  reason: keyof typeof FAULT_DESCRIPTIONS;
}

export const FAULT_DESCRIPTIONS = {
  unreadable: defineMessage('Could not be read on the phone, so it is left out.'),
  altered: defineMessage('Has changed since it was sealed. It is included as found.'),
  olderRevision: defineMessage('The last change to this job could not be read, so it is left out.'),
};
