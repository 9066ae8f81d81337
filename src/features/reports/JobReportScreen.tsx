import { type ReactNode, useMemo } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectKeyFingerprint, selectProfile } from '../../store/sessionSlice';
import { createJobReport } from './jobReport';
import { ReportScreen } from './ReportScreen';

export function JobReportScreen(): ReactNode {
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const { clock } = useServices();
  const report = useMemo(
    () => createJobReport(record, profile, keyFingerprint, clock.getCurrentTime()),
    [record, profile, keyFingerprint, clock],
  );
  return <ReportScreen title="Job report" subtitle={record.job.clientName} report={report} />;
}
