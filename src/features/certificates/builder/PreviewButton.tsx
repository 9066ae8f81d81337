import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import { IconButton } from '../../../ui/IconButton';
import { useTranslator } from '../../../ui/LocaleContext';
import { PreviewModal } from '../PreviewModal';
import type { SignaturesByRole } from '../sealCertificate';

interface PreviewButtonProps {
  content: CertificateContent;
  signatures: SignaturesByRole;
}

/** The header button that shows the pages as they would print now. */
export function PreviewButton(previewProps: PreviewButtonProps): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);

  function openPreview(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton
        icon={Eye}
        color="textOnDark"
        accessibilityLabel={t('Preview')}
        onPress={openPreview}
      />
      {isOpen && <PreviewModal {...previewProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
