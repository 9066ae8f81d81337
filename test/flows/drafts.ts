import { screen, waitFor } from '@testing-library/react-native';

import type { Services } from '../../src/services/Services';
import type { FakeServices } from '../fakes/createFakeServices';

export async function listDraftKeys({ keyValueStore }: Services) {
  return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith('drafts/'));
}

/** Moves the app to the background, waits until `draftCount` drafts are stored, and unmounts it. */
export async function killAppAfterDraftWrite(services: FakeServices, draftCount = 1) {
  await services.system.foregroundChanges.emitEvent(false);
  await waitFor(async () => expect(await listDraftKeys(services)).toHaveLength(draftCount));
  screen.unmount();
}
