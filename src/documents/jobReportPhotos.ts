import type { SafeHtml } from '@remix-run/html-template';
import { compact } from 'es-toolkit';
import { createPhotoSnapshot, type Photo, PHOTO_KIND_LABELS } from '../domain/photo/photo';
import { REPORT_SECTION_LABELS } from '../domain/report/reportSelection';
import type { ReportEntry, ReportVolume } from '../domain/report/reportVolumes';
import { getTranslator, type Translator } from '../domain/text/translation';
import type { DocumentOptions } from './documentInputs';
import { renderSection } from './parts/blockFlow';
import { renderPhotoRow, type TitledPhoto } from './parts/photoRow';

/** Two rows of this height fit on a page. */
const MAX_PHOTO_HEIGHT_PX = 310;

function formatPhotoTitle(entry: ReportEntry, photo: Photo, t: Translator): string {
  if (entry.section !== 'pairs') {
    const { kind, reading } = photo.stamp;
    // A reading's label names a stage of the work, which says nothing about damage.
    return compact([t(PHOTO_KIND_LABELS[kind]), kind === 'progress' && reading?.label]).join(': ');
  }
  const { numberText: number, before, after } = entry.pair;
  if (photo === after) return t('Pair {number}: After', { number });
  if (photo !== before) return t('Pair {number}: Earlier After', { number });
  return after
    ? t('Pair {number}: Before', { number })
    : t('Pair {number}: Before only', { number });
}

export function renderReportPhotoRow(
  photos: readonly TitledPhoto[],
  options: DocumentOptions,
): SafeHtml {
  return renderPhotoRow(photos, MAX_PHOTO_HEIGHT_PX, options);
}

export function renderPhotoSection(
  { entries }: ReportVolume,
  section: 'pairs' | 'otherPhotos',
  options: DocumentOptions,
): SafeHtml | null {
  const t = getTranslator(options.locale);
  const rows = entries
    .filter((entry) => entry.section === section)
    .map((entry) =>
      entry.photos.map((photo) => ({
        title: formatPhotoTitle(entry, photo, t),
        photo: createPhotoSnapshot(photo),
      })),
    );
  return renderSection(
    t(REPORT_SECTION_LABELS[section]),
    rows.map((row) => renderReportPhotoRow(row, options)),
  );
}
