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
  type ApprovalDetails,
  listApprovalScopes,
  removeApprovalNote,
} from '../../../domain/changeOrder/approvalNotes';
import { filterByIds } from '../../../domain/changeOrder/changeOrder';
import { authorizeOnPaper } from '../../../domain/changeOrder/paperAuthorization';
import type { SentReview } from '../../../domain/changeOrder/sentContent';
import type { Signature } from '../../../domain/signature/signature';
import type { AppThunk } from '../../../store/createAppStore';
import { loadJobRecord, updateJobRecord } from '../../../store/jobRecordThunks';

/**
 * Authorizes exactly what was sent, with the pages that the client returned. With
 * `shouldKeepEdits`, the difference that each later edit made becomes a new pending change order.
 */
export function signChangeOrdersOnPaper(
  { delivery, review }: SentReview,
  values: PaperSignatureValues,
  shouldKeepEdits: boolean,
): AppThunk<Promise<Signature>> {
  return async (dispatch, _getState, { services, storage }) => {
    const jobId = review.summary.job.id;
    const { contentHashes } = delivery;
    const consentText = formatPaperConsent(review.summary);
    const { signatureInput, attachments, newFiles } = await dispatch(
      sealSignedPages(values, { jobId, contentHashes, consentText }),
    );
    const signature = await sealSignature(services, storage.unlocked.signingKey, signatureInput, {
      jobId,
      signedContentHashes: contentHashes,
    });
    const createRevisionIdentity = shouldKeepEdits
      ? () => ({ id: services.crypto.randomUUID(), createdAt: signatureInput.signedAtUtc })
      : null;
    const authorization = { review, signature, attachments, createRevisionIdentity };
    await dispatch(
      updateJobRecord(jobId, (record) => authorizeOnPaper(record, authorization), newFiles),
    );
    return signature;
  };
}

/** Notes one yes for all of `changeOrderIds`, and seals its screenshots to the content that was sent. */
export function saveApprovalNotes(
  jobId: string,
  changeOrderIds: readonly string[],
  details: ApprovalDetails,
  screenshots: readonly UnsealedFile[] = [],
): AppThunk {
  return async (dispatch) => {
    const currentRecord = await dispatch(loadJobRecord(jobId));
    const changeOrders = filterByIds(currentRecord.changeOrders, changeOrderIds);
    const contentHashes = listApprovalScopes(
      currentRecord,
      changeOrders,
      details.approvedOn,
    ).flatMap(({ contentHash }) => contentHash ?? []);
    const { attachments, newFiles } = await dispatch(
      sealAttachments(screenshots, { jobId, kind: 'approvalScreenshot', contentHashes }),
    );
    await dispatch(
      updateJobRecord(
        jobId,
        (record) => addApprovalNotes(record, changeOrderIds, details, attachments),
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
