import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { TaskProgressBar } from '../../common/async/TaskProgressBar';
import type { BackupStage } from '../../storage/backup/BackupMonitor';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';

const STAGE_LABELS: Record<BackupStage, string> = {
  preparing: 'Getting ready',
  writing: 'Making the backup',
  validating: 'Checking the backup',
  restoring: 'Restoring your jobs',
};

interface ProgressScreenProps {
  title: string;
  stage: BackupStage;
  fraction: number;
  onCancel: () => void;
  /** A dialog. */
  children?: ReactNode;
}

export function ProgressScreen({
  title,
  stage,
  fraction,
  onCancel,
  children,
}: ProgressScreenProps): ReactNode {
  useAnnouncement(STAGE_LABELS[stage]);
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          <TaskProgressBar label={STAGE_LABELS[stage]} fraction={fraction} />
          <Button label="Cancel" isDisabled={stage === 'restoring'} onPress={onCancel} />
        </>
      }
    >
      <EmptyState
        icon={Hourglass}
        title="Keep the app open"
        message="With many photos this can take a few minutes."
      />
      {children}
    </Screen>
  );
}
