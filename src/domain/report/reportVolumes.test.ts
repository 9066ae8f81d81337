import { range } from 'es-toolkit';
import { buildJobRecord } from '../../../test/builders/buildJob';
import { buildPhoto } from '../../../test/builders/buildPhoto';
import { listVolumePhotos, planReportVolumes } from './reportVolumes';

it.each([
  { photoCount: 0, expectedCounts: [0] },
  { photoCount: 60, expectedCounts: [60] },
  { photoCount: 61, expectedCounts: [32, 29] },
  { photoCount: 150, expectedCounts: [50, 50, 50] },
])('splits $photoCount photos into $expectedCounts', ({ photoCount, expectedCounts }) => {
  const photos = range(photoCount).map(() => buildPhoto({ kind: 'progress' }));

  const volumes = planReportVolumes(buildJobRecord({ photos }));

  expect(volumes.map((volume) => listVolumePhotos(volume).length)).toEqual(expectedCounts);
});

it('omits an earlier After by default', () => {
  const before = buildPhoto({ kind: 'before', pairId: 'pair' });
  const earlierAfter = buildPhoto({ kind: 'after', pairId: 'pair' });
  const after = buildPhoto({ kind: 'after', pairId: 'pair' });

  const [volume] = planReportVolumes(buildJobRecord({ photos: [before, earlierAfter, after] }));

  expect(listVolumePhotos(volume).map(({ id }) => id)).toEqual([before.id, after.id]);
});

it('omits an unexpected photo that no change order uses by default', () => {
  const [volume] = planReportVolumes(
    buildJobRecord({ photos: [buildPhoto({ kind: 'unexpected' })] }),
  );

  expect(listVolumePhotos(volume)).toEqual([]);
});

it('omits a selected photo whose section is not selected', () => {
  const photo = buildPhoto({ kind: 'progress' });

  const [volume] = planReportVolumes(buildJobRecord({ photos: [photo] }), {
    sections: ['pairs'],
    photoIds: new Set([photo.id]),
  });

  expect(listVolumePhotos(volume)).toEqual([]);
});
