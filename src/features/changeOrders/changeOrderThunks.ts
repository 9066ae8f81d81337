import type { ChangeOrder } from '../../domain/changeOrder/changeOrder';
import {
  calculateCostsWithinLimit,
  formatPhotoLimitMessage,
  formatTotalLimitMessage,
} from '../../domain/changeOrder/changeOrderLimits';
import { listStoredPhotos } from '../../domain/changeOrder/changeOrderPhotos';
import {
  addChangeOrder,
  applyCancellation,
  applyEdit,
  type CancelledStatus,
  type ChangeOrderEdit,
} from '../../domain/changeOrder/changeOrderTransitions';
import { UserFacingError } from '../../domain/errors';
import { getById, type JobRecord } from '../../domain/job/jobRecord';
import { MAX_CHANGE_ORDER_PHOTO_COUNT } from '../../domain/limits';
import type { Services } from '../../services/Services';
import type { AppThunk } from '../../store/createAppStore';
import { updateJobRecord } from '../../store/jobRecordThunks';

export type ChangeOrderInput = Pick<ChangeOrder, 'terms' | 'photoIds'>;

/** Calculates the total, drops the ids of absent photos, and throws beyond the limits of either. */
function buildEdit(
  { system }: Services,
  record: JobRecord,
  input: ChangeOrderInput,
): ChangeOrderEdit {
  const costs = calculateCostsWithinLimit(input.terms, record.job.currency);
  if (!costs) {
    throw new UserFacingError('The total of input.terms exceeds MAX_AMOUNT_MINOR', {
      userMessage: formatTotalLimitMessage(record.job.currency, system.getLocaleInfo().locale),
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

/** Adds a pending change order with the job's next number. An `input.id` that is stored already is refused. */
export function createChangeOrder(
  jobId: string,
  input: ChangeOrderInput & { id?: string },
): AppThunk<Promise<ChangeOrder>> {
  return async (dispatch, _getState, { services }) => {
    const id = input.id ?? services.crypto.randomUUID();
    const createdAt = services.clock.getCurrentTime().timeUtc;
    const savedRecord = await dispatch(
      updateJobRecord(jobId, (record) =>
        addChangeOrder(record, { ...buildEdit(services, record, input), id, createdAt }),
      ),
    );
    return getById(savedRecord.changeOrders, id);
  };
}

export function editChangeOrder(
  jobId: string,
  changeOrderId: string,
  input: ChangeOrderInput,
): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(
      updateJobRecord(jobId, (record) =>
        applyEdit(record, changeOrderId, buildEdit(services, record, input)),
      ),
    );
  };
}

/** Declines or voids a change order. `reason` may be empty only for a decline. */
export function cancelChangeOrder(
  jobId: string,
  changeOrderId: string,
  status: CancelledStatus,
  reason: string,
): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const { timeUtc: cancelledAtUtc, utcOffsetMinutes } = services.clock.getCurrentTime();
    const cancellation = { reason, cancelledAtUtc, utcOffsetMinutes };
    await dispatch(
      updateJobRecord(jobId, (record) =>
        applyCancellation(record, changeOrderId, status, cancellation),
      ),
    );
  };
}
