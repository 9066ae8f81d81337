import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { extractMessageUses } from './extractMessages';

function extractFromFile(sourceText: string, fileName = 'Screen.tsx') {
  const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'messages-'));
  writeFileSync(path.join(sourceDirectory, fileName), sourceText);
  const uses = extractMessageUses(sourceDirectory);
  rmSync(sourceDirectory, { recursive: true });
  return uses;
}

it('returns the text, location and values of a call in JSX', () => {
  expect(extractFromFile("\n<Text>{t('For {name}', { name })}</Text>")).toEqual([
    { catalogKey: 'For {name}', location: 'Screen.tsx:2', valueNames: ['name'] },
  ]);
});

it('resolves values that are spread from a variable', () => {
  const [use] = extractFromFile(`
    const values = { min: 1 };
    translateMessage('{min} to {max}', { ...values, max: 2 });`);

  expect(use?.valueNames.sort()).toEqual(['max', 'min']);
});

it('reads the values of a constant from its type', () => {
  const [use] = extractFromFile(`
    interface Message<Name> { argumentName?: Name }
    declare function defineMessage<Name extends string = never>(text: string): Message<Name>;
    const TITLE: Message<'count'> = defineMessage('All ({count})');`);

  expect(use?.valueNames).toEqual(['count']);
});

it('skips test files', () => {
  expect(extractFromFile("t('Save')", 'Screen.test.tsx')).toEqual([]);
});
