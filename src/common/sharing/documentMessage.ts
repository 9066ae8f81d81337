import { compact, upperFirst } from 'es-toolkit';

import type { JobSnapshot } from '../../domain/job/job';
import type { Business } from '../../domain/profile/profile';
import { createFileName } from '../../domain/text/fileName';
import { getTranslator } from '../../domain/text/translation';
import type { IsoDate } from '../../domain/time';
import type { DocumentMessage } from './sendDocument';

interface DocumentMessageOptions {
  /** The client's, like the language of `documentName` and `introduction`. */
  locale: string;
  documentName: string;
  /** For the file name. Omit it when `documentName` has the number. */
  documentNumber?: string;
  /** One or two sentences that introduce the attachment. */
  introduction: string;
  business: Business;
  job: JobSnapshot;
  date: IsoDate;
}

export function createDocumentMessage({
  locale,
  documentName,
  documentNumber = '',
  introduction,
  business,
  job,
  date,
}: DocumentMessageOptions): DocumentMessage {
  const t = getTranslator(locale);
  const title = upperFirst(documentName);
  return {
    fileName: createFileName([title, documentNumber, job.clientName, date], 'pdf'),
    subject: compact([
      t('{title} from {businessName}', { title, businessName: business.businessName }),
      job.title,
    ]).join(': '),
    body: `${introduction}\n\n${compact([business.businessName, business.phone]).join('\n')}`,
  };
}
