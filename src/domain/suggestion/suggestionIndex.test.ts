import { range } from 'es-toolkit';
import { buildChangeOrder, buildTerms } from '../../../test/builders/buildChangeOrder';
import { buildJobRecord } from '../../../test/builders/buildJob';
import { createJobSummary } from '../job/jobSummary';
import {
  EMPTY_SUGGESTION_INDEX,
  indexJobSuggestions,
  listSourceJobs,
  pruneSuggestionIndex,
} from './suggestionIndex';

function indexDescriptions(descriptions: string[]) {
  const changeOrders = descriptions.map((description) =>
    buildChangeOrder({ terms: buildTerms({ description }) }),
  );
  return indexJobSuggestions(EMPTY_SUGGESTION_INDEX, buildJobRecord({ changeOrders }), 1);
}

it('keeps at most 400 suggestions', () => {
  const index = indexDescriptions(range(500).map((number) => `Repair ${number}`));

  expect(index.suggestions).toHaveLength(400);
});

it('prunes long descriptions to about 300,000 characters', () => {
  const index = indexDescriptions(range(400).map((number) => String(number).padEnd(2000, 'x')));

  expect(JSON.stringify(pruneSuggestionIndex(index, [])).length).toBeLessThan(301_000);
});

it('takes 100 of 2,000 jobs as sources', () => {
  const summary = createJobSummary(buildJobRecord({ changeOrders: [buildChangeOrder()] }), 1);

  expect(listSourceJobs(range(2000).map(() => summary))).toHaveLength(100);
});

it('takes no job without a change order as a source', () => {
  expect(listSourceJobs([createJobSummary(buildJobRecord(), 1)])).toEqual([]);
});
