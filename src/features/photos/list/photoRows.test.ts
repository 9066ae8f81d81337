import { buildPhoto } from '../../../../test/builders/buildPhoto';
import { listPhotoRows } from './photoRows';

it('lists the newest pair first and numbers pairs from the oldest', () => {
  const photos = ['older', 'newer'].map((pairId) => buildPhoto({ kind: 'before', pairId }));

  expect(listPhotoRows(photos)).toMatchObject([
    { pair: { id: 'newer' }, pairNumber: 2 },
    { pair: { id: 'older' }, pairNumber: 1 },
  ]);
});

it('lists other photos in rows of three, newest first', () => {
  const photos = ['1', '2', '3', '4'].map((photoId) => buildPhoto({ kind: 'progress', photoId }));

  expect(listPhotoRows(photos)).toMatchObject([
    { title: 'Progress (4)' },
    { photos: [{ id: '4' }, { id: '3' }, { id: '2' }] },
    { photos: [{ id: '1' }] },
  ]);
});

it('gives unexpected photos their own section', () => {
  const unexpectedPhoto = buildPhoto({ kind: 'unexpected' });
  const progressPhoto = buildPhoto({ kind: 'progress' });

  expect(listPhotoRows([unexpectedPhoto, progressPhoto])).toMatchObject([
    { title: 'Progress (1)' },
    { photos: [progressPhoto] },
    { title: 'Unexpected (1)' },
    { photos: [unexpectedPhoto] },
  ]);
});
