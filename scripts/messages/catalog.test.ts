import { difference, isEqual, isSubset } from 'es-toolkit';

import { listUntranslatedUses, readCatalog, SOURCE_DIRECTORY } from './catalog';
import { extractMessageUses } from './extractMessages';
import { listArgumentNames, listSelectCases } from './messageArguments';

const catalog = readCatalog();
const uses = extractMessageUses(SOURCE_DIRECTORY);

it('has a translation of every message', () => {
  expect(listUntranslatedUses(uses, catalog)).toEqual([]);
});

it('has no unused entry', () => {
  const usedKeys = uses.map(({ catalogKey }) => catalogKey);

  expect(difference(Object.keys(catalog), usedKeys)).toEqual([]);
});

it.each([
  ['arguments', listArgumentNames],
  ['select cases', listSelectCases],
])('has the same %s in English and Spanish', (_description, listNames) => {
  const mismatchedEntries = Object.entries(catalog).filter(
    ([englishText, spanishText]) => !isEqual(listNames(englishText), listNames(spanishText)),
  );

  expect(mismatchedEntries).toEqual([]);
});

it('is passed a value for every argument of a message', () => {
  const incompleteUses = uses.filter(
    ({ catalogKey, valueNames }) => !isSubset(valueNames, listArgumentNames(catalogKey)),
  );

  expect(incompleteUses).toEqual([]);
});
