import { noop } from 'es-toolkit';
import { usePreventRemove } from 'expo-router/react-navigation';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { pickBackup } from './restoreThunks';

const FAILURE_MESSAGE =
  'The file could not be opened. Check that the phone has room for a copy of it, then try again.';

interface PickBackupStepProps {
  /** Receives null when the picker is cancelled. */
  onPicked: (uri: string | null) => void;
}

export function PickBackupStep({ onPicked }: PickBackupStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const pick = useAsyncAction(() => dispatch(pickBackup()).then(onPicked), FAILURE_MESSAGE);
  // The picker's copy cannot be cancelled, and the screen has to outlive it to delete it.
  usePreventRemove(pick.isPending, noop);
  return (
    <ActionScreen title="Restore a backup" actionLabel="Choose backup file" action={pick}>
      <EmptyState
        icon={ArchiveRestore}
        title="Bring your jobs back"
        message="Missing jobs are added and damaged ones repaired. Your other jobs stay as they are. With several backups, start with the newest."
      />
    </ActionScreen>
  );
}
