import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';

import { navigateBack } from '../../common/navigation/routes';
import { getUserMessage } from '../../domain/errors';
import { UnreadableJobError } from '../../storage/storageErrors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { DeleteJobDialog } from './DeleteJobDialog';

interface JobErrorScreenProps {
  jobId: string;
  error: unknown;
  onRetry: () => void;
}

export function JobErrorScreen({ jobId, error, onRetry }: JobErrorScreenProps): ReactNode {
  const t = useTranslator();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Screen
      header={<Header title={t('Job')} onBack={navigateBack} />}
      footer={<Button variant="primary" label={t('Try again')} onPress={onRetry} />}
    >
      <EmptyState
        icon={FileX}
        title={t('This job did not open')}
        message={getUserMessage(error, t('Try again.'))}
      />
      {error instanceof UnreadableJobError && (
        <>
          <Button label={t('Restore a backup')} onPress={() => router.replace('/restore')} />
          <Button
            variant="tertiary"
            label={t('Delete job')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      )}
      {isConfirmingDeletion && (
        <DeleteJobDialog
          jobId={jobId}
          record={null}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
