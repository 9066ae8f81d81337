import type { ReactNode } from 'react';

import { type CertificateChoices, listCompletePairs } from '../../../domain/certificateChoices';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { LoadingState } from '../../../ui/LoadingState';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useStoredDraft } from '../../drafts/useStoredDraft';
import { useJobRecord } from '../../jobs/JobRecordContext';
import { navigateBack } from '../../navigation/routes';
import { NoDocumentScreen } from '../../sharing/NoDocumentScreen';
import { CertificateBuilder } from './CertificateBuilder';

/** Mounts the builder once the job has a pair and the draft has loaded. */
export function CertificateBuilderScreen(): ReactNode {
  const record = useJobRecord();
  const draftId = { jobId: record.job.id, formName: 'certificate' };
  const draft = useStoredDraft<CertificateChoices>(draftId);
  const [firstPair] = listCompletePairs(record);

  if (!firstPair) {
    return (
      <NoDocumentScreen
        title="No Before and After pair yet"
        message="Take both photos on the job's Photos tab, then generate the certificate."
      />
    );
  }
  if (draft.status === 'loaded') {
    return <CertificateBuilder draftId={draftId} draft={draft.value} firstPair={firstPair} />;
  }
  return (
    <Screen header={<Header title="New certificate" onBack={navigateBack} />}>
      {draft.status === 'loading' ? (
        <LoadingState message="Opening…" />
      ) : (
        <Notice tone="danger" message="Your draft of this certificate could not be read.">
          <Button label="Try again" onPress={draft.retryLoad} />
        </Notice>
      )}
    </Screen>
  );
}
