import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync, readAsStringAsync } from 'expo-file-system/legacy';

import { openPickedFile } from './openPickedFile';

jest.mock('expo-file-system/legacy', () => ({
  copyAsync: jest.fn(),
  readAsStringAsync: jest.fn(),
}));
jest.mock('react-native-quick-crypto', () => ({
  randomUUID: () => 'random-id',
  stringToBuffer: (text: string) => Uint8Array.from(Buffer.from(text, 'base64')).buffer,
}));

const DRIVE_URI = 'content://com.android.externalstorage.documents/tree/A/document/A%3Apart.tar';
const CLOUD_URI = 'content://com.example.cloud/document/17';

beforeEach(() => {
  jest.restoreAllMocks();
  Paths.cache.create({ overwrite: true, intermediates: true });
  jest.mocked(readAsStringAsync).mockReset().mockResolvedValue('AQID');
});

it('serves consecutive small reads of a drive from one range', async () => {
  const reader = await openPickedFile(DRIVE_URI);
  await reader.readChunk(1);

  expect([...(await reader.readChunk(2))]).toEqual([2, 3]);
});

it('reads the next range from the end of the previous one', async () => {
  const reader = await openPickedFile(DRIVE_URI);
  await reader.readChunk(3);

  await reader.readChunk(3);

  expect(jest.mocked(readAsStringAsync).mock.lastCall?.[1]).toMatchObject({ position: 3 });
});

it('deletes its copy of a cloud file on close', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementation((destination) => {
    destination.create();
    return Promise.resolve();
  });
  const reader = await openPickedFile(CLOUD_URI);

  await reader.close();

  expect(new Directory(Paths.cache, 'PickedFiles').list()).toEqual([]);
});

it('copies a cloud file as a stream when its first copy is empty', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementation((destination) => {
    destination.create();
    return Promise.resolve();
  });
  jest.mocked(copyAsync).mockImplementation(({ to }) => {
    new File(to).write(Uint8Array.of(7));
    return Promise.resolve();
  });

  const reader = await openPickedFile(CLOUD_URI);

  expect([...(await reader.readChunk(1))]).toEqual([7]);
});
