import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { AppLocaleProvider } from './common/locale/AppLocaleProvider';
import { AppLockProvider } from './features/lock/AppLockProvider';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import type { AppStore } from './store/createAppStore';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <AppLocaleProvider>
              <AppLockProvider>{children}</AppLockProvider>
            </AppLocaleProvider>
          </KeyboardProvider>
          <StatusBar style="light" />
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
