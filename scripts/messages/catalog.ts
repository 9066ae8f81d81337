import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { uniqBy } from 'es-toolkit';

import type { MessageUse } from './extractMessages';

export const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

const CATALOG_PATH = path.join(SOURCE_DIRECTORY, 'domain/text/spanishMessages.json');

/** The Spanish text of each English text. */
export type Catalog = Record<string, string>;

export function readCatalog(): Catalog {
  return JSON.parse(readFileSync(CATALOG_PATH, 'utf8')) as Catalog;
}

export function writeSortedCatalog(catalog: Catalog): void {
  const sortedKeys = Object.keys(catalog).sort();
  writeFileSync(CATALOG_PATH, `${JSON.stringify(catalog, sortedKeys, 2)}\n`);
}

/** Returns the first use of each message that has no translation. */
export function listUntranslatedUses(uses: MessageUse[], catalog: Catalog): MessageUse[] {
  const untranslatedUses = uses.filter(({ catalogKey }) => !catalog[catalogKey]);
  return uniqBy(untranslatedUses, ({ catalogKey }) => catalogKey);
}
