import { PHOTO_WEIGHTS, type WeightedPhoto } from '../../common/printing/PrintableDocument';
import { createDocumentMessage } from '../../common/sharing/documentMessage';
import type { Report } from '../../common/sharing/Report';
import { renderJobReportHtml } from '../../documents/jobReportHtml';
import { listReportedAttachments } from '../../domain/approval/reportedAttachments';
import { listPriceTotals } from '../../domain/certificate/certificateTotals';
import { formatJobNumber } from '../../domain/certificate/certificateVersions';
import { sumAuthorizedMinor } from '../../domain/changeOrder/changeOrderCosts';
import type { JobRecord } from '../../domain/job/jobRecord';
import { summarizeParties } from '../../domain/pdf/documentSummary';
import type { Business } from '../../domain/profile/profile';
import { getTranslator } from '../../domain/text/translation';
import { getLocalDate } from '../../domain/time';
import type { CurrentTime } from '../../services/system';

function listAttachedImages(record: JobRecord): WeightedPhoto[] {
  return listReportedAttachments(record)
    .filter(({ attachment }) => attachment.payload.mimeType === 'image/jpeg')
    .map(({ attachment: { id, filePath } }) => ({
      photo: { id, filePath, displayFilePath: filePath, thumbnailFilePath: filePath },
      weight: PHOTO_WEIGHTS.attachment,
    }));
}

export function createJobReport(
  record: JobRecord,
  business: Business,
  keyFingerprint: string,
  { timeUtc: createdAtUtc, utcOffsetMinutes }: CurrentTime,
): Report {
  const locale = record.job.clientLanguage;
  const t = getTranslator(locale);
  const reportDocument = { business, record, keyFingerprint, createdAtUtc, utcOffsetMinutes };
  const date = getLocalDate(createdAtUtc, utcOffsetMinutes);
  return {
    summary: {
      ...summarizeParties(business, record.job),
      kind: 'jobReport',
      number: formatJobNumber(record.job),
      date,
      totals: listPriceTotals({
        job: record.job,
        totalMinor: sumAuthorizedMinor(record.changeOrders),
      }),
    },
    photos: [
      ...record.photos.map((photo) => ({ photo, weight: PHOTO_WEIGHTS.jobReport })),
      ...listAttachedImages(record),
    ],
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
      date,
    }),
  };
}
