import { Linter } from 'eslint';

const config: Linter.Config[] = [
  { languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } },
  jest.requireActual<Linter.Config>('./untranslatedText'),
];

function listMessageIds(sourceText: string) {
  return new Linter()
    .verify(sourceText, config, 'src/ui/Example.tsx')
    .map(({ messageId }) => messageId);
}

it.each([
  '<Text>Save</Text>',
  '<Button label="Save" />',
  '<Field placeholder="each" />',
  "const title = isNew ? 'New job' : name",
  'const summary = `${count} photos`',
  'html`<p>Signed by ${name}</p>`',
  "new UserFacingError('ENOSPC', { userMessage: 'Not enough storage.' })",
])('reports the untranslated text in %s', (sourceText) => {
  expect(listMessageIds(sourceText)).toEqual(['untranslated']);
});

it.each(['t(`${count} photos`)', "t('Signed by ' + name)"])(
  'reports the composed message in %s',
  (sourceText) => {
    expect(listMessageIds(sourceText)).toEqual(['composed']);
  },
);

it.each([
  "<Button label={t('Save')} variant='primary' />",
  "const LABEL = defineMessage('New job')",
  'html`<p class="seal note">${name}&nbsp;</p>`',
  'new RangeError(`rhPct must be 1 to 100, received ${rhPct}`)',
  "const fontFamily = 'Helvetica'",
])('accepts %s', (sourceText) => {
  expect(listMessageIds(sourceText)).toEqual([]);
});
