import sharp, { type Create } from 'sharp';
import { viewAsBytes } from '../../dev/node/nodeCodecs';
import { createImagingServices } from '../../test/fakes/createImagingServices';
import { renderLogo } from './renderLogo';

async function renderCreatedLogo(create: Create) {
  const pngBytes = viewAsBytes(await sharp({ create }).png().toBuffer());
  return Buffer.from(await renderLogo(createImagingServices().images, pngBytes));
}

it('keeps transparency', async () => {
  const logo = await renderCreatedLogo({
    width: 40,
    height: 40,
    channels: 4,
    background: '#00000000',
  });

  expect((await sharp(logo).stats()).isOpaque).toBe(false);
});

it('scales a wide image down to 600 px', async () => {
  const logo = await renderCreatedLogo({
    width: 1800,
    height: 300,
    channels: 3,
    background: 'navy',
  });

  expect(await sharp(logo).metadata()).toMatchObject({ width: 600, height: 100 });
});

it('keeps an incompressible image within 60 KB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 } as const;

  const logo = await renderCreatedLogo({
    width: 600,
    height: 240,
    channels: 3,
    background: 'gray',
    noise,
  });

  expect(logo.length).toBeLessThanOrEqual(60_000);
});
