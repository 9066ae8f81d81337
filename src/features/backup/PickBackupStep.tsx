import { noop } from 'es-toolkit';
import { usePreventRemove } from 'expo-router/react-navigation';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useTranslator } from '../../ui/LocaleContext';
import { pickBackup, type PickedBackup, type PickerKind } from './restoreThunks';

interface PickBackupStepProps {
  /** Receives null when the picker is cancelled. */
  onPicked: (backup: PickedBackup | null) => void;
}

export function PickBackupStep({ onPicked }: PickBackupStepProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const picking = useAsyncAction(
    (kind: PickerKind) => dispatch(pickBackup(kind)).then(onPicked),
    t('The backup could not be opened. Try again.'),
  );
  // The picker's copies cannot be cancelled, and the screen has to outlive them to delete them.
  usePreventRemove(picking.isPending, noop);
  return (
    <ActionScreen
      title={t('Restore a backup')}
      actionLabel={t('Choose backup folder')}
      action={{ ...picking, runAction: () => picking.runAction('directory') }}
      secondaryAction={
        <Button
          label={t('Choose files')}
          isDisabled={picking.isPending}
          onPress={() => picking.runAction('files')}
        />
      }
    >
      <EmptyState
        icon={ArchiveRestore}
        title={t('Bring your jobs back')}
        message={t(
          'The backup is merged with what is on this phone, so you keep both. Restore files in any order, as often as you like. For a job from another phone, choose its files.',
        )}
      />
    </ActionScreen>
  );
}
