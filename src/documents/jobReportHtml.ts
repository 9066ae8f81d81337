import { html, type SafeHtml } from '@remix-run/html-template';

import { hasChangedSinceIssue } from '../domain/certificate/certificateChanges';
import { findStartDate } from '../domain/certificate/certificateDates';
import { sumAuthorizedMinor } from '../domain/changeOrder/changeOrderCosts';
import { createJobSnapshot, JOB_STATUS_LABELS } from '../domain/job/job';
import type { JobRecord } from '../domain/job/jobRecord';
import { formatMoney } from '../domain/money/money';
import { getTranslator } from '../domain/text/translation';
import { formatLocalTime, getLocalDate } from '../domain/time';
import type { DocumentOptions, JobReportDocument } from './documentInputs';
import { renderAttachmentSection } from './jobReportAttachments';
import { renderChangeOrderSection } from './jobReportChangeOrders';
import { renderPairSection, renderUnpairedPhotoSections } from './jobReportPhotos';
import { renderReadingsSection } from './jobReportReadings';
import { renderDocumentShell } from './parts/documentShell';
import { type LabelledDate, renderJobDetails } from './parts/jobDetails';
import { listBusinessDetails, renderLetterhead } from './parts/letterhead';
import { AUTHORIZED_TOTAL_LABEL } from './parts/totals';

function listDates({ record, createdAtUtc, utcOffsetMinutes }: JobReportDocument): LabelledDate[] {
  return [
    { label: 'Started', date: findStartDate(record, record.job.completedOn) },
    { label: 'Completed', date: record.job.completedOn },
    { label: 'Prepared', date: getLocalDate(createdAtUtc, utcOffsetMinutes) },
  ];
}

function formatStatus(record: JobRecord, locale: string): string {
  const t = getTranslator(locale);
  return hasChangedSinceIssue(record)
    ? t('Status: Changed since issue of the certificate')
    : t('Status: {status}', { status: t(JOB_STATUS_LABELS[record.job.status]) });
}

function renderOverview(
  { job, photos, readings, changeOrders }: JobRecord,
  locale: string,
): SafeHtml {
  const t = getTranslator(locale);
  const renderFigure = (label: string, value: number | string): SafeHtml =>
    html`<div>
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`;
  const authorizedTotal = formatMoney(sumAuthorizedMinor(changeOrders), job.currency, locale);
  return html`<dl class="overview split">
    ${renderFigure('Photos', photos.length)} ${renderFigure('Readings', readings.length)}
    ${renderFigure('Change orders', changeOrders.length)}
    ${renderFigure(t(AUTHORIZED_TOTAL_LABEL), authorizedTotal)}
  </dl>`;
}

/** Renders every photo, reading and change order of a job. It never prints the job's notes. */
export function renderJobReportHtml(document: JobReportDocument, options: DocumentOptions): string {
  const { business, record, createdAtUtc, utcOffsetMinutes } = document;
  const { locale, paperSize } = options;
  const letterhead = renderLetterhead({
    businessName: business.businessName,
    detailLines: listBusinessDetails(business, options.locale),
    title: 'Job Report',
    reference: formatStatus(record, locale),
  });
  const sheet = html`
    ${letterhead} ${renderJobDetails(createJobSnapshot(record.job), listDates(document), locale)}
    ${renderOverview(record, locale)} ${renderPairSection(record, options)}
    ${renderReadingsSection(record.readings, options)}
    ${renderUnpairedPhotoSections(record, options)} ${renderChangeOrderSection(document, locale)}
    ${renderAttachmentSection(record, options)}
  `;
  return renderDocumentShell({
    title: `Job Report, ${formatLocalTime(createdAtUtc, utcOffsetMinutes, locale)}`,
    paperSize,
    sheets: [sheet],
  });
}
