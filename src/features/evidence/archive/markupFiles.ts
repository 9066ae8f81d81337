import { renderMarkupSvg } from '../../../documents/parts/markupSvg';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { getPhotoBasePath } from './archivePaths';

/** Lists an SVG for each marked-up photo, which a browser shows over the exported original. */
export function listMarkupFiles({ photos }: JobRecord): { path: string; text: string }[] {
  return photos.flatMap((photo, index) => {
    if (photo.markup.length === 0) return [];
    const basePath = getPhotoBasePath(photo, index);
    const svg = renderMarkupSvg(photo.markup, photo.stamp, `../${basePath}.jpg`);
    return { path: `${basePath}.svg`, text: String(svg) };
  });
}
