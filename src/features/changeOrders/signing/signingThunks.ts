import { hashPayload } from '../../../crypto/hash';
import { sealSignature } from '../../../crypto/signatureSeal';
import {
  addCountersignature,
  assertReviewIsCurrent,
  authorizeChangeOrders,
} from '../../../domain/changeOrder/authorization';
import {
  type ChangeOrderReview,
  listReviewContents,
} from '../../../domain/changeOrder/changeOrderContent';
import { getById } from '../../../domain/job/jobRecord';
import type { Signature, SignatureInput } from '../../../domain/signature/signature';
import type { AppThunk } from '../../../store/createAppStore';
import { loadJobRecord, updateJobRecord } from '../../../store/jobRecordThunks';
import { selectProfile } from '../../../store/sessionSlice';

/** Authorizes the change orders of `review`, unless the job has changed since the client saw it. */
export function signChangeOrders(
  review: ChangeOrderReview,
  input: SignatureInput,
): AppThunk<Promise<Signature>> {
  return async (dispatch, getState, { services, storage }) => {
    const { signingKey } = storage.unlocked;
    const jobId = review.summary.job.id;
    const signedContentHashes = await Promise.all(
      listReviewContents(review).map((content) => hashPayload(services, content)),
    );
    const signature = await sealSignature(services, signingKey, input, {
      jobId,
      signedContentHashes,
    });
    await dispatch(
      updateJobRecord(jobId, (record) => {
        assertReviewIsCurrent(record, review, selectProfile(getState()), signingKey.keyFingerprint);
        return authorizeChangeOrders(record, review, signature);
      }),
    );
    return signature;
  };
}

/** Seals the contractor's signature to the hashes that the client signed. No status changes. */
export function countersignChangeOrders(
  jobId: string,
  clientSignatureId: string,
  input: SignatureInput,
): AppThunk<Promise<Signature>> {
  return async (dispatch, _getState, { services, storage }) => {
    const { signatures } = await dispatch(loadJobRecord(jobId));
    const { signedContentHashes } = getById(signatures, clientSignatureId).payload;
    const signature = await sealSignature(services, storage.unlocked.signingKey, input, {
      jobId,
      signedContentHashes,
    });
    await dispatch(
      updateJobRecord(jobId, (record) => addCountersignature(record, clientSignatureId, signature)),
    );
    return signature;
  };
}
