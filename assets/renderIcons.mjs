import path from 'node:path';
import sharp from 'sharp';

for (const name of ['icon', 'adaptive-icon', 'monochrome-icon']) {
  const basePath = path.join(import.meta.dirname, name);
  await sharp(`${basePath}.svg`).toFile(`${basePath}.png`);
}
