import { packTar } from 'modern-tar';
import { FakeFileSystem } from '../../../test/fakes/FakeFileSystem';
import type { Bytes } from '../../domain/bytes';
import { TarReader } from './TarReader';

/** Each entry has 1000 bytes, so the headers are at offsets 0, 1536 and 3072. */
function packThreeEntries() {
  return packTar(
    ['a', 'b', 'c'].map((name) => ({
      header: { name, size: 1000 },
      body: new Uint8Array(1000).fill(7),
    })),
  );
}

async function openFile(bytes: Bytes) {
  const fileSystem = new FakeFileSystem();
  await fileSystem.writeFile('file:///part.tar', bytes);
  return fileSystem.openReader('file:///part.tar');
}

async function listEntryNames(bytes: Bytes) {
  const names: string[] = [];
  for await (const { name } of new TarReader(await openFile(bytes)).readEntries()) names.push(name);
  return names;
}

it('joins an entry from short reads', async () => {
  const file = await openFile(await packThreeEntries());
  const tarReader = new TarReader({
    ...file,
    readChunk: (count) => file.readChunk(Math.min(count, 100)),
  });

  expect(await tarReader.peekEntry()).toEqual({ name: 'a', bytes: new Uint8Array(1000).fill(7) });
});

it.each([
  ['name', 1536],
  ['size', 1536 + 130],
])('skips only the entry whose %s is damaged', async (_field, offset) => {
  const bytes = (await packThreeEntries()).with(offset, 0x31);

  expect(await listEntryNames(bytes)).toEqual(['a', 'c']);
});

it('ends before an entry that is cut short', async () => {
  expect(await listEntryNames((await packThreeEntries()).slice(0, 4000))).toEqual(['a', 'b']);
});

it('reads only 4096 bytes of a file that is not a tar file', async () => {
  const tarReader = new TarReader(await openFile(new Uint8Array(100_000).fill(1)));

  await tarReader.peekEntry();

  expect(tarReader.readByteCount).toBe(4096);
});

it('distinguishes a failed read from a damaged file', async () => {
  const file = await openFile(await packThreeEntries());
  const tarReader = new TarReader({ ...file, readChunk: () => Promise.reject(new Error('EIO')) });

  await expect(tarReader.peekEntry()).rejects.toMatchObject({ reason: 'readFailed' });
});
