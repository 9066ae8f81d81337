import { compact, upperFirst } from 'es-toolkit';

import type { JobSnapshot } from '../../domain/job/job';
import type { Business } from '../../domain/profile/profile';
import { createFileName } from '../../domain/text/fileName';
import type { IsoDate } from '../../domain/time';
import type { DocumentMessage } from './sendDocument';

interface DocumentMessageOptions {
  /** In lower case: "job report". */
  documentName: string;
  /** One or two sentences that introduce the attachment. */
  introduction: string;
  business: Business;
  job: JobSnapshot;
  date: IsoDate;
}

export function createDocumentMessage({
  documentName,
  introduction,
  business,
  job,
  date,
}: DocumentMessageOptions): DocumentMessage {
  const title = upperFirst(documentName);
  return {
    fileName: createFileName([title, job.clientName, date], 'pdf'),
    subject: compact([`${title} from ${business.businessName}`, job.title]).join(': '),
    body: `${introduction}\n\n${compact([business.businessName, business.phone]).join('\n')}`,
  };
}
