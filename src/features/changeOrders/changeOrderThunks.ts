import type { ApprovalNote, ChangeOrder } from '../../domain/changeOrder/changeOrder';
import {
  calculateCostsWithinLimit,
  formatTotalLimitMessage,
  formatPhotoLimitMessage,
} from '../../domain/changeOrder/changeOrderLimits';
import { listStoredPhotos } from '../../domain/changeOrder/changeOrderPhotos';
import {
  applyApprovalNote,
  applyCancellation,
  applyEdit,
  type ChangeOrderEdit,
  type CancelledStatus,
} from '../../domain/changeOrder/changeOrderTransitions';
import { UserFacingError } from '../../domain/errors';
import { getById, type JobRecord, replaceById } from '../../domain/job/jobRecord';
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
    const savedRecord = await dispatch(
      updateJobRecord(jobId, (record) => {
        if (record.changeOrders.some((changeOrder) => changeOrder.id === id)) {
          throw new UserFacingError(`Change order ${id} is already stored`, {
            userMessage: 'This change order is already saved. Find it on the Unexpected tab.',
          });
        }
        const changeOrder: ChangeOrder = {
          ...buildEdit(services, record, input),
          id,
          number: record.changeOrders.length + 1,
          status: 'pending',
          signatureId: null,
          contractorSignatureId: null,
          approvalNote: null,
          cancellation: null,
          createdAt: services.clock.getCurrentTime().timeUtc,
        };
        return { ...record, changeOrders: [...record.changeOrders, changeOrder] };
      }),
    );
    return getById(savedRecord.changeOrders, id);
  };
}

function updateChangeOrder(
  jobId: string,
  changeOrderId: string,
  update: (changeOrder: ChangeOrder, record: JobRecord, services: Services) => ChangeOrder,
): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(
      updateJobRecord(jobId, (record) => {
        const changeOrder = update(getById(record.changeOrders, changeOrderId), record, services);
        return { ...record, changeOrders: replaceById(record.changeOrders, changeOrder) };
      }),
    );
  };
}

export function editChangeOrder(
  jobId: string,
  changeOrderId: string,
  input: ChangeOrderInput,
): AppThunk {
  return updateChangeOrder(jobId, changeOrderId, (changeOrder, record, services) =>
    applyEdit(changeOrder, buildEdit(services, record, input)),
  );
}

/** A null `approvalNote` removes the note. */
export function saveApprovalNote(
  jobId: string,
  changeOrderId: string,
  approvalNote: ApprovalNote | null,
): AppThunk {
  return updateChangeOrder(jobId, changeOrderId, (changeOrder) =>
    applyApprovalNote(changeOrder, approvalNote),
  );
}

/** Declines or voids a change order. `reason` may be empty only for a decline. */
export function cancelChangeOrder(
  jobId: string,
  changeOrderId: string,
  status: CancelledStatus,
  reason: string,
): AppThunk {
  return updateChangeOrder(jobId, changeOrderId, (changeOrder, _record, { clock }) => {
    const { timeUtc, utcOffsetMinutes } = clock.getCurrentTime();
    return applyCancellation(changeOrder, status, {
      reason,
      cancelledAtUtc: timeUtc,
      utcOffsetMinutes,
    });
  });
}
