import type { Bytes } from '../../src/domain/bytes';
import type { FakeServices } from '../fakes/createFakeServices';

export const PICKED_URI = 'file:///cache/PickedFiles/copy';

/** Makes the file picker resolve a copy of `bytes` at `PICKED_URI`. */
export async function setPickedFile({ fileSystem, filePicker }: FakeServices, bytes: Bytes) {
  await fileSystem.writeFile(PICKED_URI, bytes);
  filePicker.pickFile.mockResolvedValue(PICKED_URI);
}
