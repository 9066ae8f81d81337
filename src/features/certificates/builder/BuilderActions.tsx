import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Eye from 'lucide-react-native/icons/eye';
import FileBadge from 'lucide-react-native/icons/file-badge';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { CertificateContent } from '../../../domain/certificate/certificate';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/Field';
import { Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import type { SignedCertificateContent } from '../sealCertificate';
import { PreviewModal } from './PreviewModal';
import type { SignaturesByRole } from './useCertificateSignatures';

function formatMissingSignatures({ contractor, client }: SignaturesByRole): string {
  if (contractor) return 'The client still needs to sign.';
  if (client) return 'The contractor still needs to sign.';
  return 'Contractor and client need to sign.';
}

interface BuilderActionsProps {
  content: CertificateContent;
  signatures: SignaturesByRole;
  wereSignaturesCleared: boolean;
  onShowSignatures: () => void;
  onGenerate: (signed: SignedCertificateContent) => void;
}

/** Preview and Generate, under the reason why Generate is disabled. */
export function BuilderActions({
  content,
  signatures,
  wereSignaturesCleared,
  onShowSignatures,
  onGenerate,
}: BuilderActionsProps): ReactNode {
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { contractor: contractorSignature, client: clientSignature } = signatures;
  const isSigned = contractorSignature !== null && clientSignature !== null;

  function openPreview(): void {
    Keyboard.dismiss();
    setIsPreviewOpen(true);
  }

  function generateCertificate(): void {
    if (isSigned) onGenerate({ content, contractorSignature, clientSignature });
  }

  return (
    <>
      {wereSignaturesCleared && (
        <FieldError message="The certificate changed, so its signatures were cleared." />
      )}
      {!isSigned && (
        <Row isJustified>
          <Text variant="caption" color="textSecondary">
            {formatMissingSignatures(signatures)}
          </Text>
          <Button
            variant="tertiary"
            icon={ArrowDown}
            label="Go to signing"
            onPress={onShowSignatures}
          />
        </Row>
      )}
      <Row canWrap>
        <Button canGrow icon={Eye} label="Preview" onPress={openPreview} />
        <Button
          canGrow
          variant="primary"
          icon={FileBadge}
          label="Generate"
          isDisabled={!isSigned}
          onPress={generateCertificate}
        />
      </Row>
      {isPreviewOpen && (
        <PreviewModal
          content={content}
          signatures={signatures}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </>
  );
}
