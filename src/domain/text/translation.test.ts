import { getTranslator } from './translation';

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
