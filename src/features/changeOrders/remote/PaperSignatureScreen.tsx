import { useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { PaperSignatureForm } from '../../../common/attachment/PaperSignatureForm';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import { getSentDate } from '../../../domain/approval/delivery';
import { filterPendingByIds } from '../../../domain/changeOrder/changeOrder';
import { listSignableReviews, type SentReview } from '../../../domain/changeOrder/sentContent';
import { findSignedReview } from '../../../domain/changeOrder/signedReview';
import type { Signature } from '../../../domain/signature/signature';
import { useAppDispatch } from '../../../store/hooks';
import { useTranslator } from '../../../ui/LocaleContext';
import { MessageScreen } from '../../../ui/MessageScreen';
import { SignedScreen } from '../signing/SignedScreen';
import { UnsavedEditGate } from '../UnsavedEditGate';
import { LaterChangeNotices } from './LaterChangeNotices';
import { signChangeOrdersOnPaper } from './remoteApprovalThunks';
import { SentReviewField } from './SentReviewField';

function listSentIds({ review }: SentReview): string[] {
  return review.changeOrderContents.map(({ changeOrderId }) => changeOrderId);
}

interface SentReviewFormProps {
  sentReviews: readonly SentReview[];
  initialReview: SentReview;
  onSigned: (signature: Signature) => void;
}

function SentReviewForm({ sentReviews, initialReview, onSigned }: SentReviewFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { job, changeOrders } = useJobRecord();
  const [sentReview, setSentReview] = useState(initialReview);
  const [shouldKeepEdits, setShouldKeepEdits] = useState(true);
  const count = filterPendingByIds(changeOrders, listSentIds(sentReview)).length;
  return (
    <PaperSignatureForm
      defaultSignerName={job.clientName}
      sentOn={getSentDate(sentReview.delivery)}
      saveLabel={t('Authorize {count, plural, one {# change order} other {# change orders}}', {
        count,
      })}
      onSave={(values) => dispatch(signChangeOrdersOnPaper(sentReview, values, shouldKeepEdits))}
      onSaved={onSigned}
    >
      <SentReviewField sentReviews={sentReviews} value={sentReview} onChange={setSentReview} />
      <LaterChangeNotices
        review={sentReview.review}
        shouldKeepEdits={shouldKeepEdits}
        onKeepEditsChange={setShouldKeepEdits}
      />
    </PaperSignatureForm>
  );
}

/** Records the page that a client signed and returned. A `changeOrderId` limits the choice of sends. */
export function PaperSignatureScreen(): ReactNode {
  const t = useTranslator();
  const { changeOrderId } = useLocalSearchParams<{ changeOrderId?: string }>();
  const record = useJobRecord();
  // Saving empties this list, and the form must stay mounted until the save has resolved.
  const [sentReviews] = useState(() =>
    listSignableReviews(record).filter(
      (sentReview) => !changeOrderId || listSentIds(sentReview).includes(changeOrderId),
    ),
  );
  const [signatureId, setSignatureId] = useState<string | null>(null);

  const signedReview = signatureId === null ? null : findSignedReview(record, signatureId);
  if (signedReview) return <SignedScreen signedReview={signedReview} />;

  const [newestReview] = sentReviews;
  if (!newestReview) {
    return (
      <MessageScreen
        headerTitle={t('Signed on paper')}
        icon={Send}
        title={t('Nothing is waiting for a signature')}
        message={t(
          'Send the change orders for approval first. Then attach the page that the client returns.',
        )}
        onBack={navigateBack}
      />
    );
  }
  return (
    <UnsavedEditGate changeOrderIds={sentReviews.flatMap(listSentIds)}>
      <SentReviewForm
        sentReviews={sentReviews}
        initialReview={newestReview}
        onSigned={({ id }) => setSignatureId(id)}
      />
    </UnsavedEditGate>
  );
}
