import { difference } from 'es-toolkit';
import type { Certificate } from '../certificate/certificate';
import { type JobRecord, listFilePaths } from '../job/jobRecord';
import { describePhoto } from '../photo/describePhoto';
import type { Photo } from '../photo/photo';
import { getTranslator } from '../text/translation';

/** Something of a job whose file is absent or unreadable. */
export type MissingItem =
  | { type: 'photo' | 'photoCopy'; photo: Photo }
  | { type: 'certificate'; version: number }
  | { type: 'otherFile' };

function listCopyPaths({ displayFilePath, thumbnailFilePath }: Photo): string[] {
  return [displayFilePath, thumbnailFilePath];
}

function listPdfPaths({ pdf, textPdf }: Certificate): string[] {
  return [pdf.pdfPath, textPdf.pdfPath];
}

/** Lists what the files at `missingPaths` belong to. Paths that `record` lacks are ignored. */
export function listMissingItems(
  record: JobRecord,
  missingPaths: readonly string[],
): MissingItem[] {
  const pathSet = new Set(missingPaths);
  const isMissing = (path: string): boolean => pathSet.has(path);
  const photoItems = record.photos.flatMap((photo): MissingItem[] => {
    if (isMissing(photo.filePath)) return [{ type: 'photo', photo }];
    return listCopyPaths(photo).some(isMissing) ? [{ type: 'photoCopy', photo }] : [];
  });
  const certificateItems = record.certificates
    .filter((certificate) => listPdfPaths(certificate).some(isMissing))
    .map(({ payload }): MissingItem => ({ type: 'certificate', version: payload.content.version }));
  const otherPaths = difference(listFilePaths(record).filter(isMissing), [
    ...record.photos.flatMap((photo) => [photo.filePath, ...listCopyPaths(photo)]),
    ...record.certificates.flatMap(listPdfPaths),
  ]);
  const otherItems = otherPaths.map((): MissingItem => ({ type: 'otherFile' }));
  return [...photoItems, ...certificateItems, ...otherItems];
}

export function describeMissingItem(item: MissingItem, locale: string): string {
  const t = getTranslator(locale);
  if (item.type === 'otherFile') return t('An attached file');
  if (item.type === 'certificate') {
    return t('PDF of certificate version {version}', { version: item.version });
  }
  const photo = describePhoto(item.photo, locale);
  return item.type === 'photo' ? photo : t('{photo} (small copy only)', { photo });
}
