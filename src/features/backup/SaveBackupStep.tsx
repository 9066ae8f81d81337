import { type ReactNode, useState } from 'react';

import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { navigateBack } from '../../common/navigation/routes';
import { useDiscardGuard } from '../../common/navigation/useDiscardGuard';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { BackupSummary } from './BackupSummary';
import { type ExportedBackup, saveBackup } from './backupThunks';

const FAILURE_MESSAGE =
  'The backup was not saved. That folder may be full or locked. Choose another one.';

export function SaveBackupStep({ backup }: { backup: ExportedBackup }): ReactNode {
  const dispatch = useAppDispatch();
  const [isSaved, setIsSaved] = useState(false);
  const { discardDialog } = useDiscardGuard(
    !isSaved,
    'This backup is not saved to a folder yet. Leaving deletes it.',
  );
  const save = useAsyncAction(async () => {
    setIsSaved((await dispatch(saveBackup(backup))) === 'copied');
  }, FAILURE_MESSAGE);

  if (isSaved) {
    return (
      <Screen
        isScrollable={false}
        header={<Header title="Back up" />}
        footer={<Button variant="primary" label="Done" onPress={navigateBack} />}
      >
        <BackupSummary backup={backup} status="saved" />
      </Screen>
    );
  }
  return (
    <ActionScreen title="Back up" actionLabel="Save to a folder" action={save} isScrollable={false}>
      <BackupSummary backup={backup} status={save.isPending ? 'saving' : 'unsaved'} />
      {discardDialog}
    </ActionScreen>
  );
}
