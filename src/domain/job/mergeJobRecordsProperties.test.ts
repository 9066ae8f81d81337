import { difference, noop } from 'es-toolkit';
import fc from 'fast-check';
import { buildPayment } from '../../../test/builders/buildPayment';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { JOB_ACTIONS, type JobActionName } from '../../../test/scenarios/jobActions';
import { copyToNewPhone } from '../../../test/scenarios/jobCopies';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { savePayment } from '../../features/payments/paymentThunks';
import { isRestorableRecord } from '../../storage/backup/recordEntries';
import { MS_PER_DAY } from '../time';
import type { JobRecord } from './jobRecord';
import { mergeJobRecords } from './mergeJobRecords';
import { ENTRY_LIST_NAMES } from './recordEntries';
import { collectSignedPhotoIds } from './signedPhotoIds';

const ACTION_NAMES = Object.keys(JOB_ACTIONS) as JobActionName[];
const DELETING_ACTION_NAMES: JobActionName[] = ['deletePhoto', 'deletePayment', 'deleteDelivery'];

const actionNameArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...ACTION_NAMES) },
  { weight: 1, arbitrary: fc.constant<JobActionName>('receiveCopy') },
);
const phoneIndexArbitrary = fc.constantFrom<0 | 1 | 2>(0, 1, 2);
const clockOffsetArbitrary = fc.constantFrom(0, 90_000, -400 * MS_PER_DAY, 400 * MS_PER_DAY);

const HISTORIES = fc.sample(
  fc.record({
    clockOffsetsMs: fc.tuple(clockOffsetArbitrary, clockOffsetArbitrary),
    steps: fc.array(
      fc.record({
        actionName: fc.noBias(actionNameArbitrary),
        phoneIndex: phoneIndexArbitrary,
        otherPhoneIndex: phoneIndexArbitrary,
        seed: fc.nat(50),
      }),
      { minLength: 50, maxLength: 70 },
    ),
  }),
  { seed: 12, numRuns: 25 },
);

function listEntryIds(record: JobRecord) {
  return ENTRY_LIST_NAMES.flatMap((listName) => record[listName].map(({ id }) => id));
}

/** Runs the steps on three phones. Resolves their records, and the ids that no user deleted. */
async function runHistory({ clockOffsetsMs, steps }: (typeof HISTORIES)[number]) {
  const firstJob = await saveFirstJob(createFakeServices());
  await firstJob.addPhotoPair();
  await firstJob.addPhoto({ kind: 'before' });
  await firstJob.addChangeOrder();
  await firstJob.addReading();
  await firstJob.store.dispatch(savePayment(firstJob.id, buildPayment()));
  const jobs = [
    firstJob,
    await copyToNewPhone(firstJob, clockOffsetsMs[0]),
    await copyToNewPhone(firstJob, clockOffsetsMs[1]),
  ] as const;
  const createdIds = new Set<string>();
  const deletedIds: string[] = [];

  for (const { actionName, phoneIndex, otherPhoneIndex, seed } of steps) {
    const job = jobs[phoneIndex];
    const record = await job.loadRecord();
    await JOB_ACTIONS[actionName]({ job, otherJob: jobs[otherPhoneIndex], record, seed }).catch(
      noop,
    );
    const ids = listEntryIds(await job.loadRecord());
    for (const id of ids) createdIds.add(id);
    if (DELETING_ACTION_NAMES.includes(actionName)) {
      deletedIds.push(...difference(listEntryIds(record), ids));
    }
  }

  const [first, second, third] = await Promise.all([
    jobs[0].loadRecord(),
    jobs[1].loadRecord(),
    jobs[2].loadRecord(),
  ]);
  return { first, second, third, expectedIds: difference([...createdIds], deletedIds) };
}

describe.each(HISTORIES)('random history %#', (history) => {
  let result: Awaited<ReturnType<typeof runHistory>>;
  let merged: JobRecord;

  beforeAll(async () => {
    result = await runHistory(history);
    merged = mergeJobRecords(mergeJobRecords(result.first, result.second), result.third);
  });

  it('loses no entry that no user deleted', () => {
    expect(difference(result.expectedIds, listEntryIds(merged))).toEqual([]);
  });

  it('keeps every photo that signed content shows', () => {
    expect(difference([...collectSignedPhotoIds(merged)], listEntryIds(merged))).toEqual([]);
  });

  it('keeps all signed and sent content', () => {
    const { first, second, third } = result;

    expect(merged.signedContents).toEqual({
      ...first.signedContents,
      ...second.signedContents,
      ...third.signedContents,
    });
  });

  it('yields a record that a backup accepts', async () => {
    expect(await isRestorableRecord(merged, merged.job.id)).toBe(true);
  });

  it('is commutative', () => {
    expect(mergeJobRecords(result.first, result.second)).toEqual(
      mergeJobRecords(result.second, result.first),
    );
  });

  it('is idempotent', () => {
    expect(mergeJobRecords(result.first, result.first)).toEqual(result.first);
  });

  it('keeps the same entries in another order', () => {
    const reordered = mergeJobRecords(result.first, mergeJobRecords(result.third, result.second));

    expect(listEntryIds(reordered)).toEqual(listEntryIds(merged));
  });

  it('converges after two rounds of exchanges', () => {
    const copies = [result.first, result.second, result.third];
    const converged = copies.reduce(mergeJobRecords, merged);

    expect(copies.map((copy) => mergeJobRecords(copy, converged))).toEqual([
      converged,
      converged,
      converged,
    ]);
  });
});
