import { uniq } from 'es-toolkit';

import type { JobRecord } from '../job/jobRecord';
import type { SealedAttachment } from './sealedAttachment';

/** An attachment, with the numbers of the change orders that it approves. A certificate's page has none. */
export interface ReportedAttachment {
  attachment: SealedAttachment;
  changeOrderNumbers: number[];
}

/** Lists every signed page, and each screenshot whose note has not been removed. */
export function listReportedAttachments(record: JobRecord): ReportedAttachment[] {
  return record.attachments.flatMap((attachment) => {
    const { kind, contentHashes } = attachment.payload;
    if (kind === 'signedPage') {
      const numbers = contentHashes
        .map((hash) => record.signedContents[hash])
        .flatMap((content) => (content?.type === 'changeOrder' ? content.number : []));
      return { attachment, changeOrderNumbers: uniq(numbers) };
    }
    const changeOrderNumbers = record.changeOrders
      .filter(({ approvalNote }) => approvalNote?.attachmentIds.includes(attachment.id))
      .map(({ number }) => number);
    return changeOrderNumbers.length > 0 ? { attachment, changeOrderNumbers } : [];
  });
}
