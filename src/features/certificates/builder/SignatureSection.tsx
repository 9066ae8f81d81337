import PenLine from 'lucide-react-native/icons/pen-line';

import type { ReactNode } from 'react';
import { SavedSignatureButton } from '../../../common/signaturePad/SavedSignatureButton';
import { SignatureImage } from '../../../common/signaturePad/SignatureImage';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import type { SignatureInput, SignerRole } from '../../../domain/signature/signature';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { formatSigningSummary } from '../signingSummary';
import { ContractorSigning } from './ContractorSigning';
import { SIGNER_LABELS } from './signerLabels';
import type { CertificateSigning } from './useCertificateSigning';

interface SignerFieldProps {
  role: SignerRole;
  signing: CertificateSigning;
  /** Other ways to sign, shown until `role` has signed. */
  children: ReactNode;
}

/** The footer has the button of the party that signs next. */
function SignerField({ role, signing, children }: SignerFieldProps): ReactNode {
  const t = useTranslator();
  const signature = signing.signatures[role];
  const labels = SIGNER_LABELS[role];

  return (
    <Field label={t(labels.name)}>
      {signature ? (
        <SignatureImage signature={signature} />
      ) : (
        <Text color="textSecondary">{t('Not signed yet.')}</Text>
      )}
      {role !== signing.nextRole && (
        <Button
          icon={PenLine}
          label={t(signature ? labels.signAgain : labels.sign)}
          onPress={() => signing.startSigning(role)}
        />
      )}
      {!signature && signing.activeRole === null && children}
    </Field>
  );
}

interface SignatureSectionProps {
  content: CertificateContent;
  signing: CertificateSigning;
}

/** What both parties agree to, above their signatures. */
export function SignatureSection({ content, signing }: SignatureSectionProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { contractor } = signing.signatures;

  function acceptSignature(signature: SignatureInput): void {
    signing.addSignature(signature);
    signing.stopSigning();
  }

  return (
    <Section title={t('Signatures')} gap="md">
      <Text>{content.completionStatement}</Text>
      <SignerField role="contractor" signing={signing}>
        <SavedSignatureButton
          onSign={(signature) => signing.checkContent(() => signing.addSignature(signature))}
        />
      </SignerField>
      <SignerField role="client" signing={signing}>
        <Text variant="caption" color="textSecondary">
          {t('Is the client away? Sign first, then send it for them to sign on paper.')}
        </Text>
      </SignerField>
      {signing.activeRole === 'contractor' && (
        <ContractorSigning
          summary={formatSigningSummary(content, 'contractor', locale)}
          defaultSignerName={contractor?.signerName ?? ''}
          onAccept={acceptSignature}
          onCancel={signing.stopSigning}
        />
      )}
    </Section>
  );
}
