import { compact } from 'es-toolkit';
import { PHOTO_WEIGHTS, type WeightedPhoto } from '../../common/printing/PrintableDocument';
import { createDocumentMessage } from '../../common/sharing/documentMessage';
import type { Report } from '../../common/sharing/Report';
import { renderJobReportHtml } from '../../documents/jobReportHtml';
import type { AttachmentPayload, SealedAttachment } from '../../domain/approval/sealedAttachment';
import { listPriceTotals } from '../../domain/certificate/certificateTotals';
import { formatJobNumber } from '../../domain/certificate/certificateVersions';
import { sumAuthorizedMinor } from '../../domain/changeOrder/changeOrderCosts';
import type { JobRecord } from '../../domain/job/jobRecord';
import { summarizeJob, summarizeParties } from '../../domain/pdf/documentSummary';
import type { Business } from '../../domain/profile/profile';
import {
  formatVolumeLabel,
  listVolumePhotos,
  type ReportVolume,
} from '../../domain/report/reportVolumes';
import { replaceLanguage } from '../../domain/text/language';
import { getTranslator } from '../../domain/text/translation';
import { getLocalDate } from '../../domain/time';
import type { CurrentTime } from '../../services/system';
import { loadReturnedPages } from './loadReturnedPages';

/** The long sides below which a half-page photo, and the text of a returned page, are unreadable. */
const MIN_PHOTO_SIDE_PX = 720;
const MIN_ATTACHMENT_SIDE_PX = 1400;

function listAttachments(
  { entries }: ReportVolume,
  mimeType: AttachmentPayload['mimeType'],
): SealedAttachment[] {
  return entries
    .flatMap((entry) => (entry.section === 'attachments' ? entry.reported.attachment : []))
    .filter(({ payload }) => payload.mimeType === mimeType);
}

function listAttachedImages(volume: ReportVolume): WeightedPhoto[] {
  return listAttachments(volume, 'image/jpeg').map(({ id, filePath }) => ({
    photo: { id, filePath, displayFilePath: filePath, thumbnailFilePath: filePath },
    weight: PHOTO_WEIGHTS.attachment,
    minSidePx: MIN_ATTACHMENT_SIDE_PX,
  }));
}

export function createJobReport(
  record: JobRecord,
  business: Business,
  keyFingerprint: string,
  { timeUtc: createdAtUtc, utcOffsetMinutes }: CurrentTime,
  volume: ReportVolume,
): Report {
  const locale = record.job.clientLanguage;
  const t = getTranslator(locale);
  const reportDocument = {
    business,
    record,
    volume,
    keyFingerprint,
    createdAtUtc,
    utcOffsetMinutes,
  };
  const date = getLocalDate(createdAtUtc, utcOffsetMinutes);
  const jobNumber = formatJobNumber(record.job);
  const volumeLabel = formatVolumeLabel(volume, locale);
  const hasTotals = volume.number === 1 && volume.selection.sections.includes('changeOrders');
  return {
    summary: {
      ...summarizeParties(business, record.job),
      kind: 'jobReport',
      number: compact([jobNumber, volumeLabel]).join(', '),
      date,
      totals: hasTotals
        ? listPriceTotals({
            job: record.job,
            totalMinor: sumAuthorizedMinor(record.changeOrders),
          })
        : [],
      job: summarizeJob(record),
    },
    photos: [
      ...listVolumePhotos(volume).map((photo) => ({
        photo,
        weight: PHOTO_WEIGHTS.jobReport,
        minSidePx: MIN_PHOTO_SIDE_PX,
      })),
      ...listAttachedImages(volume),
    ],
    loadAppendedPages: (context) =>
      loadReturnedPages(context, listAttachments(volume, 'application/pdf')),
    readings: record.readings,
    renderHtml: (options) =>
      renderJobReportHtml(reportDocument, {
        ...options,
        locale: replaceLanguage(options.locale, locale),
      }),
    message: createDocumentMessage({
      locale,
      documentName: compact([t('Job report'), volumeLabel]).join(', '),
      documentNumber: jobNumber,
      introduction: t('The report of this job is attached.'),
      business,
      job: record.job,
      date,
    }),
  };
}
