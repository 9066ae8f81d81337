import { defineMessage, getTranslator } from './translation';

const PHOTO_COUNT_MESSAGE = '{count, plural, one {# photo} other {# photos}}';

it.each([
  [1, '1 photo'],
  [0, '0 photos'],
  [1200, '1,200 photos'],
])('selects the English plural form of %i', (count, expectedText) => {
  expect(getTranslator('en-US')(PHOTO_COUNT_MESSAGE, { count })).toBe(expectedText);
});

it('hides the context of a message', () => {
  expect(getTranslator('en-US')('[status] Open')).toBe('Open');
});

it('inserts a value without parsing it', () => {
  expect(getTranslator('en-US')('Call {name}', { name: "<b>{O'Brien}" })).toBe("Call <b>{O'Brien}");
});

it.each([
  [1, 'es-US', '1 foto'],
  [12_000, 'es-US', '12,000 fotos'],
  [12_000, 'es-ES', '12.000 fotos'],
  [1_000_000, 'es-MX', '1,000,000 fotos'],
  [0, 'fr-FR', '0 photos'],
])('formats a count of %i in %s as "%s"', (count, locale, expectedText) => {
  expect(getTranslator(locale)(PHOTO_COUNT_MESSAGE, { count })).toBe(expectedText);
});

it('translates a constant', () => {
  expect(getTranslator('es-US')(defineMessage('[status] Open'))).toBe('Abierto');
});
