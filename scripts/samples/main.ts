/** Writes a sample of each document that the app makes. */
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { formatByteCount } from '../../src/domain/text/byteCountText';
import { createSamples } from './createSamples';
import { createJpegSource, createSceneSource } from './photoSources';

const USAGE = 'Usage: npm run samples -- <output_directory> [--photos <directory>]';

async function readJpegs(photoDirectory: string): Promise<Buffer[]> {
  const fileNames = (await readdir(photoDirectory)).filter((name) => /^[^.].*\.jpe?g$/i.test(name));
  if (fileNames.length === 0) throw new Error(`--photos ${photoDirectory} has no JPEG files`);
  return Promise.all(fileNames.sort().map((name) => readFile(path.join(photoDirectory, name))));
}

async function writeSamples(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { photos: { type: 'string' } },
  });
  const [outputDirectory] = positionals;
  if (outputDirectory === undefined || positionals.length > 1) {
    throw new Error(`Expected one output_directory, received ${positionals.length}`);
  }
  const takePhoto =
    values.photos === undefined
      ? createSceneSource()
      : createJpegSource(await readJpegs(values.photos));

  await mkdir(outputDirectory, { recursive: true });
  const { files } = await createSamples(takePhoto);
  for (const [fileName, bytes] of Object.entries(files)) {
    const filePath = path.join(outputDirectory, fileName);
    await writeFile(filePath, bytes);
    console.log(`${filePath} (${formatByteCount(bytes.length)})`);
  }
}

writeSamples().catch((error: unknown) => {
  console.error(`${String(error)}\n${USAGE}`);
  process.exitCode = 1;
});
