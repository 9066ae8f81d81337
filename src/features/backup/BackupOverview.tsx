import Folder from 'lucide-react-native/icons/folder';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { ActionScreen } from '../../common/async/ActionScreen';
import type { AsyncAction } from '../../common/async/useAsyncAction';
import { useBackupDetails } from '../../common/backup/useBackupDetails';
import type { BackupDestination, BackupSet } from '../../domain/backup/backupSet';
import type { BackupStatus } from '../../domain/backup/backupStatus';
import type { Translator } from '../../domain/text/translation';
import { DetailList } from '../../ui/DetailList';
import { useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stacks';
import { DestinationDialog } from './DestinationDialog';
import { PassphraseReminder } from './PassphraseReminder';

interface BackupOverviewProps {
  status: BackupStatus;
  backupSet: BackupSet;
  backup: AsyncAction;
  onDestinationChanged: () => void;
  onReplaceSet: () => void;
}

function describeDestination(destination: BackupDestination, t: Translator): string {
  if (destination.type === 'share') return t('Another app');
  return destination.name === '' ? t('A folder') : destination.name;
}

export function BackupOverview(props: BackupOverviewProps): ReactNode {
  const { status, backupSet, backup, onDestinationChanged, onReplaceSet } = props;
  const t = useTranslator();
  const details = useBackupDetails(status);
  const [isChangingDestination, setIsChangingDestination] = useState(false);
  return (
    <ActionScreen title={t('Back up')} actionLabel={t('Back up now')} action={backup}>
      <DetailList details={details} />
      <PassphraseReminder backupSet={backupSet} onForgotten={onReplaceSet} />
      <Notice
        tone="info"
        message={t(
          'A folder on this phone is lost with the phone. Keep all the backup files together, somewhere else.',
        )}
      />
      <Column>
        <NavigationRow
          icon={Folder}
          label={t('Save to')}
          detail={describeDestination(backupSet.destination, t)}
          onPress={() => setIsChangingDestination(true)}
        />
        <NavigationRow
          icon={KeyRound}
          label={t('Start a new backup')}
          detail={t('For a new passphrase, or if files were lost')}
          onPress={onReplaceSet}
        />
      </Column>
      {isChangingDestination && (
        <DestinationDialog
          initialType={backupSet.destination.type}
          onChanged={onDestinationChanged}
          onCancel={() => setIsChangingDestination(false)}
        />
      )}
    </ActionScreen>
  );
}
