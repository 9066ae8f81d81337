import { type ReactNode, useState } from 'react';
import { ClientSession } from '../../../common/clientScreen/ClientSession';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useClientLocale } from '../../../common/locale/localeHooks';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import type { SignatureInput } from '../../../domain/signature/signature';
import { useTranslator } from '../../../ui/LocaleContext';
import type { SignaturesByRole } from '../sealCertificate';
import { ThankYouScreen } from './ThankYouScreen';
import { WorkReviewScreen } from './WorkReviewScreen';

interface HandoverProps {
  content: CertificateContent;
  signatures: SignaturesByRole;
  onSign: (signature: SignatureInput) => void;
  /** Shows the builder again. */
  onExit: () => void;
  onGenerate: () => void;
}

/** The client's screens: the review, the signature pad, and the request to hand the phone back. */
export function Handover({
  content,
  signatures,
  onSign,
  onExit,
  onGenerate,
}: HandoverProps): ReactNode {
  const t = useTranslator();
  const clientLocale = useClientLocale(useJobRecord().job);
  const [hasSigned, setHasSigned] = useState(false);

  function acceptSignature(signature: SignatureInput): void {
    onSign(signature);
    setHasSigned(true);
  }

  function finishHandover(): void {
    onExit();
    if (signatures.contractor) onGenerate();
  }

  return (
    <ClientSession locale={clientLocale} onExit={onExit}>
      {hasSigned ? (
        <ThankYouScreen
          content={content}
          exitLabel={signatures.contractor ? t('Contractor: generate') : t('Contractor: continue')}
          onExit={finishHandover}
        />
      ) : (
        <WorkReviewScreen content={content} signatures={signatures} onSign={acceptSignature} />
      )}
    </ClientSession>
  );
}
