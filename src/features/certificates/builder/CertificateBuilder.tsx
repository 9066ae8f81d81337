import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { TaskProgressBar } from '../../../common/async/TaskProgressBar';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { useTaskMonitor } from '../../../common/async/useTaskMonitor';
import { useDraftAutosave } from '../../../common/drafts/useDraftAutosave';
import { useDraftGuard } from '../../../common/drafts/useDraftGuard';
import { getCertificateUrl } from '../../../common/navigation/certificateUrls';
import { navigateBack } from '../../../common/navigation/routes';
import type { CertificateChoices } from '../../../domain/certificate/certificateChoices';
import { formatCertificateReference } from '../../../domain/certificate/certificateText';
import type { CompletePhotoPair } from '../../../domain/photo/photoPair';
import type { DraftId } from '../../../storage/drafts';
import { useAppDispatch } from '../../../store/hooks';
import { Header } from '../../../ui/Header';
import { useLocale } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stacks';
import { issueCertificate } from '../issueCertificate';
import type { SignedCertificateContent } from '../sealCertificate';
import { BuilderActions } from './BuilderActions';
import { ContentFields } from './ContentFields';
import { SignatureSection } from './SignatureSection';
import { useCertificateForm } from './useCertificateForm';
import { useCertificateSignatures } from './useCertificateSignatures';

const DISCARD_MESSAGE = 'The certificate has not been generated, so its signatures will be lost.';

interface CertificateBuilderProps {
  draftId: DraftId;
  draft: CertificateChoices | null;
  firstPair: CompletePhotoPair;
}

export function CertificateBuilder({
  draftId,
  draft,
  firstPair,
}: CertificateBuilderProps): ReactNode {
  const dispatch = useAppDispatch();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { form, pair, content } = useCertificateForm(draft, firstPair);
  const { signatures, hasSignature, wereCleared, addSignature } = useCertificateSignatures(content);
  const autosave = useDraftAutosave(draftId, form);
  const { discardDialog, allowLeaving } = useDraftGuard(
    autosave,
    hasSignature ? DISCARD_MESSAGE : undefined,
  );
  const { fraction, createMonitor } = useTaskMonitor();
  const issuing = useAsyncAction(async (signed: SignedCertificateContent) => {
    Keyboard.dismiss();
    const monitor = createMonitor();
    const certificate = await dispatch(issueCertificate(signed, monitor));
    // A draft that stays behind holds the issued choices, which a re-issue starts from anyway.
    autosave.deleteDraft().catch(noop);
    if (monitor.signal.aborted) return;
    allowLeaving();
    router.replace(getCertificateUrl(draftId.jobId, certificate.id));
  });

  const footer = issuing.isPending ? (
    <TaskProgressBar label="Sealing and printing…" fraction={fraction} />
  ) : (
    <>
      <ErrorNotice message={issuing.errorMessage ?? autosave.errorMessage} />
      <BuilderActions
        content={content}
        signatures={signatures}
        wereSignaturesCleared={wereCleared}
        onShowSignatures={() => scrollViewRef.current?.scrollToEnd()}
        onGenerate={issuing.runAction}
      />
    </>
  );

  const subtitle = formatCertificateReference(content, useLocale());
  return (
    <Screen
      header={<Header title="New certificate" subtitle={subtitle} onBack={navigateBack} />}
      footer={footer}
      scrollViewRef={scrollViewRef}
    >
      <Column
        gap="lg"
        aria-hidden={issuing.isPending}
        style={{ pointerEvents: issuing.isPending ? 'none' : 'auto' }}
      >
        <ContentFields form={form} pair={pair} content={content} />
        <SignatureSection
          form={form}
          content={content}
          signatures={signatures}
          onSign={addSignature}
        />
      </Column>
      {discardDialog}
    </Screen>
  );
}
