import { buildContentOf, buildPhotoPair } from '../../../test/builders/buildContentOf';
import { buildJobRecord } from '../../../test/builders/buildJob';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import type { JobRecord } from '../job/jobRecord';
import { findDateConflict, findStartDate } from './certificateDates';

const MARCH_9 = '2027-03-09';

function buildRecordWithPair(capturedAtUtc: string): JobRecord {
  const { before, after } = buildPhotoPair({ capturedAtUtc });
  return buildJobRecord({ photos: [before, after] });
}

it.each([
  { completedOn: '2027-03-04', expectedConflict: { cause: 'photo', eventDate: '2027-03-05' } },
  { completedOn: '2027-03-05', expectedConflict: null },
  { completedOn: '2027-03-09', expectedConflict: null },
  { completedOn: '2027-03-10', expectedConflict: { cause: 'today', eventDate: '2027-03-09' } },
])(
  'returns $expectedConflict for the completion date $completedOn',
  ({ completedOn, expectedConflict }) => {
    // 9 PM on March 5, local time.
    const record = buildRecordWithPair('2027-03-06T02:00:00.000Z');

    expect(findDateConflict(record, buildContentOf(record, { completedOn }), MARCH_9)).toEqual(
      expectedConflict,
    );
  },
);

it('reports a change order that was signed after the completion date', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addChangeOrder();
  await job.signPendingChangeOrders({ signedAtUtc: '2027-03-07T15:00:00.000Z' });
  const record = await job.loadRecord();

  const conflict = findDateConflict(
    record,
    buildContentOf(record, { completedOn: '2027-03-06' }),
    MARCH_9,
  );

  expect(conflict).toEqual({ cause: 'changeOrder', eventDate: '2027-03-07' });
});

describe('photos that were imported after the work', () => {
  function buildRecordWithImports(): JobRecord {
    const { before, after } = buildPhotoPair({
      capturedAtUtc: '2027-03-08T15:00:00.000Z',
      importedFile: { localTime: null, lat: null, lng: null },
    });
    return buildJobRecord({ photos: [before, after] });
  }

  it('do not conflict with an earlier completion date', () => {
    const record = buildRecordWithImports();

    expect(
      findDateConflict(record, buildContentOf(record, { completedOn: '2027-03-04' }), MARCH_9),
    ).toBeNull();
  });

  it('give no start date', () => {
    expect(findStartDate(buildRecordWithImports(), '2027-03-09')).toBeNull();
  });
});

it('accepts a change order that was signed on paper in time, and attached later', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addChangeOrder();
  const paper = { signedOn: '2027-03-02', attachmentSealHashes: [] };
  await job.signPendingChangeOrders({ signedAtUtc: '2027-03-07T15:00:00.000Z', paper });
  const record = await job.loadRecord();

  const content = buildContentOf(record, { completedOn: '2027-03-06' });

  expect(findDateConflict(record, content, MARCH_9)).toBeNull();
});
