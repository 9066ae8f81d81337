import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { navigateBack } from '../../../common/navigation/routes';
import { getNumberValues } from '../../../documents/changeOrderWording';
import { canCountersign, type SignedReview } from '../../../domain/changeOrder/signedReview';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { useTranslator } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SignatureView } from '../SignatureView';
import { CountersignButtons } from './CountersignButtons';
import { openSignedCopy } from './openSignedCopy';
import { SuccessBanner } from './SuccessBanner';

/** Confirms a paper signature or a countersignature to the contractor, and offers the next steps. */
export function SignedScreen({ signedReview }: { signedReview: SignedReview }): ReactNode {
  const t = useTranslator();
  const { changeOrders, clientSignature, contractorSignature } = signedReview;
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
            onPress={() => openSignedCopy(signedReview)}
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
      <SignatureView signature={clientSignature} />
      {contractorSignature && <SignatureView signature={contractorSignature} />}
      {canCountersign(signedReview) && (
        <Section title={t('Your signature (optional)')} gap="md">
          <CountersignButtons variant="secondary" signedReview={signedReview} />
        </Section>
      )}
    </Screen>
  );
}
