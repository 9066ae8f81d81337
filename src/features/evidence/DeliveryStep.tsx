import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { EvidenceHeader } from './EvidenceHeader';
import type { EvidenceZip } from './evidenceThunks';
import { useZipDelivery } from './useZipDelivery';
import { ZipSummary } from './ZipSummary';

const SAVED_MESSAGE = 'Saved to the folder you chose.';

interface DeliveryStepProps {
  initialZip: EvidenceZip;
  onRestart: () => void;
}

export function DeliveryStep({ initialZip, onRestart }: DeliveryStepProps): ReactNode {
  const { zip, deliverZip, pendingMethod, isSaved, errorMessage } = useZipDelivery(initialZip);
  useAnnouncement(isSaved ? SAVED_MESSAGE : undefined);

  if (!zip) {
    return (
      <Screen
        header={<EvidenceHeader />}
        footer={<Button variant="primary" label="Start again" onPress={onRestart} />}
      >
        <EmptyState
          icon={FileArchive}
          title="This ZIP has expired"
          message="The app deletes it after a few minutes, because it is not encrypted. The job is not affected."
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      {isSaved && <Notice tone="success" message={SAVED_MESSAGE} />}
      <Button
        variant="primary"
        icon={Share2}
        label="Share"
        isPending={pendingMethod === 'share'}
        onPress={() => deliverZip('share')}
      />
      <Button
        icon={FolderDown}
        label="Save to a folder"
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
