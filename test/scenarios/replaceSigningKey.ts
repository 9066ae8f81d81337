import { generateKeyMaterial } from '../../src/crypto/keys';
import { readStoredKeys, writeStoredKeys } from '../../src/storage/storedKeys';
import { JobScenario } from './JobScenario';
import { launchStore } from './launchStore';

/** Relaunches with a new signing key, which leaves `job` as if restored onto another phone. */
export async function replaceSigningKey({ services, id }: JobScenario): Promise<JobScenario> {
  const storedKeys = await readStoredKeys(services);
  if (storedKeys === null || storedKeys === 'erasing') throw new Error('No keys are stored');
  const { privateKey, publicKey } = await generateKeyMaterial(services);
  await writeStoredKeys(services, { ...storedKeys, privateKey, publicKey });
  return new JobScenario(services, await launchStore(services), id);
}
