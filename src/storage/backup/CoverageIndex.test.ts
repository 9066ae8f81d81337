import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { getUnlockedStorage, setUpStore } from '../../../test/scenarios/launchStore';
import { CoverageIndex } from './CoverageIndex';

it('keeps every value under 300 KB with 10,000 jobs in five parts each', async () => {
  const services = createFakeServices();
  const coverageIndex = new CoverageIndex(getUnlockedStorage(await setUpStore(services)));
  const partIds = range(5).map(() => '0123456789abcdef');
  const coverage = {
    revision: 120,
    updatedAtMs: 1.8e12,
    draftsHash: '',
    isComplete: true,
    partIds,
  };
  range(10_000).forEach(() => coverageIndex.setCoverage(randomUUID(), coverage));

  await coverageIndex.saveShards();

  const lengths = [...services.keyValueStore.values.values()].map((value) => value.length);
  expect(Math.max(...lengths)).toBeLessThan(300_000);
});
