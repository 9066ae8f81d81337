import { buildPhoto } from '../../../../test/builders/buildPhoto';
import { countPhotosByFilter, listPhotoRows, sortForViewing } from './photoRows';

const PHOTOS = [
  buildPhoto({ photoId: 'unexpected', kind: 'unexpected' }),
  buildPhoto({ photoId: 'before-a', kind: 'before', pairId: 'a' }),
  buildPhoto({ photoId: 'before-b', kind: 'before', pairId: 'b' }),
  buildPhoto({ photoId: 'progress', kind: 'progress' }),
  buildPhoto({ photoId: 'earlier-a', kind: 'after', pairId: 'a' }),
  buildPhoto({ photoId: 'after-a', kind: 'after', pairId: 'a' }),
];

it('lists the pairs in shooting order, then a section for each other kind', () => {
  expect(listPhotoRows(PHOTOS, 'all')).toMatchObject([
    { pair: { id: 'a' } },
    { pair: { id: 'b' } },
    { type: 'heading', kind: 'progress' },
    { photos: [{ id: 'progress' }] },
    { type: 'heading', kind: 'unexpected' },
    { photos: [{ id: 'unexpected' }] },
  ]);
});

it('lists one kind in rows of three, in shooting order', () => {
  const photos = ['1', '2', '3', '4'].map((photoId) => buildPhoto({ kind: 'progress', photoId }));

  expect(listPhotoRows(photos, 'progress')).toMatchObject([
    { photos: [{ id: '1' }, { id: '2' }, { id: '3' }] },
    { photos: [{ id: '4' }] },
  ]);
});

it('lists only open pairs under the missingAfter filter', () => {
  expect(listPhotoRows(PHOTOS, 'missingAfter')).toMatchObject([{ pair: { id: 'b' } }]);
});

it('counts the photos of each filter', () => {
  expect(countPhotosByFilter(PHOTOS)).toEqual({
    all: 6,
    missingAfter: 1,
    progress: 1,
    unexpected: 1,
  });
});

it('sorts every After photo next to its Before for the viewer', () => {
  expect(sortForViewing(PHOTOS).map(({ id }) => id)).toEqual([
    'before-a',
    'earlier-a',
    'after-a',
    'before-b',
    'progress',
    'unexpected',
  ]);
});
