import { listArgumentNames, listSelectCases } from './messageArguments';

it.each([
  ['Save', []],
  ['{title} from {name}', ['name', 'title']],
  ['{count, plural, one {photo} other {# photos of {name}}}', ['count', 'name']],
  ['{method, select, text {text} other {phone}}', ['method']],
])('lists the arguments of "%s"', (pattern, expectedNames) => {
  expect(listArgumentNames(pattern)).toEqual(expectedNames);
});

it('lists the cases of a select, and not of a plural', () => {
  const pattern = '{role, select, client {{count, plural, one {A} other {B}}} other {C}}';

  expect(listSelectCases(pattern)).toEqual(['client', 'other']);
});

it('names a pattern that does not parse', () => {
  expect(() => listArgumentNames('{count, plural, one {#}')).toThrow('{count, plural, one {#}');
});
