import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

/** Replaces the app after a render error. Retrying mounts the root layout, which launches again. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen
      header={<Header title="Before After" />}
      footer={<Button variant="primary" label="Reopen the app" onPress={() => void retry()} />}
    >
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Everything you saved is still on this phone. Reopen the app to carry on."
      />
    </Screen>
  );
}
