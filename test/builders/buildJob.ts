import type { Job, JobDetails } from '../../src/domain/job/job';
import { createJobRecord, type JobRecord } from '../../src/domain/job/jobRecord';
import { JOB_ID, TIME_UTC } from './constants';

export function buildJobDetails(overrides: Partial<JobDetails> = {}): JobDetails {
  return {
    clientName: 'Dana Whitfield',
    clientPhone: '',
    clientEmail: '',
    clientLanguage: 'en',
    title: '',
    siteLabel: '',
    address: '',
    reference: '',
    trade: 'roofing',
    originalPriceMinor: null,
    notes: '',
    ...overrides,
  };
}

export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    ...buildJobDetails(),
    id: JOB_ID,
    currency: 'USD',
    status: 'open',
    completedOn: null,
    isArchived: false,
    isReadingPromptDismissed: false,
    createdAt: TIME_UTC,
    updatedAt: TIME_UTC,
    ...overrides,
  };
}

export function buildJobRecord(overrides: Partial<JobRecord> = {}): JobRecord {
  return { ...createJobRecord(buildJob()), ...overrides };
}
