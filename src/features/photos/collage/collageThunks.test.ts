import { buildPhoto } from '../../../../test/builders/buildPhoto';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../../test/fakes/fakeJpeg';
import { setUpStore } from '../../../../test/scenarios/launchStore';
import type { Bytes } from '../../../domain/bytes';
import type { CompletePhotoPair } from '../../../domain/photo/photoPair';
import type { CaptureViewOptions } from '../../../services/images';
import { shareCollage } from './collageThunks';

const PAIR: CompletePhotoPair = {
  id: 'pair',
  before: buildPhoto({ kind: 'before' }),
  after: buildPhoto({ kind: 'after', capturedAtUtc: '2027-03-05T15:00:00.000Z' }),
  numberText: '1',
  earlierAfters: [],
};

async function setUpSharing() {
  const services = createFakeServices();
  const store = await setUpStore(services);
  const captureJpeg = jest.fn<Promise<Bytes>, [CaptureViewOptions]>();
  captureJpeg.mockResolvedValue(createFakeJpeg(499_999));
  return {
    services,
    captureJpeg,
    sharePair: () => store.dispatch(shareCollage(PAIR, captureJpeg)),
  };
}

it("names the file after the business and the After photo's date", async () => {
  const { services, sharePair } = await setUpSharing();

  await sharePair();

  expect(services.sharing.openShareSheet.mock.calls).toMatchObject([
    [{ fileName: 'Before-After_Ridgeline-Roofing_2027-03-05.jpg', mimeType: 'image/jpeg' }],
  ]);
});

it('lowers the quality, then the size, until the JPEG is under 500 KB', async () => {
  const { captureJpeg, sharePair } = await setUpSharing();
  captureJpeg
    .mockResolvedValueOnce(createFakeJpeg(900_000))
    .mockResolvedValueOnce(createFakeJpeg(700_000))
    .mockResolvedValueOnce(createFakeJpeg(500_000));

  await sharePair();

  expect(captureJpeg.mock.calls.flat()).toEqual([
    { widthPx: 1600, heightPx: 1377, quality: 0.85 },
    { widthPx: 1600, heightPx: 1377, quality: 0.7 },
    { widthPx: 1600, heightPx: 1377, quality: 0.55 },
    { widthPx: 1200, heightPx: 1033, quality: 0.55 },
  ]);
});

it('shares nothing when no encoding is under 500 KB', async () => {
  const { services, captureJpeg, sharePair } = await setUpSharing();
  captureJpeg.mockResolvedValue(createFakeJpeg(500_000));

  await expect(sharePair()).rejects.toThrow('No encoding of the collage is under 500000 bytes');
  expect(services.sharing.openShareSheet).not.toHaveBeenCalled();
});
