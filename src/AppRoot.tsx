import { ExpoRoot } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AppProviders } from './AppProviders';
import type { Services } from './services/Services';
import { createAppStore } from './store/createAppStore';

export function AppRoot({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={require.context('./app')} />
    </AppProviders>
  );
}
