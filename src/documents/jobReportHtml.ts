import { html } from '@remix-run/html-template';
import { compact } from 'es-toolkit';

import { hasChangedSinceIssue } from '../domain/certificate/certificateChanges';
import { findStartDate } from '../domain/certificate/certificateDates';
import { formatJobNumber } from '../domain/certificate/certificateVersions';
import { createJobSnapshot, JOB_STATUS_LABELS } from '../domain/job/job';
import type { JobRecord } from '../domain/job/jobRecord';
import type { ReportSection } from '../domain/report/reportSelection';
import { formatVolumeLabel, listVolumePhotos } from '../domain/report/reportVolumes';
import { getTranslator, type Translator } from '../domain/text/translation';
import { formatLocalTime, getLocalDate } from '../domain/time';
import type { DocumentOptions, JobReportDocument } from './documentInputs';
import { renderAttachmentSection } from './jobReportAttachments';
import { renderChangeOrderSection, renderReportTotals } from './jobReportChangeOrders';
import { renderPhotoSection } from './jobReportPhotos';
import { renderReadingsSection } from './jobReportReadings';
import { renderDocumentShell } from './parts/documentShell';
import { type LabeledDate, renderJobDetails } from './parts/jobDetails';
import { renderLetterhead, renderTitle } from './parts/letterhead';
import { renderSealNote } from './parts/sealNote';

function listDates(
  { record, createdAtUtc, utcOffsetMinutes }: JobReportDocument,
  t: Translator,
): LabeledDate[] {
  return [
    { label: t('[date] Started'), date: findStartDate(record, record.job.completedOn) },
    { label: t('[date] Completed'), date: record.job.completedOn },
    { label: t('Prepared'), date: getLocalDate(createdAtUtc, utcOffsetMinutes) },
  ];
}

function formatStatus(record: JobRecord, locale: string): string {
  const t = getTranslator(locale);
  return hasChangedSinceIssue(record)
    ? t('Status: Changed since issue of the certificate')
    : t('Status: {status}', { status: t(JOB_STATUS_LABELS[record.job.status]) });
}

/** A restored job can hold photos and signatures that another phone's key sealed. */
function listKeyFingerprints({ record, keyFingerprint }: JobReportDocument): string[] {
  return [
    keyFingerprint,
    ...record.photos.map(({ stamp }) => stamp.keyFingerprint),
    ...record.signatures.map(({ payload }) => payload.keyFingerprint),
  ];
}

/** Renders one volume of a job report. It never prints the job's notes. */
export function renderJobReportHtml(document: JobReportDocument, options: DocumentOptions): string {
  const { business, record, volume, createdAtUtc, utcOffsetMinutes } = document;
  const { locale } = options;
  const t = getTranslator(locale);
  const isInFirstVolume = (section: ReportSection): boolean =>
    volume.number === 1 && volume.selection.sections.includes(section);
  const volumeLabel = formatVolumeLabel(volume, locale);
  const reference = compact([
    t('No. {numbers}', { numbers: formatJobNumber(record.job) }),
    volumeLabel,
  ]);
  const photoCountText = t("Photos shown: {count} of the job's {totalCount}", {
    count: listVolumePhotos(volume).length,
    totalCount: record.photos.length,
  });
  const statusSuffix = record.photos.length > 0 ? ` · ${photoCountText}` : '';
  const sheet = html`
    ${renderLetterhead(business, options)} ${renderTitle(t('Job Report'), reference.join(' · '))}
    ${renderJobDetails(createJobSnapshot(record.job), listDates(document, t), locale)}
    <p class="notice prose"><b>${formatStatus(record, locale)}</b>${statusSuffix}</p>
    ${isInFirstVolume('changeOrders') ? renderReportTotals(document, locale) : null}
    ${renderPhotoSection(volume, 'pairs', options)}
    ${isInFirstVolume('readings') ? renderReadingsSection(record.readings, options) : null}
    ${renderPhotoSection(volume, 'otherPhotos', options)}
    ${renderChangeOrderSection(document, options)} ${renderAttachmentSection(volume, options)}
    ${renderSealNote(listKeyFingerprints(document), locale)}
  `;
  const titleParts = [
    t('Job Report'),
    volumeLabel,
    formatLocalTime(createdAtUtc, utcOffsetMinutes, locale),
  ];
  return renderDocumentShell({ title: compact(titleParts).join(', '), sheets: [sheet] }, options);
}
