import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { TaskProgressBar } from '../../common/async/TaskProgressBar';
import { defineMessage, type Message } from '../../domain/text/translation';
import type { BackupStage } from '../../storage/backup/BackupMonitor';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';

const STAGE_LABELS: Record<BackupStage, Message> = {
  preparing: defineMessage('Getting ready'),
  writing: defineMessage('Copying your work'),
  validating: defineMessage('Checking the backup'),
  restoring: defineMessage('Restoring your jobs'),
};

interface ProgressScreenProps {
  title: string;
  stage: BackupStage;
  fraction: number;
  onCancel: () => void;
}

export function ProgressScreen({
  title,
  stage,
  fraction,
  onCancel,
}: ProgressScreenProps): ReactNode {
  const t = useTranslator();
  useAnnouncement(t(STAGE_LABELS[stage]));
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          <TaskProgressBar label={t(STAGE_LABELS[stage])} fraction={fraction} />
          <Button label={t('Stop')} onPress={onCancel} />
        </>
      }
    >
      <EmptyState
        icon={Hourglass}
        title={t('Keep the app open')}
        message={t('With many photos this can take a few minutes. Stopping loses nothing.')}
      />
    </Screen>
  );
}
