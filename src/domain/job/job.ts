import { compact, pick } from 'es-toolkit';

import type { CurrencyCode } from '../money/currency';
import type { Trade } from '../profile/trade';
import type { Language } from '../text/language';
import { defineMessage, type Message } from '../text/translation';
import type { IsoDate } from '../time';

export const JOB_STATUS_LABELS = {
  open: defineMessage('[status] Open'),
  completed: defineMessage('[status] Completed'),
  certified: defineMessage('Certified'),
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

export const JOB_TEXT_FIELD_LABELS = {
  clientName: defineMessage('Client name'),
  clientPhone: defineMessage('Client phone'),
  clientEmail: defineMessage('Client e-mail'),
  title: defineMessage('Job title'),
  siteLabel: defineMessage('Site label'),
  address: defineMessage('Site address'),
  reference: defineMessage('Reference'),
  notes: defineMessage('Notes'),
} satisfies Partial<Record<keyof JobDetails, Message>>;

export const JOB_TEXT_FIELDS = Object.keys(
  JOB_TEXT_FIELD_LABELS,
) as (keyof typeof JOB_TEXT_FIELD_LABELS)[];

export interface Job extends JobDetails {
  id: string;
  /** Fixed once something is signed. */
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
