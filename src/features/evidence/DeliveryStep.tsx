import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { EvidenceHeader } from './EvidenceHeader';
import type { EvidenceZip } from './evidenceThunks';
import { useZipDelivery } from './useZipDelivery';
import { ZipSummary } from './ZipSummary';

interface DeliveryStepProps {
  initialZip: EvidenceZip;
  onRestart: () => void;
}

export function DeliveryStep({ initialZip, onRestart }: DeliveryStepProps): ReactNode {
  const t = useTranslator();
  const { zip, deliverZip, pendingMethod, isSaved, errorMessage } = useZipDelivery(initialZip);
  const savedMessage = t('Saved to the folder you chose.');
  useAnnouncement(isSaved ? savedMessage : undefined);

  if (!zip) {
    return (
      <Screen
        header={<EvidenceHeader />}
        footer={<Button variant="primary" label={t('Start again')} onPress={onRestart} />}
      >
        <EmptyState
          icon={FileArchive}
          title={t('This ZIP has expired')}
          message={t(
            'The app deletes it after a few minutes, because it is not encrypted. The job is not affected.',
          )}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      {isSaved && <Notice tone="success" message={savedMessage} />}
      <Button
        variant="primary"
        icon={Share2}
        label={t('Share')}
        isPending={pendingMethod === 'share'}
        onPress={() => deliverZip('share')}
      />
      <Button
        icon={FolderDown}
        label={t('Save to a folder')}
        isPending={pendingMethod === 'save'}
        onPress={() => deliverZip('save')}
      />
    </>
  );
  return (
    <Screen header={<EvidenceHeader />} footer={footer} isScrollable={false}>
      <ZipSummary zip={zip} />
    </Screen>
  );
}
