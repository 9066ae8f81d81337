import { type ReactNode, useMemo } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { ReportScreen } from '../../common/sharing/ReportScreen';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectKeyFingerprint, selectProfile } from '../../store/sessionSlice';
import { useTranslator } from '../../ui/LocaleContext';
import { createJobReport } from './jobReport';

export function JobReportScreen(): ReactNode {
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const t = useTranslator();
  const { clock } = useServices();
  const report = useMemo(
    () => createJobReport(record, profile, keyFingerprint, clock.getCurrentTime()),
    [record, profile, keyFingerprint, clock],
  );
  return <ReportScreen title={t('Job report')} subtitle={record.job.clientName} report={report} />;
}
