import type { ReactNode } from 'react';

import { Header } from '../../ui/Header';
import { useJobRecord } from '../jobs/JobRecordContext';
import { navigateBack } from '../navigation/routes';

export function EvidenceHeader(): ReactNode {
  const { job } = useJobRecord();
  return <Header title="Export evidence" subtitle={job.clientName} onBack={navigateBack} />;
}
