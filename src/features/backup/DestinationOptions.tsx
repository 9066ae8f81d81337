import type { ReactNode } from 'react';
import type { BackupDestination } from '../../domain/backup/backupSet';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { SelectionRow } from '../../ui/SelectionRow';
import { Column } from '../../ui/Stacks';

type DestinationType = BackupDestination['type'];

interface DestinationOptionsProps {
  value: DestinationType;
  onChange: (value: DestinationType) => void;
}

export function DestinationOptions({ value, onChange }: DestinationOptionsProps): ReactNode {
  const t = useTranslator();
  return (
    <Column role="radiogroup" gap="md">
      <SelectionRow
        role="radio"
        label={t('A folder')}
        detail={t(
          'On a USB or cloud drive. Make a new folder there: the top level and Downloads may be refused.',
        )}
        isSelected={value === 'directory'}
        onPress={() => onChange('directory')}
      />
      <SelectionRow
        role="radio"
        label={t('Another app')}
        detail={t('Share each file to a cloud drive or a computer.')}
        isSelected={value === 'share'}
        onPress={() => onChange('share')}
      />
    </Column>
  );
}

export function PhoneLossNotice(): ReactNode {
  const t = useTranslator();
  return (
    <Notice
      tone="info"
      message={t(
        'A folder on this phone is lost with the phone. Keep all the backup files together, somewhere else.',
      )}
    />
  );
}
