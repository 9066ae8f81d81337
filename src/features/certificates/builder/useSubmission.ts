import { type Href, router } from 'expo-router';
import { Keyboard } from 'react-native';
import { type AsyncAction, useAsyncAction } from '../../../common/async/useAsyncAction';
import { useTaskMonitor } from '../../../common/async/useTaskMonitor';
import type { DraftAutosave } from '../../../common/drafts/useDraftAutosave';
import { getCertificateUrl, getSigningCopyUrl } from '../../../common/navigation/certificateUrls';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import { useServices } from '../../../services/ServicesContext';
import type { TaskMonitor } from '../../../services/TaskMonitor';
import { createCleanupErrorHandler } from '../../../storage/errorLog';
import { useAppDispatch } from '../../../store/hooks';
import { issueCertificate } from '../issueCertificate';
import { saveSigningCopy } from '../paper/paperThunks';
import type { SignaturesByRole } from '../sealCertificate';
import { discardSignatureDraft } from './signatureDraft';

interface Submission extends Pick<AsyncAction, 'isPending' | 'errorMessage'> {
  fraction: number;
  /** Does nothing until both parties have signed. */
  generateCertificate: () => void;
  /** Stores a copy for the client to sign on paper. Does nothing until the contractor has signed. */
  sendSigningCopy: () => void;
}

interface BuilderControls {
  autosave: DraftAutosave;
  allowLeaving: () => void;
}

/** The two ways to finish the builder. Each replaces it with the screen that sends the result. */
export function useSubmission(
  content: CertificateContent,
  { contractor: contractorSignature, client: clientSignature }: SignaturesByRole,
  { autosave, allowLeaving }: BuilderControls,
): Submission {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { fraction, createMonitor } = useTaskMonitor();
  const jobId = content.job.id;

  const { runAction, ...status } = useAsyncAction(
    async (save: (monitor: TaskMonitor) => Promise<Href>) => {
      Keyboard.dismiss();
      const monitor = createMonitor();
      const nextUrl = await save(monitor);
      // A draft that stays behind holds the signed choices, which the builder starts from anyway.
      Promise.all([autosave.deleteDraft(), dispatch(discardSignatureDraft(jobId))]).catch(
        createCleanupErrorHandler(services),
      );
      if (monitor.signal.aborted) return;
      allowLeaving();
      router.replace(nextUrl);
    },
  );

  function generateCertificate(): void {
    if (!contractorSignature || !clientSignature) return;
    runAction(async (monitor) => {
      const signed = { content, contractorSignature, clientSignature };
      const certificate = await dispatch(issueCertificate(signed, monitor));
      return getCertificateUrl(jobId, certificate.id);
    });
  }

  function sendSigningCopy(): void {
    if (!contractorSignature) return;
    runAction(async () => {
      const { contentHash } = await dispatch(saveSigningCopy(content, contractorSignature));
      return getSigningCopyUrl(jobId, contentHash, 'send');
    });
  }

  return { ...status, fraction, generateCertificate, sendSigningCopy };
}
