import type { JobReportDocument } from '../../../src/documents/documentInputs';
import type { JobRecord } from '../../../src/domain/job/jobRecord';
import type { ReportSelection } from '../../../src/domain/report/reportSelection';
import { planReportVolumes } from '../../../src/domain/report/reportVolumes';
import { KEY_FINGERPRINT, TIME_UTC, UTC_OFFSET_MINUTES } from '../../builders/constants';
import { PRINTED_PROFILE } from './buildPrintedJobRecord';

export function buildJobReportDocument(
  record: JobRecord,
  selection?: ReportSelection,
): JobReportDocument {
  return {
    business: PRINTED_PROFILE,
    record,
    volume: planReportVolumes(record, selection)[0],
    keyFingerprint: KEY_FINGERPRINT,
    createdAtUtc: TIME_UTC,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
  };
}
