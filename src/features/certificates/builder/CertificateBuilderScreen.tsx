import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { DraftLoadScreen } from '../../../common/drafts/DraftLoadScreen';
import { useStoredDraft } from '../../../common/drafts/useStoredDraft';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import type { CertificateChoices } from '../../../domain/certificate/certificateChoices';
import { listCompletePairs } from '../../../domain/certificate/certificatePhotos';
import { MessageScreen } from '../../../ui/MessageScreen';
import { CertificateBuilder } from './CertificateBuilder';

/** Mounts the builder once the job has a pair and the draft has loaded. */
export function CertificateBuilderScreen(): ReactNode {
  const record = useJobRecord();
  const draftId = { jobId: record.job.id, formName: 'certificate' };
  const draft = useStoredDraft<CertificateChoices>(draftId);
  const [firstPair] = listCompletePairs(record);

  if (!firstPair) {
    return (
      <MessageScreen
        headerTitle="New certificate"
        icon={FileX}
        onBack={navigateBack}
        title="No Before and After pair yet"
        message="Take both photos on the job's Photos tab, then generate the certificate."
      />
    );
  }
  if (draft.status !== 'loaded') return <DraftLoadScreen title="New certificate" load={draft} />;
  return <CertificateBuilder draftId={draftId} draft={draft.value} firstPair={firstPair} />;
}
