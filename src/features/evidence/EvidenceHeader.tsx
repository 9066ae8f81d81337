import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { navigateBack } from '../../common/navigation/routes';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';

export function EvidenceHeader(): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  return <Header title={t('Export evidence')} subtitle={job.clientName} onBack={navigateBack} />;
}
