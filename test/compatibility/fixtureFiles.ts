import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeServices } from '../fakes/createFakeServices';

export const FIXTURE_PASSPHRASE = 'copper flashing on the ridge';

export function listFixtureFiles(fixtureName: string, subdirectory: string) {
  const directory = path.join(__dirname, '../fixtures', fixtureName, subdirectory);
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .map((filePath) => ({
      name: decodeURIComponent(path.relative(directory, filePath).replaceAll(path.sep, '/')),
      content: readFileSync(filePath),
    }));
}

/** Resolves a phone that holds the store of `test/fixtures/<fixtureName>`. */
export async function installFixtureStore(fixtureName: string, services = createFakeServices()) {
  const { fileSystem, keyValueStore, secureStore } = services;
  for (const { name, content } of listFixtureFiles(fixtureName, 'store/documents')) {
    await fileSystem.writeFile(fileSystem.documentDirectoryUri + name, content);
  }
  for (const { name, content } of listFixtureFiles(fixtureName, 'store/key-value-store')) {
    await keyValueStore.setItem(name, content.toString());
  }
  for (const { name, content } of listFixtureFiles(fixtureName, 'store/secure-store')) {
    await secureStore.setItem(name, content.toString());
  }
  return services;
}
