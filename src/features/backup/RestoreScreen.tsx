import { type ReactNode, useEffect, useState } from 'react';

import type { RestoreReport } from '../../domain/backup/restoreReport';
import { useServices } from '../../services/ServicesContext';
import { deleteTemporaryFile } from '../../storage/temporaryFiles';
import { PickBackupStep } from './PickBackupStep';
import { RestoreFormStep } from './RestoreFormStep';
import { RestoreReportStep } from './RestoreReportStep';

export function RestoreScreen(): ReactNode {
  const services = useServices();
  const [uri, setUri] = useState<string | null>(null);
  const [report, setReport] = useState<RestoreReport | null>(null);
  useEffect(() => {
    if (uri !== null) return () => void deleteTemporaryFile(services, uri);
  }, [services, uri]);

  if (report) return <RestoreReportStep report={report} />;
  if (uri === null) return <PickBackupStep onPicked={setUri} />;
  return <RestoreFormStep uri={uri} onRestored={setReport} onChangeFile={() => setUri(null)} />;
}
