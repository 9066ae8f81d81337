import { compact, pick } from 'es-toolkit';

import type { CurrencyCode } from '../money/currency';
import type { Trade } from '../profile/trade';
import type { Language } from '../text/language';
import type { IsoDate } from '../time';

export const JOB_STATUS_LABELS = {
  open: 'Open',
  completed: 'Completed',
  certified: 'Certified',
} as const;

export type JobStatus = keyof typeof JOB_STATUS_LABELS;

/** The fields of the job form. Only `clientName` is required; omitted text is the empty string. */
export interface JobDetails {
  clientName: string;
  clientPhone: string;
  clientEmail: string;
  /** The language of the client's screens, messages and PDFs. */
  clientLanguage: Language;
  title: string;
  siteLabel: string;
  address: string;
  /** A claim, permit or purchase order number. */
  reference: string;
  trade: Trade;
  originalPriceMinor: number | null;
  /** Private to the contractor: never printed or sealed. */
  notes: string;
}

export interface Job extends JobDetails {
  id: string;
  /** Fixed when the job is created. */
  currency: CurrencyCode;
  status: JobStatus;
  completedOn: IsoDate | null;
  isArchived: boolean;
  isReadingPromptDismissed: boolean;
  createdAt: string;
  updatedAt: string;
}

const SNAPSHOT_FIELDS = [
  'id',
  'title',
  'clientName',
  'siteLabel',
  'address',
  'reference',
  'trade',
  'currency',
  'originalPriceMinor',
] as const;

/** The fields of a job that documents print and signatures cover. */
export type JobSnapshot = Pick<Job, (typeof SNAPSHOT_FIELDS)[number]>;

export function createJobSnapshot(job: Job): JobSnapshot {
  return pick(job, SNAPSHOT_FIELDS);
}

/** Describes a job below its client's name: "Roof replacement · Main house". */
export function formatJobSubtitle({
  title,
  siteLabel,
  address,
}: Pick<Job, 'title' | 'siteLabel' | 'address'>): string {
  return compact([title, siteLabel || address]).join(' · ');
}
