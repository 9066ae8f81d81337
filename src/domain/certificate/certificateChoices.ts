import type { JobRecord } from '../job/jobRecord';
import type { CompletePhotoPair } from '../photo/photoPair';
import type { IsoDate } from '../time';
import type { CertificateTexts } from './certificate';
import { listCompletePairs } from './certificatePhotos';

/** What the contractor decides. The rest of a certificate's content follows from the job. */
export interface CertificateChoices extends CertificateTexts {
  /** Empty until a pair is chosen. */
  pairId: string;
  /** Empty until a date is chosen. */
  completedOn: IsoDate;
}

export function findCompletePair(
  record: JobRecord,
  pairId: string | null,
): CompletePhotoPair | undefined {
  return listCompletePairs(record).find(({ id }) => id === pairId);
}

/** A re-issue starts from the pair and texts of the latest version. */
export function getInitialChoices({ certificates }: JobRecord): CertificateChoices {
  const content = certificates.at(-1)?.payload.content;
  return {
    pairId: content?.beforePhoto?.stamp.pairId ?? '',
    completedOn: '',
    workSummary: content?.workSummary ?? '',
    warranty: content?.warranty ?? '',
    outstandingItems: content?.outstandingItems ?? '',
  };
}
