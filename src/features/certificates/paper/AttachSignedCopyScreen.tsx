import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PaperSignatureForm } from '../../../common/attachment/PaperSignatureForm';
import { getCertificateUrl } from '../../../common/navigation/certificateUrls';
import type { SigningCopy } from '../../../domain/certificate/signingCopies';
import { getLocalDate } from '../../../domain/time';
import { useAppDispatch } from '../../../store/hooks';
import { useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { issueSignedCopy } from './paperThunks';
import { SigningCopyRoute } from './SigningCopyRoute';
import { SigningCopySummary } from './SigningCopySummary';

function SignedCopyForm({ signingCopy }: { signingCopy: SigningCopy }): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { job } = signingCopy.content;
  const { signedAtUtc, utcOffsetMinutes } = signingCopy.contractorSignature.payload;

  return (
    <PaperSignatureForm
      defaultSignerName={job.clientName}
      sentOn={getLocalDate(signedAtUtc, utcOffsetMinutes)}
      saveLabel={t('Seal and generate')}
      onSave={(values) => dispatch(issueSignedCopy(signingCopy, values))}
      onSaved={({ id }) => router.replace(getCertificateUrl(job.id, id))}
    >
      <Section title={t('Issued exactly as sent')} gap="sm">
        <SigningCopySummary signingCopy={signingCopy} />
      </Section>
    </PaperSignatureForm>
  );
}

export function AttachSignedCopyScreen(): ReactNode {
  return (
    <SigningCopyRoute>
      {(signingCopy) => <SignedCopyForm signingCopy={signingCopy} />}
    </SigningCopyRoute>
  );
}
