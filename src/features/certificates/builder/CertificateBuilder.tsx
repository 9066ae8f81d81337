import type { ReactNode } from 'react';
import { TaskProgressBar } from '../../../common/async/TaskProgressBar';
import { useDraftAutosave } from '../../../common/drafts/useDraftAutosave';
import { navigateBack } from '../../../common/navigation/routes';
import type { CertificateKind } from '../../../domain/certificate/certificate';
import type { CertificateDraft } from '../../../domain/certificate/certificateChoices';
import { formatCertificateReference } from '../../../domain/certificate/certificateText';
import type { DraftId } from '../../../storage/drafts';
import { Header } from '../../../ui/Header';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stacks';
import { Handover } from '../handover/Handover';
import { BuilderActions } from './BuilderActions';
import { ContentFields } from './ContentFields';
import { PreviewButton } from './PreviewButton';
import { SignatureSection } from './SignatureSection';
import { useCertificateForm } from './useCertificateForm';
import { useCertificateSigning } from './useCertificateSigning';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmission } from './useSubmission';

interface CertificateBuilderProps {
  title: string;
  kind: CertificateKind;
  draftId: DraftId;
  draft: CertificateDraft | null;
}

/** The contractor's form, which the client's screens replace while the client signs. */
export function CertificateBuilder({
  title,
  kind,
  draftId,
  draft,
}: CertificateBuilderProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const certificateForm = useCertificateForm(kind, draft);
  const { form, content, isEdited } = certificateForm;
  const signing = useCertificateSigning(certificateForm);
  const autosave = useDraftAutosave(draftId, form);
  const { leaveDialog, allowLeaving } = useLeaveGuard({
    isEnabled: (isEdited || signing.hasSignature) && signing.activeRole !== 'client',
    hasSignature: signing.hasSignature,
    draftId,
    initialDraft: draft,
    autosave,
  });
  const submission = useSubmission(content, signing.signatures, { autosave, allowLeaving });

  if (signing.activeRole === 'client') {
    return (
      <Handover
        content={content}
        signatures={signing.signatures}
        onSign={signing.addSignature}
        onExit={signing.stopSigning}
        onGenerate={submission.generateCertificate}
      />
    );
  }

  const { isPending, fraction, errorMessage } = submission;
  const footer = isPending ? (
    <TaskProgressBar label={t('Sealing and printing…')} fraction={fraction} />
  ) : (
    <>
      <ErrorNotice message={errorMessage ?? autosave.errorMessage ?? signing.errorMessage} />
      <BuilderActions
        signing={signing}
        onSendCopy={submission.sendSigningCopy}
        onGenerate={submission.generateCertificate}
      />
    </>
  );
  const subtitle = formatCertificateReference(content, locale);

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={subtitle}
          onBack={navigateBack}
          actions={
            !isPending && <PreviewButton content={content} signatures={signing.signatures} />
          }
        />
      }
      footer={footer}
    >
      <Column
        gap="lg"
        collapsable={false}
        aria-hidden={isPending}
        style={{ pointerEvents: isPending ? 'none' : 'auto' }}
      >
        <ContentFields {...certificateForm} />
        <SignatureSection content={content} signing={signing} />
      </Column>
      {signing.dateDialog}
      {leaveDialog}
    </Screen>
  );
}
