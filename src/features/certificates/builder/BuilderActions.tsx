import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import type { Translator } from '../../../domain/text/translation';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/Field';
import { useTranslator } from '../../../ui/LocaleContext';
import { Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { PreviewModal } from '../PreviewModal';
import type { SignaturesByRole } from '../sealCertificate';
import { SIGNER_LABELS } from './signerLabels';
import type { CertificateSigning } from './useCertificateSigning';

function formatMissingSignatures({ contractor, client }: SignaturesByRole, t: Translator): string {
  if (contractor && client) return t('Both have signed.');
  if (contractor) return t('The client still needs to sign.');
  if (client) return t('The contractor still needs to sign.');
  return t('Contractor and client need to sign.');
}

interface BuilderActionsProps {
  content: CertificateContent;
  signing: CertificateSigning;
  onGenerate: () => void;
}

/** Preview, the next signature and Generate, with the reason why Generate is disabled. */
export function BuilderActions({ content, signing, onGenerate }: BuilderActionsProps): ReactNode {
  const t = useTranslator();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { signatures, nextRole } = signing;

  function openPreview(): void {
    Keyboard.dismiss();
    setIsPreviewOpen(true);
  }

  return (
    <>
      {signing.wereCleared && (
        <FieldError message={t('The content changed, so its signatures were cleared.')} />
      )}
      <Row isJustified>
        <Text variant="caption" color="textSecondary">
          {formatMissingSignatures(signatures, t)}
        </Text>
        <Button variant="tertiary" icon={Eye} label={t('Preview')} onPress={openPreview} />
      </Row>
      <Row canWrap>
        {nextRole && (
          <Button
            canGrow
            variant="primary"
            label={t(SIGNER_LABELS[nextRole].sign)}
            onPress={() => signing.startSigning(nextRole)}
          />
        )}
        <Button
          canGrow
          variant={nextRole ? 'secondary' : 'primary'}
          label={t('Generate')}
          isDisabled={nextRole !== undefined}
          onPress={onGenerate}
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
