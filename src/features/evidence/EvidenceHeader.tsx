import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { navigateBack } from '../../common/navigation/routes';
import { Header } from '../../ui/Header';

export function EvidenceHeader(): ReactNode {
  const { job } = useJobRecord();
  return <Header title="Export evidence" subtitle={job.clientName} onBack={navigateBack} />;
}
