import { render, waitFor } from '@testing-library/react-native';
import { ExpoRoot, type Href, Link } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '../src/AppProviders';
import type { Services } from '../src/services/Services';
import { createAppStore } from '../src/store/createAppStore';
import { selectIndexRepair } from '../src/store/jobListSlice';
import { flushEffects } from './flushEffects';

/**
 * Launches the real routes, with a new store, on what `services` has stored. Unlike `renderRouter`
 * it keeps real timers: WebCrypto runs on other threads, which fake time would overtake.
 */
export async function renderApp({ services, url = '/' }: { services: Services; url?: Href }) {
  const store = createAppStore(services);
  render(
    <AppProviders services={services} store={store}>
      <ExpoRoot context={getMockContext('./src/app')} location={Link.resolveHref(url)} />
    </AppProviders>,
  );
  await waitFor(() => expect(selectIndexRepair(store.getState()).status).not.toBe('running'));
  await flushEffects();
  return { store };
}
