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

async function checkFiles(services: Services): Promise<string> {
  const { fileSystem } = services;
  const directoryUri = createTemporaryUri(services, 'diagnostics');
  try {
    await checkWriteAndMove(fileSystem, directoryUri);
    await checkStreams(fileSystem, `${directoryUri}/stream`);
  } finally {
    await fileSystem.deleteDirectory(directoryUri);
  }
  assertEqual('listDirectory after deletion', await fileSystem.listDirectory(directoryUri), []);
  return `freeByteCount: ${await fileSystem.getFreeByteCount()}`;
}

export const STORAGE_CHECKS = {
  files: { label: defineMessage('Files'), runCheck: checkFiles },
  secureStore: {
    label: defineMessage('Key storage'),
    runCheck: ({ secureStore }) => checkStore(secureStore),
  },
  keyValueStore: {
    label: defineMessage('Settings storage'),
    runCheck: ({ keyValueStore }) => checkStore(keyValueStore),
  },
} satisfies Record<string, ContractCheck>;
