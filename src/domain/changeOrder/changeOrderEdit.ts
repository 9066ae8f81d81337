import { UserFacingError } from '../errors';
import type { JobRecord } from '../job/jobRecord';
import { MAX_CHANGE_ORDER_PHOTO_COUNT } from '../limits';
import type { ChangeOrder } from './changeOrder';
import {
  calculateCostsWithinLimit,
  formatPhotoLimitMessage,
  formatTotalLimitMessage,
} from './changeOrderLimits';
import { listStoredPhotos } from './changeOrderPhotos';
import type { ChangeOrderEdit } from './changeOrderTransitions';

export type ChangeOrderInput = Pick<ChangeOrder, 'terms' | 'photoIds'>;

/** Calculates the total, drops the ids of absent photos, and throws beyond the limits of either. */
export function buildChangeOrderEdit(
  record: JobRecord,
  input: ChangeOrderInput,
  locale: string,
): ChangeOrderEdit {
  const costs = calculateCostsWithinLimit(input.terms, record.job.currency);
  if (!costs) {
    throw new UserFacingError('The total of input.terms exceeds MAX_AMOUNT_MINOR', {
      userMessage: formatTotalLimitMessage(record.job.currency, locale),
    });
  }
  const photoIds = listStoredPhotos(record, input.photoIds).map(({ id }) => id);
  if (photoIds.length > MAX_CHANGE_ORDER_PHOTO_COUNT) {
    throw new UserFacingError(`input.photoIds has too many photos: ${photoIds.length}`, {
      userMessage: formatPhotoLimitMessage(),
    });
  }
  return { terms: input.terms, photoIds, totalMinor: costs.totalMinor };
}
