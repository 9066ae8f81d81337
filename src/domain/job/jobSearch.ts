import { deburr } from 'es-toolkit';

import type { JobStatus } from './job';
import type { JobSummary } from './jobSummary';

export interface JobFilter {
  query: string;
  status: JobStatus | 'all';
}

const searchTextCache = new WeakMap<JobSummary, string>();

/** Ignores case, accents and apostrophes, so that "obrien" finds "O’Brien" and "munoz" "Muñoz". */
function normalizeForSearch(text: string): string {
  return text
    .replace(/[^ -~]+/g, (nonAsciiText) => deburr(nonAsciiText))
    .replace(/['’.]/g, '')
    .toLowerCase();
}

function getSearchText(summary: JobSummary): string {
  const { clientName, title, siteLabel, address, reference } = summary;
  const searchText =
    searchTextCache.get(summary) ??
    normalizeForSearch(`${clientName} ${title} ${siteLabel} ${address} ${reference}`);
  searchTextCache.set(summary, searchText);
  return searchText;
}

/** Keeps the jobs that have `status` and contain every word of `query`, in any order. */
export function filterJobs(
  summaries: readonly JobSummary[],
  { query, status }: JobFilter,
): readonly JobSummary[] {
  const words = normalizeForSearch(query)
    .split(/[\s,]+/)
    .filter((word) => word !== '');
  if (words.length === 0 && status === 'all') return summaries;
  return summaries.filter(
    (summary) =>
      (status === 'all' || summary.status === status) &&
      words.every((word) => getSearchText(summary).includes(word)),
  );
}
