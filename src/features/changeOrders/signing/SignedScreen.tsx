import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import { getNumberValues } from '../../../documents/changeOrderWording';
import { filterByStatus } from '../../../domain/changeOrder/changeOrder';
import { canCountersign, type SignedReview } from '../../../domain/changeOrder/signedReview';
import type { Signature } from '../../../domain/signature/signature';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SignatureView } from '../SignatureView';
import { CountersignButtons } from './CountersignButtons';
import { openSignedCopy } from './openSignedCopy';
import { SuccessBanner } from './SuccessBanner';

/** Names the change orders that `signature` left behind for the edits which it does not cover. */
function RevisionNotice({ signature }: { signature: Signature }): ReactNode {
  const t = useTranslator();
  const numbers = filterByStatus(useJobRecord().changeOrders, 'pending')
    .filter(
      ({ isRevision, createdAt }) => isRevision && createdAt === signature.payload.signedAtUtc,
    )
    .map(({ number }) => number);
  if (numbers.length === 0) return null;
  return (
    <Notice
      tone="info"
      message={t(
        'Your later edits are now pending as {count, plural, one {change order} other {change orders}} {numbers}.',
        getNumberValues(numbers),
      )}
    />
  );
}

/**
 * Confirms a paper signature or a countersignature to the contractor, and offers the next steps.
 * `signedReviews` were signed in one act, so the signatures of the last stand for all.
 */
export function SignedScreen({
  signedReviews,
}: {
  signedReviews: readonly SignedReview[];
}): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  const { clientSignature, contractorSignature } = signedReviews.at(-1) ?? {};
  const changeOrders = signedReviews.flatMap((signedReview) => signedReview.changeOrders);
  const uncountersignedReviews = signedReviews.filter(canCountersign);
  const subtitle = t(
    '{count, plural, one {Change order} other {Change orders}} {numbers}',
    getNumberValues(changeOrders.map(({ number }) => number)),
  );

  return (
    <Screen
      header={<Header title={t('Signed')} subtitle={subtitle} />}
      footer={
        <>
          <Button
            icon={Send}
            label={t('Send signed copy')}
            onPress={() => openSignedCopy(job.id, changeOrders)}
          />
          <Button variant="primary" label={t('Done')} onPress={navigateBack} />
        </>
      }
    >
      {contractorSignature ? (
        <SuccessBanner title={t('Countersigned')} message={t('Both signatures are on record')} />
      ) : (
        <SuccessBanner title={t('Authorized')} message={t('The signed page is on record')} />
      )}
      {clientSignature && <RevisionNotice signature={clientSignature} />}
      {clientSignature && <SignatureView signature={clientSignature} />}
      {contractorSignature && <SignatureView signature={contractorSignature} />}
      {uncountersignedReviews.length > 0 && (
        <Section title={t('Your signature (optional)')} gap="md">
          <CountersignButtons variant="secondary" signedReviews={uncountersignedReviews} />
        </Section>
      )}
    </Screen>
  );
}
