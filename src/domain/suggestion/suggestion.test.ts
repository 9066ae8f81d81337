import { buildChangeOrder, buildTerms } from '../../../test/builders/buildChangeOrder';
import { buildJobRecord } from '../../../test/builders/buildJob';
import { listJobSuggestions, listMatchingSuggestions } from './suggestion';

const DESCRIPTIONS = [
  'Sheet metal flashing',
  'Baño: new drain',
  'Anti-slip',
  'Replace rotten sheet',
];

it.each([
  ['', ['Replace rotten sheet', 'Anti-slip', 'Baño: new drain']],
  ['shee', ['Sheet metal flashing', 'Replace rotten sheet']],
  ['ROTTEN  repl', ['Replace rotten sheet']],
  ['bano', ['Baño: new drain']],
  ['anti slip', ['Anti-slip']],
  ['gutter', []],
])('matches the query %p with %p', (query, expectedDescriptions) => {
  const changeOrders = DESCRIPTIONS.map((description) =>
    buildChangeOrder({ terms: buildTerms({ description }) }),
  );
  const suggestions = listJobSuggestions(buildJobRecord({ changeOrders })).filter(
    (suggestion) => suggestion.type === 'work',
  );

  const matches = listMatchingSuggestions(suggestions, query);

  expect(matches.map(({ terms }) => terms.description)).toEqual(expectedDescriptions);
});
