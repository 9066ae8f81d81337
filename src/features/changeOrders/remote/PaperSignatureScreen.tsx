import { useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { PaperSignatureForm } from '../../../common/attachment/PaperSignatureForm';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import { getSentDate } from '../../../domain/approval/delivery';
import { filterPendingByIds } from '../../../domain/changeOrder/changeOrder';
import {
  listSentIds,
  listSignableReviews,
  type SentReview,
} from '../../../domain/changeOrder/sentContent';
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

interface SentReviewFormProps {
  sentReviews: readonly SentReview[];
  onSigned: (signatures: Signature[]) => void;
}

function SentReviewForm({ sentReviews, onSigned }: SentReviewFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { job, changeOrders } = useJobRecord();
  // A page is sealed to what is ticked, so the app never guesses among several sends.
  const [selectedReviews, setSelectedReviews] = useState(
    sentReviews.length === 1 ? sentReviews : [],
  );
  const [shouldKeepEdits, setShouldKeepEdits] = useState(true);
  const count = filterPendingByIds(changeOrders, selectedReviews.flatMap(listSentIds)).length;
  const sentDates = selectedReviews.map(({ delivery }) => getSentDate(delivery));
  return (
    <PaperSignatureForm
      defaultSignerName={job.clientName}
      sentOn={sentDates.sort().at(-1) ?? null}
      saveLabel={t(
        '{count, plural, =0 {Authorize} one {Authorize # change order} other {Authorize # change orders}}',
        {
          count,
        },
      )}
      onSave={(values) =>
        dispatch(signChangeOrdersOnPaper(job.id, selectedReviews, values, shouldKeepEdits))
      }
      onSaved={onSigned}
    >
      <SentReviewField
        sentReviews={sentReviews}
        value={selectedReviews}
        onChange={setSelectedReviews}
      />
      <LaterChangeNotices
        reviews={selectedReviews.map(({ review }) => review)}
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
  const [signatures, setSignatures] = useState<Signature[]>([]);

  const signedReviews = signatures.flatMap(({ id }) => findSignedReview(record, id) ?? []);
  if (signedReviews.length > 0) return <SignedScreen signedReviews={signedReviews} />;

  if (sentReviews.length === 0) {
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
      <SentReviewForm sentReviews={sentReviews} onSigned={setSignatures} />
    </UnsavedEditGate>
  );
}
