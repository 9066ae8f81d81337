import type { ChangeOrder } from '../../domain/changeOrder';
import { calculateCosts } from '../../domain/changeOrderCosts';
import { getById } from '../../domain/jobRecord';
import type { AppThunk } from '../../store/createAppStore';
import { updateJobRecord } from '../../store/jobRecordThunks';

export type ChangeOrderInput = Pick<ChangeOrder, 'terms' | 'photoIds'>;

/** Adds a pending item with the job's next number. */
export function createChangeOrder(
  jobId: string,
  { terms, photoIds }: ChangeOrderInput,
): AppThunk<Promise<ChangeOrder>> {
  return async (dispatch, _getState, { services }) => {
    const id = services.crypto.randomUUID();
    const savedRecord = await dispatch(
      updateJobRecord(jobId, (record) => {
        const changeOrder: ChangeOrder = {
          id,
          number: record.changeOrders.length + 1,
          terms,
          photoIds,
          totalMinor: calculateCosts(terms, record.job.currency).totalMinor,
          status: 'pending',
          signatureId: null,
          contractorSignatureId: null,
          approvalNote: null,
          closure: null,
          createdAt: services.clock.getCurrentTime().timeUtc,
        };
        return { ...record, changeOrders: [...record.changeOrders, changeOrder] };
      }),
    );
    return getById(savedRecord.changeOrders, id);
  };
}
