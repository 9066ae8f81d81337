import type { ReactNode } from 'react';

import type { Certificate } from '../../domain/certificate/certificate';
import { formatFingerprintLines } from '../../domain/seal';
import { DetailList } from '../../ui/DetailList';
import { useLocale } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { VerdictBanner } from './VerdictBanner';
import type { ForeignVerification, MatchedVerification, Verification } from './Verification';
import { listQrDetails, listSealDetails, listSummaryDetails } from './verificationDetails';

function OriginalSection({ original }: { original: Certificate }): ReactNode {
  const locale = useLocale();
  const { payload, seal } = original;
  return (
    <Section title="The record on this phone says">
      <DetailList details={listSummaryDetails(original, locale)} />
      <DetailList details={listSealDetails(payload.keyFingerprint, seal.sealHash)} />
    </Section>
  );
}

function OwnKeySection({ ownKeyFingerprint, hasUnreadableJobs }: ForeignVerification): ReactNode {
  if (ownKeyFingerprint === null) return null;
  return (
    <Section title="This phone has a different key" gap="md">
      <Text variant="code">{formatFingerprintLines(ownKeyFingerprint)}</Text>
      {hasUnreadableJobs && (
        <Notice
          tone="warning"
          message="Some jobs on this phone could not be read. If you restored this job from another phone, it may be one of them."
        />
      )}
    </Section>
  );
}

interface UnmatchedResultProps {
  verification: Exclude<Verification, MatchedVerification>;
}

/** The values of an altered QR are never shown, because they could be taken for sealed ones. */
export function UnmatchedResult({ verification }: UnmatchedResultProps): ReactNode {
  const locale = useLocale();
  return (
    <>
      <VerdictBanner verification={verification} />
      {'qr' in verification && (
        <Section title="What the code says">
          <DetailList details={listQrDetails(verification.qr, locale)} />
        </Section>
      )}
      {verification.status === 'foreign' && <OwnKeySection {...verification} />}
      {verification.status === 'altered' && verification.original && (
        <OriginalSection original={verification.original} />
      )}
    </>
  );
}
