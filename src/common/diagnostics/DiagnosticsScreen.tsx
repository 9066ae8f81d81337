import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useCallback } from 'react';

import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TaskProgressBar } from '../async/TaskProgressBar';
import { useAsyncAction } from '../async/useAsyncAction';
import { useAsyncValue } from '../async/useAsyncValue';
import { useTaskMonitor } from '../async/useTaskMonitor';
import {
  createDiagnosticsReport,
  type DiagnosticsReport,
  shareDiagnosticsReport,
} from './diagnosticsReport';
import { DiagnosticsResults } from './DiagnosticsResults';

function ShareReportButton({ report }: { report: DiagnosticsReport }): ReactNode {
  const t = useTranslator();
  const services = useServices();
  const share = useAsyncAction(
    () => shareDiagnosticsReport(services, report),
    t('The results could not be shared. Try again.'),
  );
  return (
    <>
      <ErrorNotice message={share.errorMessage} />
      <Button
        variant="primary"
        icon={Share2}
        label={t('Share results')}
        isPending={share.isPending}
        onPress={share.runAction}
      />
    </>
  );
}

export function DiagnosticsScreen({ onBack }: { onBack: () => void }): ReactNode {
  const t = useTranslator();
  const services = useServices();
  const { fraction, createMonitor } = useTaskMonitor();
  // Each failure is part of the report, so this load rejects only on unmount.
  const report = useAsyncValue(
    useCallback(
      () => createDiagnosticsReport(services, createMonitor()),
      [services, createMonitor],
    ),
  );
  const isLoaded = report.status === 'loaded';
  return (
    <Screen
      header={<Header title={t('Diagnostics')} onBack={onBack} />}
      footer={isLoaded && <ShareReportButton report={report.value} />}
    >
      {isLoaded ? (
        <DiagnosticsResults report={report.value} />
      ) : (
        <TaskProgressBar label={t('Checking this phone…')} fraction={fraction} />
      )}
    </Screen>
  );
}
