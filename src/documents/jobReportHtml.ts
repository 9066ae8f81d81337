import { html } from '@remix-run/html-template';

import { createJobSnapshot, JOB_STATUS_LABELS } from '../domain/job';
import { formatLocalTime, getLocalDate } from '../domain/time';
import type { DocumentOptions, JobReportDocument } from './documentInputs';
import { renderChangeOrderSection, renderJobTotals } from './jobReportChangeOrders';
import { renderPhotoSections } from './jobReportPhotos';
import { renderReadingsSection } from './jobReportReadings';
import { renderDocumentShell } from './parts/documentShell';
import { type DateFact, renderJobFacts } from './parts/jobFacts';
import { listBusinessDetails, renderLetterhead } from './parts/letterhead';
import { renderSealNote } from './parts/sealNote';

function listDates({ record, createdAtUtc, utcOffsetMinutes }: JobReportDocument): DateFact[] {
  const firstStamp = record.photos[0]?.stamp;
  const startedOn = firstStamp
    ? getLocalDate(firstStamp.capturedAtUtc, firstStamp.utcOffsetMinutes)
    : null;
  return [
    { label: 'Started', date: startedOn },
    { label: 'Completed', date: record.job.completedOn },
    { label: 'Prepared', date: getLocalDate(createdAtUtc, utcOffsetMinutes) },
  ];
}

/** A restored job can hold photos and signatures that another phone's key sealed. */
function listKeyFingerprints({ record, keyFingerprint }: JobReportDocument): string[] {
  return [
    keyFingerprint,
    ...record.photos.map(({ stamp }) => stamp.keyFingerprint),
    ...record.signatures.map(({ payload }) => payload.keyFingerprint),
  ];
}

/** Renders every photo, reading and change order of a job. It never prints the job's notes. */
export function renderJobReportHtml(document: JobReportDocument, options: DocumentOptions): string {
  const { business, record, createdAtUtc, utcOffsetMinutes } = document;
  const { locale, paperSize } = options;
  const letterhead = renderLetterhead({
    businessName: business.businessName,
    details: listBusinessDetails(business),
    title: 'Job Report',
    reference: `Status: ${JOB_STATUS_LABELS[record.job.status]}`,
  });
  const sheet = html`
    ${letterhead} ${renderJobFacts(createJobSnapshot(record.job), listDates(document), locale)}
    ${renderPhotoSections(record, options)} ${renderReadingsSection(record.readings, options)}
    ${renderChangeOrderSection(document, locale)}
    <div class="unbroken">
      ${renderJobTotals(record, locale)} ${renderSealNote(listKeyFingerprints(document))}
    </div>
  `;
  return renderDocumentShell({
    title: `Job Report, ${formatLocalTime(createdAtUtc, utcOffsetMinutes, locale)}`,
    paperSize,
    sheets: [sheet],
  });
}
