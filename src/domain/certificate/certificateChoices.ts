import { isEqual, pick } from 'es-toolkit';

import type { JobRecord } from '../job/jobRecord';
import { type CompletePhotoPair, isPairComplete, listPhotoPairs } from '../photo/photoPair';
import type { Profile } from '../profile/profile';
import type { IsoDate } from '../time';
import type { CertificateContent, CertificateTexts } from './certificate';
import { buildCertificateContent } from './certificateContent';

/** What the contractor decides. The rest of a certificate's content follows from the job. */
export interface CertificateChoices extends CertificateTexts {
  /** Empty until a pair is chosen. */
  pairId: string;
  /** Empty until a date is chosen. */
  completedOn: IsoDate;
}

export type CertificatePart = 'jobDetails' | 'photos' | 'items';

const PART_FIELDS: { part: CertificatePart; fields: (keyof CertificateContent)[] }[] = [
  { part: 'jobDetails', fields: ['job'] },
  { part: 'photos', fields: ['beforePhoto', 'afterPhoto', 'startedOn'] },
  { part: 'items', fields: ['items'] },
];

export function listCompletePairs({ photos }: JobRecord): CompletePhotoPair[] {
  return listPhotoPairs(photos).filter(isPairComplete);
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
    pairId: content?.beforePhoto.stamp.pairId ?? '',
    completedOn: '',
    workSummary: content?.workSummary ?? '',
    warranty: content?.warranty ?? '',
    outstandingItems: content?.outstandingItems ?? '',
  };
}

/** Applies the choices in `content` to the current record. Returns null when its pair is absent. */
export function rebuildContent(
  record: JobRecord,
  content: CertificateContent,
  profile: Profile,
  keyFingerprint: string,
): CertificateContent | null {
  const pair = findCompletePair(record, content.beforePhoto.stamp.pairId);
  if (!pair) return null;
  const options = { pair, texts: content, completedOn: content.completedOn };
  return buildCertificateContent(record, options, profile, keyFingerprint);
}

/**
 * Lists the parts of `issuedContent` that the same choices would now fill differently. Business
 * details are left out: editing them would otherwise mark every certified job as changed.
 */
export function listChangedParts(
  record: JobRecord,
  issuedContent: CertificateContent,
  profile: Profile,
): CertificatePart[] {
  const content = rebuildContent(record, issuedContent, profile, issuedContent.keyFingerprint);
  if (!content) return ['photos'];
  return PART_FIELDS.filter(
    ({ fields }) => !isEqual(pick(content, fields), pick(issuedContent, fields)),
  ).map(({ part }) => part);
}
