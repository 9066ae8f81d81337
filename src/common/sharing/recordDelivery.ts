import { hashPayload } from '../../crypto/hash';
import {
  addDelivery,
  type Delivery,
  type DeliverySubject,
  removeDeliveries,
} from '../../domain/approval/delivery';
import type { JobRecord } from '../../domain/job/jobRecord';
import { yieldToUi } from '../../services/yieldToUi';
import type { AppThunk } from '../../store/createAppStore';
import { updateJobRecord } from '../../store/jobRecordThunks';

export type DeliveryOutcome = Pick<Delivery, 'route' | 'isConfirmed'>;

/** Records that `subjects` have just been sent in one document, and resolves the deliveries' ids. */
export function recordDelivery(
  jobId: string,
  subjects: readonly DeliverySubject[],
  outcome: DeliveryOutcome,
): AppThunk<Promise<string[]>> {
  return async (dispatch, _getState, { services }) => {
    if (subjects.length === 0) return [];
    const { timeUtc: sentAtUtc, utcOffsetMinutes } = services.clock.getCurrentTime();
    const additions: { subject: DeliverySubject; delivery: Delivery }[] = [];
    for (const subject of subjects) {
      await yieldToUi();
      const { purpose, totalMinor, contents } = subject;
      const contentHashes = await Promise.all(
        contents.map((content) => hashPayload(services, content)),
      );
      const id = services.crypto.randomUUID();
      additions.push({
        subject,
        delivery: {
          ...outcome,
          id,
          purpose,
          contentHashes,
          totalMinor,
          sentAtUtc,
          utcOffsetMinutes,
        },
      });
    }
    await dispatch(
      updateJobRecord(jobId, (record) =>
        additions.reduce(
          (result, { delivery, subject }) => addDelivery(result, delivery, subject),
          record,
        ),
      ),
    );
    return additions.map(({ delivery }) => delivery.id);
  };
}

export function deleteDeliveries(
  jobId: string,
  deliveryIds: readonly string[],
): AppThunk<Promise<JobRecord>> {
  return updateJobRecord(jobId, (record) => removeDeliveries(record, deliveryIds));
}
