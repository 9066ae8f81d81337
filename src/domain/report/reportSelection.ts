import type { JobRecord } from '../job/jobRecord';
import { listPhotoPairs } from '../photo/photoPair';
import { defineMessage } from '../text/translation';

export const REPORT_SECTION_LABELS = {
  pairs: defineMessage('Before and after'),
  otherPhotos: defineMessage('Progress and other photos'),
  readings: defineMessage('Readings'),
  changeOrders: defineMessage('Change orders'),
  attachments: defineMessage('Returned by the client'),
};

export type ReportSection = keyof typeof REPORT_SECTION_LABELS;

export const REPORT_SECTIONS = Object.keys(REPORT_SECTION_LABELS) as ReportSection[];

/** A photo prints only when both it and its section are selected. */
export interface ReportSelection {
  sections: readonly ReportSection[];
  photoIds: ReadonlySet<string>;
}

/** Selects everything except earlier Afters and photos that were removed from a change order's form. */
export function createDefaultSelection({ photos, changeOrders }: JobRecord): ReportSelection {
  const photoIds = [
    ...listPhotoPairs(photos).flatMap(({ before, after }) =>
      after ? [before.id, after.id] : before.id,
    ),
    ...photos.filter(({ stamp }) => stamp.kind === 'progress').map(({ id }) => id),
    ...changeOrders.flatMap((changeOrder) => changeOrder.photoIds),
  ];
  return { sections: REPORT_SECTIONS, photoIds: new Set(photoIds) };
}
