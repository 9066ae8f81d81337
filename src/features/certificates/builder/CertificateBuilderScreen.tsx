import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DraftLoadScreen } from '../../../common/drafts/DraftLoadScreen';
import { useStoredDraft } from '../../../common/drafts/useStoredDraft';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import type { CertificateKind } from '../../../domain/certificate/certificate';
import type { CertificateDraft } from '../../../domain/certificate/certificateChoices';
import { listCompletePairs } from '../../../domain/certificate/certificatePhotos';
import { useTranslator } from '../../../ui/LocaleContext';
import { CertificateBuilder } from './CertificateBuilder';

/** Mounts the builder once the draft has loaded. A job without a pair gets a work sign-off. */
export function CertificateBuilderScreen(): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const params = useLocalSearchParams<{ kind?: CertificateKind }>();
  const draftId = { jobId: record.job.id, formName: 'certificate' };
  const draft = useStoredDraft<CertificateDraft>(draftId);
  const isSignOff = params.kind === 'workSignOff' || listCompletePairs(record).length === 0;
  const title = isSignOff ? t('Work sign-off') : t('New certificate');

  if (draft.status !== 'loaded') return <DraftLoadScreen title={title} load={draft} />;
  return (
    <CertificateBuilder
      title={title}
      kind={isSignOff ? 'workSignOff' : 'certificate'}
      draftId={draftId}
      draft={draft.value}
    />
  );
}
