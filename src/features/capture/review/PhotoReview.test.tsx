import { screen } from '@testing-library/react-native';

import {
  aimPhone,
  keepReviewedPhoto,
  openAfterCamera,
  openBeforeCamera,
  pressButtonTwice,
  reportFix,
  takePhoto,
} from '../../../../test/flows/capture';
import { listCameraFiles } from '../../../../test/scenarios/cameraFiles';
import { readStoredRecord } from '../../../../test/scenarios/readStoredRecord';
import { enterText, pressButton } from '../../../../test/userActions';

async function openReview() {
  const { services, job } = await openBeforeCamera();
  await takePhoto();
  return { services, job };
}

async function discardReviewedPhoto() {
  await pressButton('Back');
  await pressButton('Discard');
}

it('shows the stamp and the shortened seal hash', async () => {
  const { services } = await openBeforeCamera();
  await reportFix(services);
  await aimPhone(services, { headingDeg: 92 });

  await takePhoto();

  expect(screen.getByText('2027-03-01 15:00:00 UTC')).toBeOnTheScreen();
  expect(screen.getByText('39.761842, -105.011237')).toBeOnTheScreen();
  expect(screen.getByText('92° E magnetic')).toBeOnTheScreen();
  expect(screen.getByText('no current reading')).toBeOnTheScreen();
  expect(screen.getByText(/^[0-9A-F]{4}( [0-9A-F]{4}){3}$/)).toBeOnTheScreen();
});

it('warns when the clock is earlier than the last photo of the job', async () => {
  await openAfterCamera({ capturedAtUtc: '2027-03-02T15:00:00.000Z' });

  await takePhoto();

  expect(
    screen.getByText(/earlier than this job's last photo, from Mar 2, 2027/),
  ).toBeOnTheScreen();
});

it.each([
  ['Keep', keepReviewedPhoto],
  ['Retake', () => pressButton('Retake')],
  ['Discard', discardReviewedPhoto],
])('deletes the plaintext file on %s', async (_label, closeReview) => {
  const { services } = await openReview();

  await closeReview();

  expect(listCameraFiles(services)).toEqual([]);
});

it('stores nothing on Discard', async () => {
  const { services, job } = await openReview();

  await discardReviewedPhoto();

  expect((await readStoredRecord(services, job.id)).photos).toEqual([]);
});

it('asks before Back discards the photo', async () => {
  await openReview();

  await pressButton('Back');

  expect(screen.getByText('This photo has not been saved.')).toBeOnTheScreen();
});

it('stores only the second photo after a retake', async () => {
  const { services, job } = await openReview();

  await pressButton('Retake');
  await aimPhone(services, { headingDeg: 200 });
  await takePhoto();
  await keepReviewedPhoto();

  const { photos } = await readStoredRecord(services, job.id);
  expect(photos).toMatchObject([{ stamp: { headingDeg: 200 } }]);
});

it('stores one photo on a double tap of Keep', async () => {
  const { services, job } = await openReview();

  await pressButtonTwice('Keep');

  await screen.findByRole('button', { name: 'Add Before' });
  expect((await readStoredRecord(services, job.id)).photos).toHaveLength(1);
});

it('shows the cause of a failed Keep', async () => {
  const { services } = await openReview();
  services.fileSystem.freeByteCount = 0;

  await pressButton('Keep');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not enough storage/);
});

it('stores the photo when a failed Keep is retried', async () => {
  const { services, job } = await openReview();
  services.images.resizeJpeg.mockRejectedValueOnce(new Error('Out of memory'));
  await pressButton('Keep');
  await screen.findByRole('alert');

  await keepReviewedPhoto();

  expect((await readStoredRecord(services, job.id)).photos).toHaveLength(1);
});

it("shows the camera's file by its URI", async () => {
  const { services } = await openReview();

  expect(screen.getByRole('img', { name: 'The photo you took' })).toHaveProp('source', [
    { uri: listCameraFiles(services)[0] },
  ]);
});

it('stores the trimmed caption', async () => {
  const { services, job } = await openReview();
  await enterText('Caption (optional)', ' North slope ');

  await keepReviewedPhoto();

  expect((await readStoredRecord(services, job.id)).photos).toMatchObject([
    { caption: 'North slope' },
  ]);
});

it('stays open when the caption is too long', async () => {
  await openReview();
  await enterText('Caption (optional)', 'a'.repeat(201));

  await pressButton('Keep and next');

  expect(await screen.findByText(/Use 200 characters or fewer/)).toBeOnTheScreen();
});
