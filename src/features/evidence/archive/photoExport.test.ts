import { parse } from 'papaparse';
import { buildJobRecord } from '../../../../test/builders/buildJob';
import { buildTextShape } from '../../../../test/builders/buildMarkup';
import { buildPhoto } from '../../../../test/builders/buildPhoto';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { exportArchive } from '../../../../test/scenarios/exportArchive';
import { saveFirstJob } from '../../../../test/scenarios/JobScenario';
import type { Photo } from '../../../domain/photo/photo';
import { saveMarkup } from '../../../store/photoThunks';
import { formatPhotosCsv } from './measurementCsvs';

const IMPORTED_FILE = { localTime: '2026-11-03T14:05:09', lat: 39.5, lng: -105 };

function parseFirstRow(photo: Photo) {
  return parse(formatPhotosCsv(buildJobRecord({ photos: [photo] })), { header: true }).data[0];
}

it('lists an imported photo with its import time and unverified metadata', () => {
  expect(parseFirstRow(buildPhoto({ importedFile: IMPORTED_FILE }))).toMatchObject({
    File: 'photos/0001-progress-imported.jpg',
    Source: 'Imported',
    'Taken (UTC)': '',
    'Imported (UTC)': '2027-03-01T15:00:00.000Z',
    'File time (unverified)': '2026-11-03T14:05:09',
    'File latitude (unverified)': '39.5',
    'File longitude (unverified)': '-105',
  });
});

it("lists a pair's stored number", () => {
  expect(parseFirstRow(buildPhoto({ kind: 'before', pairId: 'a', pairNumber: 7 }))).toMatchObject({
    Pair: 'Pair 7',
  });
});

it('exports markup as an SVG over the original', async () => {
  const job = await saveFirstJob(createFakeServices());
  const photo = await job.addPhoto();
  await job.store.dispatch(saveMarkup(job.id, photo.id, [buildTextShape('Leak')]));

  const { readText } = await exportArchive(job);

  expect(readText('photos/0001-progress.svg')).toMatch(
    /href="\.\.\/photos\/0001-progress\.jpg"[^]*>Leak</,
  );
});
