import { screen, waitFor } from '@testing-library/react-native';

import type { Services } from '../../src/services/Services';
import type { FakeServices } from '../fakes/createFakeServices';

export async function listDraftKeys({ keyValueStore }: Services) {
  return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith('drafts/'));
}

/** Moves the app to the background, waits until its first draft is stored, and unmounts it. */
export async function killAppAfterDraftWrite(services: FakeServices) {
  await services.system.foregroundChanges.emitEvent(false);
  await waitFor(async () => expect(await listDraftKeys(services)).toHaveLength(1));
  screen.unmount();
}
