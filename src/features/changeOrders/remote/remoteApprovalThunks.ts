import type { UnsealedFile } from '../../../common/attachment/attachmentSources';
import {
  type PaperSignatureValues,
  sealAttachments,
  sealSignedPages,
} from '../../../common/attachment/sealAttachments';
import { sealSignature } from '../../../crypto/signatureSeal';
import { formatPaperConsent } from '../../../documents/changeOrderWording';
import {
  addApprovalNotes,
  type ApprovalInput,
  listApprovalScopes,
  removeApprovalNote,
} from '../../../domain/changeOrder/approvalNotes';
import { filterByIds } from '../../../domain/changeOrder/changeOrder';
import { authorizeOnPaper } from '../../../domain/changeOrder/paperAuthorization';
import type { SentReview } from '../../../domain/changeOrder/sentContent';
import { UserFacingError } from '../../../domain/errors';
import type { Signature } from '../../../domain/signature/signature';
import { translateMessage } from '../../../domain/text/appTranslation';
import type { AppThunk } from '../../../store/createAppStore';
import { loadJobRecord, updateJobRecord } from '../../../store/jobRecordThunks';

/**
 * Authorizes exactly what was sent, with the pages that the client returned. With
 * `shouldKeepEdits`, the difference that each later edit made becomes a new pending change order.
 */
export function signChangeOrdersOnPaper(
  jobId: string,
  sentReviews: readonly SentReview[],
  values: PaperSignatureValues,
  shouldKeepEdits: boolean,
): AppThunk<Promise<Signature[]>> {
  return async (dispatch, _getState, { services, storage }) => {
    if (sentReviews.length === 0) {
      throw new UserFacingError('sentReviews must not be empty', {
        userMessage: translateMessage('Tick what the client signed.'),
      });
    }
    const contentHashes = sentReviews.flatMap(({ delivery }) => delivery.contentHashes);
    const { signatureInput, attachments, newFiles } = await dispatch(
      sealSignedPages(values, { jobId, contentHashes }),
    );
    const signedReviews = await Promise.all(
      sentReviews.map(async ({ delivery, review }) => ({
        review,
        signature: await sealSignature(
          services,
          storage.unlocked.signingKey,
          { ...signatureInput, consentText: formatPaperConsent(review.summary) },
          { jobId, signedContentHashes: delivery.contentHashes },
        ),
      })),
    );
    const createRevisionIdentity = shouldKeepEdits
      ? () => ({ id: services.crypto.randomUUID(), createdAt: signatureInput.signedAtUtc })
      : null;
    const authorization = { signedReviews, attachments, createRevisionIdentity };
    await dispatch(
      updateJobRecord(jobId, (record) => authorizeOnPaper(record, authorization), newFiles),
    );
    return signedReviews.map(({ signature }) => signature);
  };
}

/** Notes one yes for all of `changeOrderIds`, and seals its screenshots to the content that was sent. */
export function saveApprovalNotes(
  jobId: string,
  changeOrderIds: readonly string[],
  input: ApprovalInput,
  screenshots: readonly UnsealedFile[] = [],
): AppThunk {
  return async (dispatch) => {
    const currentRecord = await dispatch(loadJobRecord(jobId));
    const changeOrders = filterByIds(currentRecord.changeOrders, changeOrderIds);
    const contentHashes = listApprovalScopes(currentRecord, changeOrders, input).flatMap(
      ({ contentHash }) => contentHash ?? [],
    );
    const { attachments, newFiles } = await dispatch(
      sealAttachments(screenshots, { jobId, kind: 'approvalScreenshot', contentHashes }),
    );
    await dispatch(
      updateJobRecord(
        jobId,
        (record) => addApprovalNotes(record, changeOrderIds, input, attachments),
        newFiles,
      ),
    );
  };
}

export function deleteApprovalNote(jobId: string, changeOrderId: string): AppThunk {
  return async (dispatch) => {
    await dispatch(updateJobRecord(jobId, (record) => removeApprovalNote(record, changeOrderId)));
  };
}
