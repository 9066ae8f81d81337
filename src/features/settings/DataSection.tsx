import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { DeleteAllDataDialog } from '../../common/profile/DeleteAllDataDialog';
import { PrivacyRow } from '../../common/profile/PrivacyRow';
import { useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Section } from '../../ui/Section';

export function DataSection(): ReactNode {
  const t = useTranslator();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <>
      <Section title={t('Your data')}>
        <NavigationRow
          icon={FileSpreadsheet}
          label={t('Export for a bookkeeper')}
          onPress={() => router.navigate('/settings/bookkeeping')}
        />
        <PrivacyRow />
        <NavigationRow
          icon={Trash}
          color="danger"
          label={t('Delete all data')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Section>
      {isConfirmingDeletion && (
        <DeleteAllDataDialog onCancel={() => setIsConfirmingDeletion(false)} />
      )}
    </>
  );
}
