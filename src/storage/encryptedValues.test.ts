import { createFakeServices } from '../../test/fakes/createFakeServices';
import { getUnlockedStorage, setUpStore } from '../../test/scenarios/launchStore';
import { writeEncryptedValue } from './encryptedValues';

it('refuses a value that Android could not read back', async () => {
  const storage = getUnlockedStorage(await setUpStore(createFakeServices()));

  await expect(writeEncryptedValue(storage, 'draft', 'a'.repeat(1_600_000))).rejects.toThrow(
    RangeError,
  );
});
