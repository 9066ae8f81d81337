import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { SignatureImage } from '../../../common/signaturePad/SignatureImage';
import { SignaturePadModal } from '../../../common/signaturePad/SignaturePadModal';
import type { SignatureInput, SignerRole } from '../../../domain/signature/signature';
import { getDefaultContractorName } from '../../../domain/signature/signatureLookup';
import { Button } from '../../../ui/Button';
import { DetailList } from '../../../ui/DetailList';
import { Field } from '../../../ui/Field';
import { useLocale } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { listCertificateDetails } from '../certificateDetails';
import type { CertificateForm } from './useCertificateForm';
import type { SignaturesByRole } from './useCertificateSignatures';

const ROLES: SignerRole[] = ['contractor', 'client'];

const ROLE_TEXTS: Record<SignerRole, { label: string }> = {
  contractor: { label: 'Contractor' },
  client: { label: 'Client' },
};

interface SignatureSectionProps extends Pick<CertificateForm, 'form' | 'content'> {
  signatures: SignaturesByRole;
  onSign: (signature: SignatureInput) => void;
}

/** What both parties agree to, above their signatures. */
export function SignatureSection({
  form,
  content,
  signatures,
  onSign,
}: SignatureSectionProps): ReactNode {
  const record = useJobRecord();
  const locale = useLocale();
  const [padRole, setPadRole] = useState<SignerRole | null>(null);
  const nextRole = ROLES.find((role) => !signatures[role]);
  const defaultNames = {
    contractor: getDefaultContractorName(record.signatures),
    client: content.job.clientName,
  };

  // Any later edit clears the signature, so signed content has always passed validation.
  async function openPad(role: SignerRole): Promise<void> {
    await form.handleSubmit(() => {
      Keyboard.dismiss();
      setPadRole(role);
    })();
  }

  function acceptSignature(signature: SignatureInput): void {
    onSign(signature);
    setPadRole(null);
  }

  return (
    <Section title="Review and sign" gap="md">
      <Text variant="bodyLarge">{content.completionStatement}</Text>
      <DetailList
        details={[
          ...listCertificateDetails(content, locale),
          { label: 'Outstanding items', value: content.outstandingItems || 'None' },
        ]}
      />
      <Text color="textSecondary">Preview shows every page that you are signing.</Text>
      {ROLES.map((role) => (
        <Field key={role} label={ROLE_TEXTS[role].label}>
          {signatures[role] && <SignatureImage signature={signatures[role]} />}
          <Button
            variant={role === nextRole ? 'primary' : 'secondary'}
            icon={PenLine}
            label={signatures[role] ? `Sign again as ${role}` : `Sign as ${role}`}
            onPress={() => void openPad(role)}
          />
        </Field>
      ))}
      {padRole && (
        <SignaturePadModal
          role={padRole}
          defaultSignerName={signatures[padRole]?.signerName ?? defaultNames[padRole]}
          summary="Certificate of completion"
          onAccept={acceptSignature}
          onCancel={() => setPadRole(null)}
        />
      )}
    </Section>
  );
}
