import { PHOTO_WEIGHTS } from '../../common/printing/PrintableDocument';
import { createDocumentMessage } from '../../common/sharing/documentMessage';
import type { Report } from '../../common/sharing/Report';
import { renderJobReportHtml } from '../../documents/jobReportHtml';
import type { JobRecord } from '../../domain/job/jobRecord';
import type { Business } from '../../domain/profile/profile';
import { getTranslator } from '../../domain/text/translation';
import { getLocalDate } from '../../domain/time';
import type { CurrentTime } from '../../services/system';

export function createJobReport(
  record: JobRecord,
  business: Business,
  keyFingerprint: string,
  { timeUtc: createdAtUtc, utcOffsetMinutes }: CurrentTime,
): Report {
  const locale = record.job.clientLanguage;
  const t = getTranslator(locale);
  const reportDocument = { business, record, keyFingerprint, createdAtUtc, utcOffsetMinutes };
  return {
    photos: record.photos.map((photo) => ({ photo, weight: PHOTO_WEIGHTS.jobReport })),
    readings: record.readings,
    renderHtml: (options) => renderJobReportHtml(reportDocument, options),
    message: createDocumentMessage({
      locale,
      documentName: t('Job report'),
      introduction: t(
        'The attached report has the photos, readings and change orders of this job.',
      ),
      business,
      job: record.job,
      date: getLocalDate(createdAtUtc, utcOffsetMinutes),
    }),
  };
}
