import { buildJobRecord } from '../../../test/builders/buildJob';
import { buildPhoto } from '../../../test/builders/buildPhoto';
import { addPhoto } from './addPhoto';

it('appends an After photo whose Before photo is in the job', () => {
  const before = buildPhoto({ kind: 'before', pairId: 'pair-1' });
  const after = buildPhoto({ kind: 'after', pairId: 'pair-1' });

  expect(addPhoto(buildJobRecord({ photos: [before] }), after).photos).toEqual([before, after]);
});

it('refuses an After photo whose Before photo is not in the job', () => {
  const record = buildJobRecord({ photos: [buildPhoto({ kind: 'before', pairId: 'pair-2' })] });
  const after = buildPhoto({ kind: 'after', pairId: 'pair-1' });

  expect(() => addPhoto(record, after)).toThrow('has no Before photo');
});

it('refuses a second photo with the same photoId', () => {
  const record = buildJobRecord({ photos: [buildPhoto({ photoId: 'photo-1' })] });

  expect(() => addPhoto(record, buildPhoto({ photoId: 'photo-1' }))).toThrow(
    'Photo photo-1 is already stored',
  );
});
