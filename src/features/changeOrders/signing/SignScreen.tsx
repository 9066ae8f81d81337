import { type ReactNode, useState } from 'react';
import { ClientSession } from '../../../common/clientScreen/ClientSession';
import { ClockGate } from '../../../common/clock/ClockGate';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useClientLocale } from '../../../common/locale/localeHooks';
import { navigateBack } from '../../../common/navigation/routes';
import { filterPendingByIds } from '../../../domain/changeOrder/changeOrder';
import type { ChangeOrderReview } from '../../../domain/changeOrder/changeOrderContent';
import { buildChangeOrderReview } from '../../../domain/changeOrder/changeOrderReview';
import { findSignedReview } from '../../../domain/changeOrder/signedReview';
import { useAppSelector } from '../../../store/hooks';
import { selectKeyFingerprint, selectProfile } from '../../../store/sessionSlice';
import { useLocale } from '../../../ui/LocaleContext';
import { UnsavedEditGate } from '../UnsavedEditGate';
import { useChangeOrderIds } from '../useChangeOrderIds';
import { ClientReviewScreen } from './ClientReviewScreen';
import { NothingToSignScreen } from './NothingToSignScreen';
import { ThankYouScreen } from './ThankYouScreen';

/** The review, the pad and the confirmation share one route, so Back cannot reopen a finished step. */
function ClientSigning({ review }: { review: ChangeOrderReview }): ReactNode {
  const record = useJobRecord();
  const contractorLocale = useLocale();
  const [signatureId, setSignatureId] = useState<string | null>(null);
  const signedReview = signatureId === null ? null : findSignedReview(record, signatureId);
  return (
    <ClientSession locale={useClientLocale(record.job)} onExit={navigateBack}>
      {signedReview ? (
        <ThankYouScreen signedReview={signedReview} contractorLocale={contractorLocale} />
      ) : (
        <ClientReviewScreen review={review} onSigned={({ id }) => setSignatureId(id)} />
      )}
    </ClientSession>
  );
}

/** Takes the client's signature, provided that every id in the URL names a pending change order. */
export function SignScreen(): ReactNode {
  const changeOrderIds = useChangeOrderIds();
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  // A later change to the job cannot alter what the client is reading.
  const [review] = useState(() =>
    buildChangeOrderReview(
      record,
      filterPendingByIds(record.changeOrders, changeOrderIds),
      profile,
      keyFingerprint,
    ),
  );

  if (review.changeOrderContents.length < changeOrderIds.length) return <NothingToSignScreen />;
  return (
    <UnsavedEditGate changeOrderIds={changeOrderIds}>
      <ClockGate>
        <ClientSigning review={review} />
      </ClockGate>
    </UnsavedEditGate>
  );
}
