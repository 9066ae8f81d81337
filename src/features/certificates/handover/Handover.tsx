import { type ReactNode, useState } from 'react';
import { ClientSession } from '../../../common/clientScreen/ClientSession';
import { ExitButton } from '../../../common/clientScreen/ExitButton';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useClientLocale } from '../../../common/locale/localeHooks';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import type { SignatureInput } from '../../../domain/signature/signature';
import { LocaleContext, useLocale, useTranslator } from '../../../ui/LocaleContext';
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
  const contractorLocale = useLocale();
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

  const exitButton = (
    <LocaleContext value={contractorLocale}>
      <ExitButton
        isPrimary
        label={signatures.contractor ? t('Contractor: generate') : t('Contractor: continue')}
        onExit={finishHandover}
      />
    </LocaleContext>
  );
  return (
    <ClientSession locale={clientLocale} onExit={onExit}>
      {hasSigned ? (
        <ThankYouScreen content={content} exitButton={exitButton} />
      ) : (
        <WorkReviewScreen content={content} signatures={signatures} onSign={acceptSignature} />
      )}
    </ClientSession>
  );
}
