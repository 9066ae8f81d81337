import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import { SignatureImage } from '../../../common/signaturePad/SignatureImage';
import { formatChangeOrderNumbers } from '../../../documents/referenceText';
import { filterByStatus } from '../../../domain/changeOrder/changeOrder';
import { canCountersign, findSignedReview } from '../../../domain/changeOrder/signedReview';
import { Header } from '../../../ui/Header';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { CountersignButton } from './CountersignButton';
import { NothingToSignScreen } from './NothingToSignScreen';
import { ReviewList } from './ReviewList';
import { SignedScreen } from './SignedScreen';

/** Shows the contractor exactly what the client signed, and takes a countersignature for it. */
export function CountersignScreen(): ReactNode {
  const { signatureId = '' } = useLocalSearchParams<{ signatureId?: string }>();
  const signedReview = findSignedReview(useJobRecord(), signatureId);
  if (signedReview?.contractorSignature) return <SignedScreen signedReview={signedReview} />;
  if (!signedReview || !canCountersign(signedReview)) return <NothingToSignScreen />;

  const { review, changeOrders, clientSignature } = signedReview;
  const voidedNumbers = filterByStatus(changeOrders, 'voided').map(({ number }) => number);
  return (
    <Screen
      isScrollable={false}
      header={<Header title="What the client signed" onBack={navigateBack} />}
      footer={<CountersignButton variant="primary" clientSignatureId={signatureId} />}
    >
      <ReviewList
        review={review}
        footer={
          <Section title="Signed by the client" gap="md">
            <SignatureImage signature={clientSignature.payload} />
            {voidedNumbers.length > 0 && (
              <Notice
                tone="warning"
                message={`Voided since then: ${formatChangeOrderNumbers(voidedNumbers)}. Countersigning does not undo that.`}
              />
            )}
          </Section>
        }
      />
    </Screen>
  );
}
