import { isEqual, zipObject } from 'es-toolkit';

import { hashPayload } from '../../../crypto/hash';
import { sealSignature } from '../../../crypto/signatureSeal';
import { type ChangeOrder, filterByStatus } from '../../../domain/changeOrder/changeOrder';
import type { ChangeOrderReview } from '../../../domain/changeOrder/changeOrderContent';
import { buildChangeOrderReview } from '../../../domain/changeOrder/changeOrderReview';
import { canCountersign, findSignedReview } from '../../../domain/changeOrder/signedReview';
import { UserFacingError } from '../../../domain/errors';
import { getById } from '../../../domain/job/jobRecord';
import {
  assertSignerRole,
  type Signature,
  type SignatureInput,
} from '../../../domain/signature/signature';
import type { AppThunk } from '../../../store/createAppStore';
import { loadJobRecord, updateJobRecord } from '../../../store/jobRecordThunks';
import { selectProfile } from '../../../store/sessionSlice';

/** Authorizes the change orders of `review`, unless the job has changed since the client saw it. */
export function signChangeOrders(
  review: ChangeOrderReview,
  input: SignatureInput,
): AppThunk<Promise<Signature>> {
  return async (dispatch, getState, { services, storage }) => {
    assertSignerRole(input, 'client');
    const { signingKey } = storage.unlocked;
    const jobId = review.summary.job.id;
    const changeOrderIds = new Set(
      review.changeOrderContents.map(({ changeOrderId }) => changeOrderId),
    );
    const contents = [review.summary, ...review.changeOrderContents];
    const signedContentHashes = await Promise.all(
      contents.map((content) => hashPayload(services, content)),
    );
    const signature = await sealSignature(services, signingKey, input, {
      jobId,
      signedContentHashes,
    });

    await dispatch(
      updateJobRecord(jobId, (record) => {
        const items = filterByStatus(record.changeOrders, 'pending').filter(({ id }) =>
          changeOrderIds.has(id),
        );
        const currentReview = buildChangeOrderReview(
          record,
          items,
          selectProfile(getState()),
          signingKey.keyFingerprint,
        );
        if (!isEqual(review, currentReview)) {
          throw new UserFacingError(`review differs from the current record of job ${jobId}`, {
            userMessage:
              'These change orders were edited after they were shown. Review them again before signing.',
          });
        }
        return {
          ...record,
          changeOrders: record.changeOrders.map((changeOrder): ChangeOrder =>
            changeOrderIds.has(changeOrder.id)
              ? { ...changeOrder, status: 'authorized', signatureId: signature.id }
              : changeOrder,
          ),
          signatures: [...record.signatures, signature],
          signedContents: { ...record.signedContents, ...zipObject(signedContentHashes, contents) },
        };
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
    assertSignerRole(input, 'contractor');
    const { signatures } = await dispatch(loadJobRecord(jobId));
    const { signedContentHashes } = getById(signatures, clientSignatureId).payload;
    const signature = await sealSignature(services, storage.unlocked.signingKey, input, {
      jobId,
      signedContentHashes,
    });

    await dispatch(
      updateJobRecord(jobId, (record) => {
        const signedReview = findSignedReview(record, clientSignatureId);
        if (!signedReview || !canCountersign(signedReview)) {
          throw new UserFacingError(`Signature ${clientSignatureId} cannot be countersigned`, {
            userMessage:
              'These change orders are already countersigned, or are no longer authorized.',
          });
        }
        return {
          ...record,
          changeOrders: record.changeOrders.map((changeOrder) =>
            changeOrder.signatureId === clientSignatureId
              ? { ...changeOrder, contractorSignatureId: signature.id }
              : changeOrder,
          ),
          signatures: [...record.signatures, signature],
        };
      }),
    );
    return signature;
  };
}
