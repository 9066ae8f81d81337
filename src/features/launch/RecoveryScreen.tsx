import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';

import { DiagnosticsRow } from '../../common/diagnostics/DiagnosticsRow';
import { APP_NAME } from '../../domain/appName';
import { useServices } from '../../services/ServicesContext';
import { logError } from '../../storage/errorLog';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';

/** Replaces the app after a render error. Retrying mounts the root layout, which launches again. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const t = useTranslator();
  const services = useServices();
  useEffect(() => void logError(services, 'render', error), [services, error]);
  return (
    <Screen
      header={<Header title={APP_NAME} />}
      footer={<Button variant="primary" label={t('Reopen the app')} onPress={() => void retry()} />}
    >
      <EmptyState
        icon={TriangleAlert}
        title={t('Something went wrong')}
        message={t('Everything you saved is still on this phone. Reopen the app to carry on.')}
      />
      <DiagnosticsRow />
    </Screen>
  );
}
