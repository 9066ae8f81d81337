import { upperFirst } from 'es-toolkit';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getSendUrl } from '../../../common/navigation/changeOrderUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { SignatureImage } from '../../../common/signaturePad/SignatureImage';
import { formatChangeOrderNumbers } from '../../../documents/referenceText';
import { canCountersign, type SignedReview } from '../../../domain/changeOrder/signedReview';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { Icon } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { colors, radii, spacing } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { CountersignButton } from './CountersignButton';

function getBannerTexts({ review, contractorSignature }: SignedReview): {
  title: string;
  message: string;
} {
  const { businessName } = review.summary.business;
  return contractorSignature
    ? { title: 'Countersigned', message: 'Both signatures are on record' }
    : { title: 'Thank you', message: `Please return the phone to ${businessName}` };
}

/** Confirms a signature and offers the contractor's next steps. */
export function SignedScreen({ signedReview }: { signedReview: SignedReview }): ReactNode {
  const { review, changeOrders, clientSignature, contractorSignature } = signedReview;
  const { job, changeOrderNumbers } = review.summary;
  const { title, message } = getBannerTexts(signedReview);
  useAnnouncement(`${title}. ${message}`);

  function openSendScreen(): void {
    const ids = changeOrders.map(({ id }) => id);
    router.replace(getSendUrl(job.id, ids));
  }

  return (
    <Screen
      header={
        <Header
          title="Signed"
          subtitle={upperFirst(formatChangeOrderNumbers(changeOrderNumbers))}
        />
      }
      footer={
        <>
          <Button icon={Send} label="Send signed copy" onPress={openSendScreen} />
          <Button variant="primary" label="Done" onPress={navigateBack} />
        </>
      }
    >
      <Column gap="xs" style={styles.banner}>
        <Row>
          <Icon icon={CircleCheck} color="success" />
          <Text role="heading" variant="display" color="success">
            {title}
          </Text>
        </Row>
        <Text variant="bodyLarge">{message}</Text>
      </Column>
      <SignatureImage signature={clientSignature.payload} />
      {contractorSignature && <SignatureImage signature={contractorSignature.payload} />}
      {canCountersign(signedReview) && (
        <Section title="For the contractor" gap="md">
          <CountersignButton variant="secondary" clientSignatureId={clientSignature.id} />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors.successSurface },
});
