import { buildChangeOrder } from '../../../test/builders/buildChangeOrder';
import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import { buildMarkupShape } from '../../../test/builders/buildMarkup';
import { buildPhoto } from '../../../test/builders/buildPhoto';
import type { JobRecord } from './jobRecord';
import { describeMergeChange, listMergeChanges } from './mergeChanges';

function describeChanges(overrides: Partial<JobRecord>, mergedOverrides: Partial<JobRecord>) {
  const record = buildJobRecord(overrides);
  return listMergeChanges(record, { ...record, ...mergedOverrides }).map((change) =>
    describeMergeChange(change, 'en-US'),
  );
}

it('names a deleted photo', () => {
  expect(describeChanges({ photos: [buildPhoto()] }, { photos: [] })).toEqual([
    'Deleted, as in the other copy: Progress photo, Mar 1, 2027, 10:00 AM',
  ]);
});

it('names a photo that lost a markup shape', () => {
  const photo = { ...buildPhoto(), markup: [buildMarkupShape({ type: 'arrow' })] };
  const mergedPhoto = { ...photo, markup: [buildMarkupShape({ type: 'circle' })] };

  expect(describeChanges({ photos: [photo] }, { photos: [mergedPhoto] })).toEqual([
    "Markup replaced with the other copy's: Progress photo, Mar 1, 2027, 10:00 AM",
  ]);
});

it('ignores a photo that only gained a markup shape', () => {
  const photo = buildPhoto();
  const mergedPhoto = { ...photo, markup: [buildMarkupShape()] };

  expect(describeChanges({ photos: [photo] }, { photos: [mergedPhoto] })).toEqual([]);
});

it.each([
  [{ photoIds: ['other'] }, "Change order 1 now has the other copy's choice of photos."],
  [{ status: 'authorized' as const }, 'Change order 1 is now: Authorized'],
])('names a change order that got %j', (mergedFields, expectedLine) => {
  const changeOrder = buildChangeOrder({ number: 1, photoIds: ['own'] });

  expect(
    describeChanges(
      { changeOrders: [changeOrder] },
      { changeOrders: [{ ...changeOrder, ...mergedFields }] },
    ),
  ).toEqual([expectedLine]);
});

it('states that the job was archived', () => {
  const job = buildJob();

  expect(describeChanges({ job }, { job: { ...job, isArchived: true } })).toEqual([
    'Archived, as in the other copy.',
  ]);
});
