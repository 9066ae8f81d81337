import { difference, noop } from 'es-toolkit';
import fc from 'fast-check';
import { buildTerms } from '../../../test/builders/buildChangeOrder';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { copyToNewPhone, mergeIntoPhone } from '../../../test/scenarios/jobCopies';
import { type JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import { cancelChangeOrder, editChangeOrder } from '../../features/changeOrders/changeOrderThunks';
import { updateJob } from '../../store/jobThunks';
import { deletePhoto, saveCaption } from '../../store/photoThunks';
import { listPhotoPairs } from '../photo/photoPair';
import { MS_PER_DAY } from '../time';
import type { JobRecord } from './jobRecord';
import { mergeJobRecords } from './mergeJobRecords';
import { ENTRY_LIST_NAMES, type RecordEntry } from './recordEntries';
import { collectSignedPhotoIds } from './signedPhotoIds';

interface ActionContext {
  job: JobScenario;
  otherJob: JobScenario;
  record: JobRecord;
  /** Selects the entry or the value that the action uses. */
  seed: number;
}

function selectId(entries: readonly RecordEntry[], seed: number) {
  return entries[seed % entries.length]?.id ?? 'absent';
}

/** An action that the record does not allow rejects, and changes nothing. */
const ACTIONS = {
  addBefore: ({ job }) => job.addPhoto({ kind: 'before' }),
  addAfter: ({ job, record, seed }) =>
    job.addPhoto({ kind: 'after', pairId: selectId(listPhotoPairs(record.photos), seed) }),
  deletePhoto: ({ job, record, seed }) =>
    job.store.dispatch(deletePhoto(job.id, selectId(record.photos, seed))),
  editCaption: ({ job, record, seed }) =>
    job.store.dispatch(saveCaption(job.id, selectId(record.photos, seed), `Caption ${seed}`)),
  editTitle: ({ job, seed }) => job.store.dispatch(updateJob(job.id, { title: `Title ${seed}` })),
  addReading: ({ job }) => job.addReading(),
  addChangeOrder: ({ job, record, seed }) =>
    job.addChangeOrder({}, [selectId(record.photos, seed)]),
  editChangeOrder: ({ job, record, seed }) =>
    job.store.dispatch(
      editChangeOrder(job.id, selectId(record.changeOrders, seed), {
        terms: buildTerms({ laborHours: seed }),
        photoIds: [],
      }),
    ),
  voidChangeOrder: ({ job, record, seed }) =>
    job.store.dispatch(
      cancelChangeOrder(job.id, selectId(record.changeOrders, seed), 'voided', `Reason ${seed}`),
    ),
  signChangeOrders: ({ job }) => job.signPendingChangeOrders(),
  issueCertificate: ({ job }) => job.issueCertificate(),
  receiveCopy: ({ job, otherJob }) => mergeIntoPhone(otherJob, job),
} satisfies Record<string, (context: ActionContext) => Promise<unknown>>;

const phoneIndexArbitrary = fc.constantFrom<0 | 1 | 2>(0, 1, 2);
const clockOffsetArbitrary = fc.constantFrom(0, 90_000, -400 * MS_PER_DAY, 400 * MS_PER_DAY);

const HISTORIES = fc.sample(
  fc.record({
    clockOffsetsMs: fc.tuple(clockOffsetArbitrary, clockOffsetArbitrary),
    steps: fc.array(
      fc.record({
        actionName: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
        phoneIndex: phoneIndexArbitrary,
        otherPhoneIndex: phoneIndexArbitrary,
        seed: fc.nat(50),
      }),
      { minLength: 30, maxLength: 45 },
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
    await ACTIONS[actionName]({ job, otherJob: jobs[otherPhoneIndex], record, seed }).catch(noop);
    const ids = listEntryIds(await job.loadRecord());
    for (const id of ids) createdIds.add(id);
    if (actionName === 'deletePhoto') deletedIds.push(...difference(listEntryIds(record), ids));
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
