import type { CertificateContent } from '../../src/domain/certificate/certificate';
import {
  buildCertificateContent,
  type CertificateOptions,
} from '../../src/domain/certificate/certificateContent';
import { listCompletePairs } from '../../src/domain/certificate/certificatePhotos';
import type { JobRecord } from '../../src/domain/job/jobRecord';
import type { PhotoStamp } from '../../src/domain/photo/photo';
import type { CompletePhotoPair } from '../../src/domain/photo/photoPair';
import { buildPhoto } from './buildPhoto';
import { buildProfile } from './buildProfile';
import { KEY_FINGERPRINT } from './constants';

/** Builds the next content of `record`: by default with its first pair, or else a work sign-off. */
export function buildContentOf(
  record: JobRecord,
  overrides: Partial<CertificateOptions> = {},
): CertificateContent {
  const options = {
    pair: listCompletePairs(record)[0] ?? null,
    texts: { workSummary: '', warranty: '', outstandingItems: '' },
    completedOn: '2027-03-01',
    ...overrides,
  };
  return buildCertificateContent(record, options, buildProfile(), KEY_FINGERPRINT);
}

export function buildPhotoPair(overrides: Partial<PhotoStamp> = {}): CompletePhotoPair {
  const pairId = crypto.randomUUID();
  return {
    id: pairId,
    before: buildPhoto({ kind: 'before', pairId, ...overrides }),
    after: buildPhoto({ kind: 'after', pairId, ...overrides }),
    numberText: '1',
    earlierAfters: [],
  };
}
