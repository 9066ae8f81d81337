import { delay } from 'es-toolkit';
import { packTar } from 'modern-tar';

import { FakeFileSystem } from '../../../test/fakes/FakeFileSystem';
import { type Bytes, concatBytes } from '../../domain/bytes';
import { TarReader } from './TarReader';

const MIB = 1_048_576;

function packZeroedEntries(byteCounts: number[]) {
  return packTar(
    byteCounts.map((size) => ({ header: { name: 'entry', size }, body: new Uint8Array(size) })),
  );
}

async function openTarReader(bytes: Bytes) {
  const fileSystem = new FakeFileSystem();
  await fileSystem.writeFile('file:///backup.tar', bytes);
  const file = await fileSystem.openReader('file:///backup.tar');
  return { readChunk: jest.spyOn(file, 'readChunk'), tarReader: new TarReader(file) };
}

it('joins an entry that spans several chunks', async () => {
  const { tarReader } = await openTarReader(await packZeroedEntries([3_000_001]));

  expect((await tarReader.readEntry('entry', 3_000_001)).length).toBe(3_000_001);
});

it('refuses an oversized entry from its header alone', async () => {
  const { tarReader } = await openTarReader(await packZeroedEntries([1001]));

  await expect(tarReader.readEntry('entry', 1000)).rejects.toMatchObject({
    reason: 'excessiveSize',
  });
});

it('refuses a symbolic link', async () => {
  const header = { name: 'entry', size: 0, type: 'symlink', linkname: '..' } as const;
  const { tarReader } = await openTarReader(await packTar([{ header }]));

  await expect(tarReader.readEntry('entry', 1000)).rejects.toMatchObject({
    reason: 'unexpectedEntry',
  });
});

it('distinguishes a failed read from a damaged file', async () => {
  const { tarReader, readChunk } = await openTarReader(await packZeroedEntries([8 * MIB]));
  readChunk.mockRejectedValue(new Error('EIO'));

  await expect(tarReader.readEntry('entry', 8 * MIB)).rejects.toMatchObject({
    reason: 'readFailed',
  });
});

it('reads fewer than 6 MiB ahead of its consumer', async () => {
  const { readChunk } = await openTarReader(await packZeroedEntries([8 * MIB, 8 * MIB]));

  await delay(0);

  expect(readChunk.mock.calls.length).toBeLessThan(6);
});

it('stops reading at a damaged header', async () => {
  const entry = (await packZeroedEntries([4 * MIB])).slice(0, -1024);
  const damagedTail = new Uint8Array(16 * MIB).fill(1);
  const { tarReader, readChunk } = await openTarReader(concatBytes([entry, damagedTail]));

  await tarReader.readEntry('entry', 4 * MIB).catch(() => null);
  await delay(0);

  expect(readChunk.mock.calls.length).toBeLessThan(10);
});
