import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { SignaturePadModal } from '../../../common/signaturePad/SignaturePadModal';
import type { ChangeOrderReview } from '../../../domain/changeOrder/changeOrderContent';
import { findSignedReview } from '../../../domain/changeOrder/signedReview';
import { useAppDispatch } from '../../../store/hooks';
import { ClientReviewScreen } from './ClientReviewScreen';
import { NothingToSignScreen } from './NothingToSignScreen';
import { SignedScreen } from './SignedScreen';
import { signChangeOrders } from './signingThunks';
import { usePendingReview } from './usePendingReview';

/** The review, the pad and the confirmation share one route, so Back cannot reopen a finished step. */
export function SignScreen(): ReactNode {
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  const dispatch = useAppDispatch();
  const record = useJobRecord();
  const pendingReview = usePendingReview(new Set(ids?.split(',')));
  // The review that was on screen when the pad opened. A later change to the job cannot alter it.
  const [reviewToSign, setReviewToSign] = useState<ChangeOrderReview | null>(null);
  const [signatureId, setSignatureId] = useState<string | null>(null);

  const signedReview = signatureId === null ? null : findSignedReview(record, signatureId);
  if (signedReview) return <SignedScreen signedReview={signedReview} />;

  const review = reviewToSign ?? pendingReview;
  if (!review) return <NothingToSignScreen />;
  return (
    <>
      <ClientReviewScreen review={review} onSign={() => setReviewToSign(review)} />
      {reviewToSign && (
        <SignaturePadModal
          role="client"
          defaultSignerName={reviewToSign.summary.job.clientName}
          summary="Approve the changes"
          onAccept={async (input) => {
            const signature = await dispatch(signChangeOrders(reviewToSign, input));
            setSignatureId(signature.id);
          }}
          onCancel={() => setReviewToSign(null)}
        />
      )}
    </>
  );
}
