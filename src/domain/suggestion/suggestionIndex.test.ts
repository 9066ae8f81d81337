import { range } from 'es-toolkit';
import { buildChangeOrder, buildTerms } from '../../../test/builders/buildChangeOrder';
import { buildJobRecord } from '../../../test/builders/buildJob';
import { createJobSummary } from '../job/jobSummary';
import { listJobSuggestions } from './suggestion';
import {
  EMPTY_SUGGESTION_INDEX,
  indexJobSuggestions,
  listStaleJobs,
  pruneSuggestionIndex,
} from './suggestionIndex';

function indexDescriptions(descriptions: string[]) {
  const changeOrders = descriptions.map((description) =>
    buildChangeOrder({ terms: buildTerms({ description }) }),
  );
  const record = buildJobRecord({ changeOrders });
  return indexJobSuggestions(EMPTY_SUGGESTION_INDEX, [
    { id: record.job.id, revision: 1, suggestions: listJobSuggestions(record) },
  ]);
}

it('keeps at most 400 suggestions', () => {
  const index = indexDescriptions(range(500).map((number) => `Repair ${number}`));

  expect(index.suggestions).toHaveLength(400);
});

it('prunes long descriptions to about 300,000 characters', () => {
  const index = indexDescriptions(range(400).map((number) => String(number).padEnd(2000, 'x')));

  expect(JSON.stringify(pruneSuggestionIndex(index, [])).length).toBeLessThan(301_000);
});

it('lists all of 2,000 jobs as stale while the index has room', () => {
  const summary = createJobSummary(buildJobRecord({ changeOrders: [buildChangeOrder()] }), 1);

  expect(
    listStaleJobs(
      EMPTY_SUGGESTION_INDEX,
      range(2000).map(() => summary),
    ),
  ).toHaveLength(2000);
});

it('skips a job that is older than every suggestion of a full index', () => {
  const index = indexDescriptions(range(400).map((number) => `Repair ${number}`));
  const summary = createJobSummary(buildJobRecord({ changeOrders: [buildChangeOrder()] }), 1);

  expect(listStaleJobs(index, [{ ...summary, id: 'older-job', updatedAtMs: 0 }])).toEqual([]);
});

it('skips a job without a change order', () => {
  expect(listStaleJobs(EMPTY_SUGGESTION_INDEX, [createJobSummary(buildJobRecord(), 1)])).toEqual(
    [],
  );
});
