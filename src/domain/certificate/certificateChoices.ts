import { pick } from 'es-toolkit';

import type { Job } from '../job/job';
import type { JobRecord } from '../job/jobRecord';
import { calculateBalance } from '../payment/balance';
import type { Settings } from '../profile/settings';
import type { IsoDate } from '../time';
import type { CertificateContent, CertificateKind, CertifiedBalance } from './certificate';
import type { CertificateOptions } from './certificateContent';
import { listCertifiedPairs, listCompletePairs } from './certificatePhotos';
import { type CertificateTextName, getCertificateTexts } from './certificateText';
import { findLatestCertificate } from './certificateVersions';
import { listAllSigningCopies } from './signingCopies';

/** What the contractor decides. The rest of a certificate's content follows from the job. */
export interface CertificateChoices extends Record<CertificateTextName, string> {
  /** Empty until a pair is chosen. */
  pairId: string;
  furtherPairIds: string[];
  signOffPhotoIds: string[];
  /** Empty until a date is chosen. */
  completedOn: IsoDate;
  /** The job's own completion date when these choices were made. */
  jobCompletedOn: IsoDate | null;
  /** The saved texts when these choices were made. Null once someone has signed the choices. */
  savedTexts: SavedTexts | null;
  hasReadingsLog: boolean;
  hasBalance: boolean;
}

/** A version 1 draft has only the pair, the date and three texts. */
export type CertificateDraft = Partial<CertificateChoices>;

/** The setting that holds each text which a new certificate starts with. */
export const SAVED_TEXT_SETTINGS = {
  warranty: 'defaultWarranty',
  terms: 'defaultTerms',
  paymentInstructions: 'paymentInstructions',
} as const;

export type SavedTextName = keyof typeof SAVED_TEXT_SETTINGS;
export type SavedTexts = Pick<Settings, (typeof SAVED_TEXT_SETTINGS)[SavedTextName]>;

function getDefaultChoices({ job }: JobRecord, savedTexts: SavedTexts): CertificateChoices {
  return {
    pairId: '',
    furtherPairIds: [],
    signOffPhotoIds: [],
    completedOn: '',
    jobCompletedOn: job.completedOn,
    savedTexts: pick(savedTexts, Object.values(SAVED_TEXT_SETTINGS)),
    workSummary: '',
    warranty: savedTexts.defaultWarranty,
    outstandingItems: '',
    terms: savedTexts.defaultTerms,
    paymentInstructions: savedTexts.paymentInstructions,
    hasReadingsLog: false,
    hasBalance: false,
  };
}

function extractChoices(content: CertificateContent): CertificateDraft {
  const { signOffPhotos = [], readings, balance } = content;
  const { paymentInstructions, ...texts } = getCertificateTexts(content);
  const [pairId = '', ...furtherPairIds] = listCertifiedPairs(content).map(
    ({ beforePhoto }) => beforePhoto.stamp.pairId ?? '',
  );
  return {
    ...texts,
    pairId,
    furtherPairIds,
    signOffPhotoIds: signOffPhotos.map(({ stamp }) => stamp.photoId),
    hasReadingsLog: readings !== undefined,
    ...(balance && { hasBalance: true, paymentInstructions }),
  };
}

/** A copy for a paper signature does not complete the job, so it supplies its date too. */
function findSignedChoices(record: JobRecord): CertificateDraft {
  const copyContent = listAllSigningCopies(record).at(-1)?.content;
  if (copyContent && record.job.completedOn === null) {
    return { ...extractChoices(copyContent), completedOn: copyContent.completedOn };
  }
  const content = copyContent ?? findLatestCertificate(record)?.payload.content;
  return content ? extractChoices(content) : {};
}

/**
 * Drops the date of `draft` when the job has since been marked complete or reopened, and replaces
 * each saved text that it left unedited.
 */
function refreshDraft(
  { completedOn = '', jobCompletedOn = null, savedTexts: draftTexts, ...choices }: CertificateDraft,
  job: Job,
  savedTexts: SavedTexts,
): CertificateDraft {
  const refreshedChoices: CertificateDraft = { ...choices };
  if (jobCompletedOn === job.completedOn) refreshedChoices.completedOn = completedOn;
  if (draftTexts === null) return { ...refreshedChoices, savedTexts: null };
  for (const name of Object.keys(SAVED_TEXT_SETTINGS) as SavedTextName[]) {
    const settingName = SAVED_TEXT_SETTINGS[name];
    if (draftTexts && choices[name] === draftTexts[settingName]) {
      refreshedChoices[name] = savedTexts[settingName];
    }
  }
  return refreshedChoices;
}

/** Returns the saved texts, under the choices of what was last signed, under `draft`. */
export function getInitialChoices(
  record: JobRecord,
  savedTexts: SavedTexts,
  draft: CertificateDraft | null,
): CertificateChoices {
  return {
    ...getDefaultChoices(record, savedTexts),
    ...findSignedChoices(record),
    ...(draft && refreshDraft(draft, record.job, savedTexts)),
  };
}

/** Returns null for a job without a price. */
function buildBalance(record: JobRecord, paymentInstructions: string): CertifiedBalance | null {
  const { paidMinor, balanceMinor } = calculateBalance(record);
  if (balanceMinor === null) return null;
  return {
    paidMinor,
    dueMinor: balanceMinor,
    paymentInstructions: balanceMinor > 0 ? paymentInstructions : '',
  };
}

/** Applies `choices` to the job. Its first pair stands in for one that is unchosen or deleted. */
export function resolveChoices(
  record: JobRecord,
  choices: CertificateChoices,
  kind: CertificateKind,
  today: IsoDate,
): CertificateOptions {
  const pairs = kind === 'certificate' ? listCompletePairs(record) : [];
  const pair = pairs.find(({ id }) => id === choices.pairId) ?? pairs[0] ?? null;
  return {
    pair,
    furtherPairs: pairs.filter(({ id }) => id !== pair?.id && choices.furtherPairIds.includes(id)),
    signOffPhotos: record.photos.filter(({ id }) => choices.signOffPhotoIds.includes(id)),
    texts: choices,
    terms: choices.terms,
    completedOn: choices.completedOn || (record.job.completedOn ?? today),
    hasReadingsLog: choices.hasReadingsLog,
    balance: choices.hasBalance ? buildBalance(record, choices.paymentInstructions) : null,
  };
}
