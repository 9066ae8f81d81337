import type { Composer, Sharing } from '../../../src/services/sharing';
import { downloadAttachment } from './download';

const downloadComposer: Composer = {
  isAvailable: () => Promise.resolve(true),
  async composeMessage({ attachment }) {
    await downloadAttachment(attachment);
    return 'unknown';
  },
};

export const sharing: Sharing = {
  textComposer: downloadComposer,
  emailComposer: downloadComposer,
  openShareSheet: downloadAttachment,
  async shareImages(attachments) {
    for (const attachment of attachments) await downloadAttachment(attachment);
  },
};
