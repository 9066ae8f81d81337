import { defineMessage } from '../../../domain/text/translation';
import type { FileSystem } from '../../../services/fileSystem';
import type { SecureStore } from '../../../services/keyValueStores';
import type { Services } from '../../../services/Services';
import { createTemporaryUri } from '../../../storage/temporaryFiles';
import { assertEqual, assertRejection, type ContractCheck } from './ContractCheck';

const CHECK_KEY = 'diagnostics';

async function checkStore(store: SecureStore): Promise<void> {
  try {
    await store.setItem(CHECK_KEY, 'first');
    await store.setItem(CHECK_KEY, 'second ñ');
    assertEqual('getItem', await store.getItem(CHECK_KEY), 'second ñ');
  } finally {
    await store.removeItem(CHECK_KEY);
  }
  assertEqual('getItem after removeItem', await store.getItem(CHECK_KEY), null);
}

async function checkWriteAndMove(fileSystem: FileSystem, directoryUri: string): Promise<void> {
  const sourceUri = `${directoryUri}/source`;
  const destinationUri = `${directoryUri}/nested/destination`;
  await fileSystem.writeFile(sourceUri, Uint8Array.of(9, 9, 9, 9));
  await fileSystem.writeFile(
    sourceUri,
    Uint8Array.of(0),
    Uint8Array.of(9, 128, 255, 9).subarray(1, 3),
  );
  await fileSystem.moveFile(sourceUri, destinationUri);
  assertEqual('getFileSize of the source', await fileSystem.getFileSize(sourceUri), null);
  assertEqual('getFileSize of the destination', await fileSystem.getFileSize(destinationUri), 3);
  assertEqual('listDirectory', await fileSystem.listDirectory(directoryUri), ['nested']);

  await fileSystem.writeFile(sourceUri, Uint8Array.of(1));
  await assertRejection('moveFile onto a file', fileSystem.moveFile(sourceUri, destinationUri));
  assertEqual('readFile', [...(await fileSystem.readFile(destinationUri))], [0, 128, 255]);
}

async function checkStreams(fileSystem: FileSystem, uri: string): Promise<void> {
  const writer = await fileSystem.openWriter(uri);
  await writer.writeChunk(Uint8Array.of(1));
  await writer.writeChunk(Uint8Array.of(2, 3));
  await writer.close();
  const reader = await fileSystem.openReader(uri);
  const chunks = [await reader.readChunk(2), await reader.readChunk(2), await reader.readChunk(2)];
  await reader.close();
  assertEqual(
    'The sequence of chunks',
    chunks.map((chunk) => [...chunk]),
    [[1, 2], [3], []],
  );
}

async function runInTemporaryDirectory(
  services: Services,
  task: (directoryUri: string) => Promise<void>,
): Promise<void> {
  const { fileSystem } = services;
  const directoryUri = createTemporaryUri(services, 'diagnostics');
  try {
    await task(directoryUri);
  } finally {
    await fileSystem.deleteDirectory(directoryUri);
  }
  assertEqual('listDirectory after deletion', await fileSystem.listDirectory(directoryUri), []);
}

async function checkFiles(services: Services): Promise<string> {
  const { fileSystem } = services;
  await runInTemporaryDirectory(services, async (directoryUri) => {
    await checkWriteAndMove(fileSystem, directoryUri);
    await checkStreams(fileSystem, `${directoryUri}/stream`);
  });
  return `freeByteCount: ${await fileSystem.getFreeByteCount()}`;
}

/** A local directory stands in for a picked one, which only the user can grant. */
function checkDirectoryCopy(services: Services): Promise<void> {
  const { fileSystem, filePicker } = services;
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const uri = `${directoryUri}/source/part.tar`;
    await fileSystem.writeFile(uri, Uint8Array.of(1, 2, 3));
    const attachment = { uri, fileName: 'part.tar', mimeType: 'application/x-tar' };
    const copy = await filePicker.copyToDirectory(attachment, `${directoryUri}/`);
    await fileSystem.deleteDirectory(`${directoryUri}/source`);
    assertEqual('listFiles', await filePicker.listFiles(`${directoryUri}/`), [copy]);
    const reader = await filePicker.openReader(copy.uri);
    const chunk = await reader.readChunk(4);
    await reader.close();
    assertEqual('The content of the copy', [...chunk], [1, 2, 3]);
  });
}

export const STORAGE_CHECKS = {
  files: { label: defineMessage('Files'), runCheck: checkFiles },
  directoryCopy: { label: defineMessage('Copying backups'), runCheck: checkDirectoryCopy },
  secureStore: {
    label: defineMessage('Key storage'),
    runCheck: ({ secureStore }) => checkStore(secureStore),
  },
  keyValueStore: {
    label: defineMessage('Settings storage'),
    runCheck: ({ keyValueStore }) => checkStore(keyValueStore),
  },
} satisfies Record<string, ContractCheck>;
