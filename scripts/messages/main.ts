// Removes the catalog's unused entries, sorts it, and lists the messages that it lacks.
import { pick } from 'es-toolkit';

import { listUntranslatedUses, readCatalog, SOURCE_DIRECTORY, writeSortedCatalog } from './catalog';
import { extractMessageUses } from './extractMessages';

const uses = extractMessageUses(SOURCE_DIRECTORY);
const usedKeys = uses.map(({ catalogKey }) => catalogKey);
const catalog = pick(readCatalog(), usedKeys);
writeSortedCatalog(catalog);

const untranslatedUses = listUntranslatedUses(uses, catalog);
for (const { location, catalogKey } of untranslatedUses) {
  console.log(`${location}\t${JSON.stringify(catalogKey)}`);
}
console.log(`${Object.keys(catalog).length} translated, ${untranslatedUses.length} missing`);
process.exitCode = untranslatedUses.length > 0 ? 1 : 0;
