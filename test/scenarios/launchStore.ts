import type { Profile } from '../../src/domain/profile/profile';
import type { Services } from '../../src/services/Services';
import type { UnlockedStorage } from '../../src/storage/AppStorage';
import { type AppStore, createAppStore } from '../../src/store/createAppStore';
import { launchApp } from '../../src/store/launchThunks';
import { completeSetup } from '../../src/store/setupThunks';
import { buildProfile } from '../builders/buildProfile';

/** Starts the app without its screens. A second call on the same `services` is a relaunch. */
export async function launchStore(services: Services): Promise<AppStore> {
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  return store;
}

/** Launches a new install and completes Setup. */
export async function setUpStore(
  services: Services,
  profile: Partial<Profile> = {},
): Promise<AppStore> {
  const store = await launchStore(services);
  await store.dispatch(completeSetup(buildProfile(profile)));
  return store;
}

export function getUnlockedStorage(store: AppStore): UnlockedStorage {
  return store.dispatch((_dispatch, _getState, { storage }) => storage.unlocked);
}
