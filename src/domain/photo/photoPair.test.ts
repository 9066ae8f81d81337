import { buildJobRecord } from '../../../test/builders/buildJob';
import { buildPhoto } from '../../../test/builders/buildPhoto';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import type { JobRecord } from '../job/jobRecord';
import { mergeJobRecords } from '../job/mergeJobRecords';
import { addPhoto } from './addPhoto';
import type { Photo } from './photo';
import { planDeletion, removePhotos } from './photoDeletion';
import { setCurrentAfter } from './photoEdits';
import { findPhotoPair, listPhotoPairs } from './photoPair';

function buildBefore(pairId: string) {
  return buildPhoto({ kind: 'before', photoId: `before-${pairId}`, pairId, pairNumber: null });
}

function buildAfter(photoId: string) {
  return buildPhoto({ kind: 'after', photoId, pairId: 'a' });
}

function addPhotos(photos: Photo[]) {
  return photos.reduce(addPhoto, buildJobRecord());
}

function listNumbers({ photos }: JobRecord) {
  return listPhotoPairs(photos).map(({ id, numberText }) => `${id}: ${numberText}`);
}

describe('pair numbers', () => {
  const record = addPhotos(['a', 'b', 'c'].map(buildBefore));

  it('stay the same when another pair is deleted', () => {
    expect(listNumbers(removePhotos(record, ['before-a']))).toEqual(['b: 2', 'c: 3']);
  });

  it('continue after the highest', () => {
    const recordWithGap = removePhotos(record, ['before-a', 'before-b']);

    expect(listNumbers(addPhoto(recordWithGap, buildBefore('d')))).toEqual(['c: 3', 'd: 4']);
  });

  it('have no gap after the last pair is deleted', () => {
    const shortenedRecord = removePhotos(record, ['before-c']);

    expect(listNumbers(addPhoto(shortenedRecord, buildBefore('d')))).toEqual([
      'a: 1',
      'b: 2',
      'd: 3',
    ]);
  });

  it('differ for two pairs that got one number on different phones', () => {
    const mergedRecord = mergeJobRecords(
      addPhoto(record, buildBefore('d')),
      addPhoto(record, buildBefore('e')),
    );

    expect(listNumbers(mergedRecord)).toEqual(['a: 1', 'b: 2', 'c: 3', 'd: 4', 'e: 4-2']);
  });
});

describe('the current After', () => {
  const record = addPhotos([buildBefore('a'), ...['first', 'second', 'third'].map(buildAfter)]);

  it('is the most recent by default', () => {
    expect(findPhotoPair(record.photos, 'a')?.after?.id).toBe('third');
  });

  it('is the one that setCurrentAfter names', () => {
    expect(findPhotoPair(setCurrentAfter(record, 'first').photos, 'a')).toMatchObject({
      after: { id: 'first' },
      earlierAfters: [{ id: 'second' }, { id: 'third' }],
    });
  });

  it('is a retake that follows the choice', () => {
    const { photos } = addPhoto(setCurrentAfter(record, 'first'), buildAfter('retake'));

    expect(findPhotoPair(photos, 'a')?.after?.id).toBe('retake');
  });

  it('is the most recent after the chosen one is deleted', () => {
    const { photos } = removePhotos(setCurrentAfter(record, 'first'), ['first']);

    expect(findPhotoPair(photos, 'a')?.after?.id).toBe('third');
  });

  it('cannot be a Before photo', () => {
    expect(() => setCurrentAfter(record, 'before-a')).toThrow(RangeError);
  });
});

describe('deleting a Before photo', () => {
  const record = addPhotos([buildBefore('a'), ...['first', 'second'].map(buildAfter)]);

  it('succeeds together with all of its After photos', () => {
    expect(removePhotos(record, ['before-a', 'first', 'second']).photos).toEqual([]);
  });

  it('is restricted while an earlier After photo stays', () => {
    expect(() => removePhotos(record, ['before-a', 'second'])).toThrow(
      'Photo before-a is still referenced',
    );
  });

  it('with its current After is planned to include the earlier ones', () => {
    expect(planDeletion(record, ['before-a', 'second'])).toEqual({
      deletableIds: ['before-a', 'second', 'first'],
      earlierAfterCount: 1,
      restrictions: new Map(),
    });
  });

  it('of a certified pair is planned to keep the earlier After photos', async () => {
    const job = await saveFirstJob(createFakeServices());
    const { pairId, before } = await job.addPhotoPair();
    const retake = await job.addPhoto({ kind: 'after', pairId });
    await job.issueCertificate();

    expect(planDeletion(await job.loadRecord(), [before.id, retake.id]).deletableIds).toEqual([]);
  });
});
