import type { JobReportDocument } from '../../../src/documents/documentInputs';
import type { JobRecord } from '../../../src/domain/job/jobRecord';
import { KEY_FINGERPRINT, TIME_UTC, UTC_OFFSET_MINUTES } from '../../builders/constants';
import { PRINTED_PROFILE } from './buildPrintedJobRecord';

export function buildJobReportDocument(record: JobRecord): JobReportDocument {
  return {
    business: PRINTED_PROFILE,
    record,
    keyFingerprint: KEY_FINGERPRINT,
    createdAtUtc: TIME_UTC,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
  };
}
