import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ClientScreen } from '../../../common/clientScreen/ClientScreen';
import { ExitButton } from '../../../common/clientScreen/ExitButton';
import { getCountersignUrl } from '../../../common/navigation/changeOrderUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { SignatureImage } from '../../../common/signaturePad/SignatureImage';
import { getNumberValues } from '../../../documents/changeOrderWording';
import type { SignedReview } from '../../../domain/changeOrder/signedReview';
import { LocaleContext, useTranslator } from '../../../ui/LocaleContext';
import { Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { openSignedCopy } from './openSignedCopy';
import { SuccessBanner } from './SuccessBanner';

interface ThankYouScreenProps {
  signedReview: SignedReview;
  /** The locale of the buttons, which are for the contractor. */
  contractorLocale: string;
}

function NextSteps({ signedReview }: Pick<ThankYouScreenProps, 'signedReview'>): ReactNode {
  const t = useTranslator();
  const { id, payload } = signedReview.clientSignature;
  return (
    <>
      <Text variant="overline">{t('For the contractor')}</Text>
      <Row canWrap>
        <ExitButton
          label={t('Countersign')}
          onExit={() => router.replace(getCountersignUrl(payload.jobId, id))}
        />
        <ExitButton
          label={t('Send copy')}
          onExit={() => openSignedCopy(payload.jobId, signedReview.changeOrders)}
        />
      </Row>
      <ExitButton isPrimary label={t('Done')} onExit={navigateBack} />
    </>
  );
}

/** Confirms the signature to the client, who still holds the phone. */
export function ThankYouScreen({ signedReview, contractorLocale }: ThankYouScreenProps): ReactNode {
  const t = useTranslator();
  const { business, changeOrderNumbers } = signedReview.review.summary;
  return (
    <ClientScreen
      title={t('Signed')}
      subtitle={t(
        '{count, plural, one {Change order} other {Change orders}} {numbers}',
        getNumberValues(changeOrderNumbers),
      )}
      footer={
        <LocaleContext value={contractorLocale}>
          <NextSteps signedReview={signedReview} />
        </LocaleContext>
      }
    >
      <SuccessBanner
        title={t('Thank you')}
        message={t('Please return the phone to {businessName}', {
          businessName: business.businessName,
        })}
      />
      <SignatureImage signature={signedReview.clientSignature.payload} />
    </ClientScreen>
  );
}
