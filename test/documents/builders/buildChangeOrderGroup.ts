import type { ChangeOrderGroup } from '../../../src/documents/documentInputs';
import { buildChangeOrderReview } from '../../../src/domain/changeOrder/changeOrderReview';
import { getById, type JobRecord } from '../../../src/domain/job/jobRecord';
import { KEY_FINGERPRINT } from '../../builders/constants';
import { PRINTED_PROFILE } from './buildPrintedJobRecord';

/** Builds one group of all the change orders of `record`. It is unsigned by default. */
export function buildChangeOrderGroup(
  record: JobRecord,
  overrides: Partial<ChangeOrderGroup> = {},
): ChangeOrderGroup {
  const review = buildChangeOrderReview(
    record,
    record.changeOrders,
    PRINTED_PROFILE,
    KEY_FINGERPRINT,
  );
  return {
    summary: review.summary,
    entries: review.changeOrderContents.map((content) => ({
      content,
      changeOrder: getById(record.changeOrders, content.changeOrderId),
    })),
    clientSignature: null,
    contractorSignature: null,
    ...overrides,
  };
}
