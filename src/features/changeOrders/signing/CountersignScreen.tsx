import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import { getNumberValues } from '../../../documents/changeOrderWording';
import { filterByStatus } from '../../../domain/changeOrder/changeOrder';
import { getReviewLocale } from '../../../domain/changeOrder/changeOrderContent';
import { canCountersign, findSignedReview } from '../../../domain/changeOrder/signedReview';
import { Header } from '../../../ui/Header';
import { LocaleContext, useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SignatureView } from '../SignatureView';
import { CountersignButtons } from './CountersignButtons';
import { NothingToSignScreen } from './NothingToSignScreen';
import { ReviewList } from './ReviewList';
import { SignedScreen } from './SignedScreen';

/** Shows the contractor exactly what the client signed, and takes a countersignature for it. */
export function CountersignScreen(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { signatureId = '' } = useLocalSearchParams<{ signatureId?: string }>();
  const signedReview = findSignedReview(useJobRecord(), signatureId);
  if (signedReview?.contractorSignature) return <SignedScreen signedReviews={[signedReview]} />;
  if (!signedReview || !canCountersign(signedReview)) return <NothingToSignScreen />;

  const { review, changeOrders, clientSignature } = signedReview;
  const voidedNumbers = filterByStatus(changeOrders, 'voided').map(({ number }) => number);
  const signatureSection = (
    <Section title={t('Signed by the client')} gap="md">
      <SignatureView signature={clientSignature} />
      {voidedNumbers.length > 0 && (
        <Notice
          tone="warning"
          message={t(
            'Voided since then: {count, plural, one {change order} other {change orders}} {numbers}. Countersigning does not undo that.',
            getNumberValues(voidedNumbers),
          )}
        />
      )}
    </Section>
  );
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('What the client signed')} onBack={navigateBack} />}
      footer={<CountersignButtons variant="primary" signedReviews={[signedReview]} />}
    >
      <LocaleContext value={getReviewLocale(review.summary, locale)}>
        <ReviewList
          review={review}
          footer={<LocaleContext value={locale}>{signatureSection}</LocaleContext>}
        />
      </LocaleContext>
    </Screen>
  );
}
