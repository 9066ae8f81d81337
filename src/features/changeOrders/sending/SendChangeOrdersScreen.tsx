import { uniq } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useMemo } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import { ReportScreen } from '../../../common/sharing/ReportScreen';
import type { ChangeOrderGroup } from '../../../documents/documentInputs';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../services/systemClock';
import { useAppSelector } from '../../../store/hooks';
import { selectKeyFingerprint, selectProfile } from '../../../store/sessionSlice';
import { MessageScreen } from '../../../ui/MessageScreen';
import { listChangeOrderGroups } from './changeOrderGroups';
import { createChangeOrderReport } from './changeOrderReport';

function ChangeOrderReportScreen({ groups }: { groups: ChangeOrderGroup[] }): ReactNode {
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const { clock } = useServices();
  const report = useMemo(
    () => createChangeOrderReport(record, profile, { groups, createdOn: getToday(clock) }),
    [record, profile, groups, clock],
  );
  const changeOrderCount = groups.flatMap(({ entries }) => entries).length;
  const purposes = groups.map(({ clientSignature }) =>
    clientSignature ? "Client's copy" : 'For approval',
  );
  return (
    <ReportScreen
      title={changeOrderCount === 1 ? 'Change order' : 'Change orders'}
      subtitle={uniq(purposes).join(' · ')}
      report={report}
    />
  );
}

export function SendChangeOrdersScreen(): ReactNode {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const groups = useMemo(
    () => listChangeOrderGroups(record, ids.split(','), profile, keyFingerprint),
    [record, ids, profile, keyFingerprint],
  );
  if (groups.length > 0) return <ChangeOrderReportScreen groups={groups} />;
  return (
    <MessageScreen
      headerTitle="Change orders"
      icon={FileX}
      onBack={navigateBack}
      title="Nothing to send"
      message="Go back and choose a change order that is pending or signed."
    />
  );
}
