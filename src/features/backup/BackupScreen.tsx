import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { deleteBackupFile } from '../../storage/backup/backupFile';
import { BackupFormStep } from './BackupFormStep';
import type { ExportedBackup } from './backupThunks';
import { SaveBackupStep } from './SaveBackupStep';

export function BackupScreen(): ReactNode {
  const services = useServices();
  const [backup, setBackup] = useState<ExportedBackup | null>(null);
  useEffect(() => {
    if (backup) return () => void deleteBackupFile(services, backup.file);
  }, [services, backup]);

  return backup ? <SaveBackupStep backup={backup} /> : <BackupFormStep onExported={setBackup} />;
}
