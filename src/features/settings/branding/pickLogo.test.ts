import sharp from 'sharp';
import { viewAsBytes } from '../../../../dev/node/nodeCodecs';
import { createImagingServices } from '../../../../test/fakes/createImagingServices';
import { pickLogo } from './pickLogo';

async function createImageBytes(format: 'png' | 'jpeg') {
  const create = { width: 40, height: 20, channels: 3, background: 'navy' } as const;
  return viewAsBytes(await sharp({ create }).toFormat(format).toBuffer());
}

it('returns null when the picker is cancelled', async () => {
  expect(await pickLogo(createImagingServices())).toBeNull();
});

it.each(['png', 'jpeg'] as const)('leaves no plaintext copy of a %s', async (format) => {
  const services = createImagingServices();
  services.photoLibrary.selectFiles([
    { fileName: `logo.${format}`, bytes: await createImageBytes(format) },
  ]);

  await pickLogo(services);

  expect(services.fileSystem.listUris(services.fileSystem.cacheDirectoryUri)).toEqual([]);
});
