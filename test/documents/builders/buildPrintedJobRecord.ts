import { range } from 'es-toolkit';

import type { JobRecord } from '../../../src/domain/job/jobRecord';
import { buildChangeOrder, buildTerms } from '../../builders/buildChangeOrder';
import { buildJob, buildJobRecord } from '../../builders/buildJob';
import { buildPhoto } from '../../builders/buildPhoto';
import { buildProfile } from '../../builders/buildProfile';

export const LANDSCAPE = { widthPx: 4032, heightPx: 3024 };
export const PORTRAIT = { widthPx: 3024, heightPx: 4032 };

export const PRINTED_PROFILE = buildProfile({
  address: '418 Mill Street, Kingston, NY 12401',
  phone: '(845) 555-0142',
  email: 'office@ridgeline.example',
  licenseNumber: 'HIC-204718',
});

/** An ordinary change order: a description of two lines and three cost lines, for 207.50. */
const ORDINARY_TERMS = buildTerms({
  description:
    'Replace rotten sheathing found under the north valley, and fit new underlayment over it.',
  materials: [
    { name: 'Plywood sheet', qty: 2, unitCostMinor: 1250 },
    { name: 'Ring-shank nails', qty: 1, unitCostMinor: 1250 },
  ],
});

/** Builds a job with every printed field, and `itemCount` pending change orders of one photo each. */
export function buildPrintedJobRecord(changeOrderCount: number, terms = ORDINARY_TERMS): JobRecord {
  const photos = range(changeOrderCount).map(() =>
    buildPhoto({ kind: 'unexpected', caption: 'Soft decking beside the chimney', ...LANDSCAPE }),
  );
  return buildJobRecord({
    job: buildJob({
      title: 'Roof replacement',
      siteLabel: 'Main house',
      address: '27 Orchard Lane, Hurley, NY 12443',
      reference: 'Claim 88-20417',
      originalPriceMinor: 1_480_000,
    }),
    photos,
    changeOrders: photos.map((photo, index) =>
      buildChangeOrder({ number: index + 1, terms, photoIds: [photo.id] }),
    ),
  });
}
