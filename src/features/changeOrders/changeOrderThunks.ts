import type { ChangeOrder } from '../../domain/changeOrder/changeOrder';
import {
  buildChangeOrderEdit,
  type ChangeOrderInput,
} from '../../domain/changeOrder/changeOrderEdit';
import {
  addChangeOrder,
  applyCancellation,
  applyEdit,
  type CancelledStatus,
} from '../../domain/changeOrder/changeOrderTransitions';
import { getById } from '../../domain/job/jobRecord';
import type { AppThunk } from '../../store/createAppStore';
import { updateJobRecord } from '../../store/jobRecordThunks';

/** Adds a pending change order with the job's next number. An `input.id` that is stored already is refused. */
export function createChangeOrder(
  jobId: string,
  input: ChangeOrderInput & { id?: string },
): AppThunk<Promise<ChangeOrder>> {
  return async (dispatch, _getState, { services }) => {
    const id = input.id ?? services.crypto.randomUUID();
    const createdAt = services.clock.getCurrentTime().timeUtc;
    const { locale } = services.system.getLocaleInfo();
    const savedRecord = await dispatch(
      updateJobRecord(jobId, (record) =>
        addChangeOrder(record, { ...buildChangeOrderEdit(record, input, locale), id, createdAt }),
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
    const { locale } = services.system.getLocaleInfo();
    await dispatch(
      updateJobRecord(jobId, (record) =>
        applyEdit(record, changeOrderId, buildChangeOrderEdit(record, input, locale)),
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
