import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatChangeOrderNumbers } from '../../documents/referenceText';
import { canCountersign, type SignedReview } from '../../domain/signedReview';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getJobUrl, navigateBack } from '../navigation/routes';
import { SignatureImage } from '../signatures/SignatureImage';
import { CountersignButton } from './CountersignButton';

interface SignedScreenProps {
  signedReview: SignedReview;
  title: string;
  message: string;
}

/** Confirms a signature and offers the contractor's next steps. */
export function SignedScreen({ signedReview, title, message }: SignedScreenProps): ReactNode {
  const { review, changeOrders, clientSignature, contractorSignature } = signedReview;
  const { job, changeOrderNumbers } = review.summary;
  useAnnouncement(`${title}. ${message}`);

  function openSendScreen(): void {
    const ids = changeOrders.map(({ id }) => id).join(',');
    router.replace(getJobUrl(job.id, `send-change-orders?ids=${ids}`));
  }

  return (
    <Screen
      header={
        <Header
          title="Signed"
          subtitle={upperFirst(formatChangeOrderNumbers(changeOrderNumbers))}
        />
      }
      footer={<Button variant="primary" label="Done" onPress={navigateBack} />}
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
      <Section title="For the contractor" gap="sm">
        {canCountersign(signedReview) && (
          <CountersignButton variant="secondary" clientSignatureId={clientSignature.id} />
        )}
        <Button icon={Send} label="Send client's copy" onPress={openSendScreen} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors.successSurface },
});
