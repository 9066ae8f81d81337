import { uniq } from 'es-toolkit';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useClientLocale } from '../../../common/locale/localeHooks';
import { navigateBack } from '../../../common/navigation/routes';
import { ReportScreen } from '../../../common/sharing/ReportScreen';
import { getGroupPurpose, GROUP_PURPOSE_LABELS } from '../../../documents/changeOrderWording';
import type { ChangeOrderGroup } from '../../../documents/documentInputs';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../services/systemClock';
import { useAppSelector } from '../../../store/hooks';
import { selectKeyFingerprint, selectProfile } from '../../../store/sessionSlice';
import { useTranslator } from '../../../ui/LocaleContext';
import { MessageScreen } from '../../../ui/MessageScreen';
import { UnsavedEditGate } from '../UnsavedEditGate';
import { useChangeOrderIds } from '../useChangeOrderIds';
import { listChangeOrderGroups } from './changeOrderGroups';
import { createChangeOrderReport } from './changeOrderReport';

function ChangeOrderReportScreen({ groups }: { groups: ChangeOrderGroup[] }): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const clientLocale = useClientLocale(record.job);
  const { clock } = useServices();
  // Each send changes the record, which must not print the report again.
  const [report] = useState(() =>
    createChangeOrderReport(record, profile, { groups, createdOn: getToday(clock) }, clientLocale),
  );
  const count = groups.flatMap(({ entries }) => entries).length;
  const purposeLabels = groups.map((group) => t(GROUP_PURPOSE_LABELS[getGroupPurpose(group)]));
  return (
    <ReportScreen
      title={t('{count, plural, one {Change order} other {Change orders}}', { count })}
      subtitle={uniq(purposeLabels).join(' · ')}
      report={report}
    />
  );
}

export function SendChangeOrdersScreen(): ReactNode {
  const t = useTranslator();
  const changeOrderIds = useChangeOrderIds();
  const profile = useAppSelector(selectProfile);
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const groups = listChangeOrderGroups(useJobRecord(), changeOrderIds, profile, keyFingerprint);
  if (groups.length === 0) {
    return (
      <MessageScreen
        headerTitle={t('Change orders')}
        icon={FileX}
        onBack={navigateBack}
        title={t('Nothing to send')}
        message={t('Go back and choose a change order that is pending or signed.')}
      />
    );
  }
  return (
    <UnsavedEditGate changeOrderIds={changeOrderIds}>
      <ChangeOrderReportScreen groups={groups} />
    </UnsavedEditGate>
  );
}
