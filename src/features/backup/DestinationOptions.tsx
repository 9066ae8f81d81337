import type { ReactNode } from 'react';
import type { BackupDestination } from '../../domain/backup/backupSet';
import { useTranslator } from '../../ui/LocaleContext';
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
          'On a USB or cloud drive: a folder on this phone is lost with the phone. Make a new folder, because the top level and Downloads may be refused.',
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
