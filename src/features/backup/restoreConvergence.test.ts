import { difference } from 'es-toolkit';
import fc from 'fast-check';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createPartBytes,
  createTransferParts,
  restoreBackupBytes,
  sendToSecondPhone,
} from '../../../test/scenarios/backups';
import { type JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import { getUnlockedStorage } from '../../../test/scenarios/launchStore';
import { listFilePaths } from '../../domain/job/jobRecord';
import { readEncryptedFile } from '../../storage/encryptedFiles';

const YEAR_MS = 365 * 86_400_000;

type PhoneName = 'first' | 'slow' | 'fast';
type Phones = Record<PhoneName, JobScenario>;

/** Each resolves the ids of the sealed entries that it adds. */
const ACTIONS = {
  addPhoto: async (job: JobScenario) => [(await job.addPhoto()).id],
  async signChangeOrder(job: JobScenario) {
    await job.addChangeOrder();
    return [(await job.signPendingChangeOrders()).id];
  },
  async receiveJob(job: JobScenario, otherJob: JobScenario) {
    await restoreBackupBytes(job, ...(await createTransferParts(otherJob)));
    return [];
  },
  /** The newest part alone lacks the files of earlier parts. */
  async restoreNewestPart(job: JobScenario, otherJob: JobScenario) {
    await restoreBackupBytes(job, await createPartBytes(otherJob));
    return [];
  },
};

const phoneName = fc.constantFrom<PhoneName>('first', 'slow', 'fast');
const actionName = fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]));
const stepList = fc.array(fc.tuple(actionName, phoneName, phoneName), {
  minLength: 6,
  maxLength: 12,
});

async function copyToNewPhone(job: JobScenario, clockErrorMs: number) {
  const { clock, copy } = await sendToSecondPhone(job);
  clock.advanceTime(clockErrorMs);
  return copy;
}

/** Runs `steps` on three phones with wrong clocks, which then exchange the job until all have seen all. */
async function runSteps(steps: [keyof typeof ACTIONS, PhoneName, PhoneName][]) {
  const first = await saveFirstJob(createFakeServices());
  const slow = await copyToNewPhone(first, -YEAR_MS);
  const fast = await copyToNewPhone(first, YEAR_MS);
  const phones: Phones = { first, slow, fast };
  const sealedIds: string[] = [];
  for (const [name, phone, otherPhone] of steps) {
    sealedIds.push(...(await ACTIONS[name](phones[phone], phones[otherPhone])));
  }
  await ACTIONS.receiveJob(slow, first);
  await ACTIONS.receiveJob(fast, slow);
  await ACTIONS.receiveJob(first, fast);
  await ACTIONS.receiveJob(slow, fast);
  return { ...phones, sealedIds };
}

/** Rejects when a file of the record is unreadable. */
async function readWholeRecord(job: JobScenario) {
  const record = await job.loadRecord();
  const storage = getUnlockedStorage(job.store);
  await Promise.all(listFilePaths(record).map((path) => readEncryptedFile(storage, path)));
  return record;
}

it('gives three phones the same record, with every sealed entry and file', async () => {
  await fc.assert(
    fc.asyncProperty(stepList, async (steps) => {
      const { first, slow, fast, sealedIds } = await runSteps(steps);

      const record = await readWholeRecord(first);

      const storedIds = [...record.photos, ...record.signatures].map(({ id }) => id);
      expect(difference(sealedIds, storedIds)).toEqual([]);
      expect([await readWholeRecord(slow), await readWholeRecord(fast)]).toEqual([record, record]);
    }),
    { seed: 1, numRuns: 10 },
  );
});
