import { compact } from 'es-toolkit';
import { normalizeForSearch } from '../text/searchText';
import { defineMessage } from '../text/translation';
import type { JobStatus } from './job';
import type { JobSummary } from './jobSummary';

/** Street words, each before its postal abbreviations. */
const SYNONYM_GROUPS = [
  ['street', 'st'],
  ['avenue', 'ave', 'av'],
  ['road', 'rd'],
  ['drive', 'dr'],
  ['lane', 'ln'],
  ['court', 'ct'],
  ['boulevard', 'blvd'],
  ['place', 'pl'],
  ['circle', 'cir'],
  ['terrace', 'ter'],
  ['parkway', 'pkwy'],
  ['highway', 'hwy'],
  ['trail', 'trl'],
  ['apartment', 'apt', 'unit'],
  ['suite', 'ste'],
  ['saint', 'st'],
  ['mount', 'mt'],
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
];

/** From this length, the start of a street word finds its abbreviations too. */
const MIN_PREFIX_LENGTH = 3;
/** A name may have "&" in their place, which is not indexed. */
const CONJUNCTIONS = ['and', 'y'];

/** Shorter numbers occur inside nearly every phone number, so they match only the start of a word. */
const MIN_INNER_DIGIT_COUNT = 3;
/** The digits at the end of a phone number, which no country or trunk prefix changes. */
const SUBSCRIBER_DIGIT_COUNT = 9;

/** Captures the start of a job's id from the number that its documents print. */
const JOB_NUMBER_PATTERN = /^(?:\d{4}-?)?([0-9a-f]{8})$/;

export const ATTENTION_LABELS = {
  aftersMissing: defineMessage('Afters missing'),
  signaturesPending: defineMessage('Signatures pending'),
  balanceDue: defineMessage('Balance due'),
};

export type JobCategory = 'all' | JobStatus | keyof typeof ATTENTION_LABELS | 'archived';

export interface JobFilter {
  query: string;
  status: JobCategory;
}

const CATEGORY_PREDICATES: Record<JobCategory, (summary: JobSummary) => boolean> = {
  all: () => true,
  open: ({ status }) => status === 'open',
  completed: ({ status }) => status === 'completed',
  certified: ({ status }) => status === 'certified',
  aftersMissing: ({ missingAfterCount }) => missingAfterCount > 0,
  signaturesPending: ({ pendingCount }) => pendingCount > 0,
  balanceDue: ({ balanceDueMinor }) => balanceDueMinor > 0,
  archived: ({ isArchived }) => isArchived,
};

/** Splits `query` at spaces and commas only, so that "CLM-0042" is the one word "clm0042". */
function listQueryWords(query: string): string[] {
  const words = compact(
    query.split(/[\s,]+/).map((word) => normalizeForSearch(word).replaceAll(' ', '')),
  );
  const joinedWords = words.join('');
  const isPhoneNumber = /^\d+$/.test(joinedWords) && joinedWords.length > SUBSCRIBER_DIGIT_COUNT;
  if (isPhoneNumber) return [joinedWords.slice(-SUBSCRIBER_DIGIT_COUNT)];
  return words.filter((word, index) => index === 0 || !CONJUNCTIONS.includes(word));
}

/** Matches `word` inside one word of a search text, across several ("vankirk"), or as a synonym. */
function createWordPattern(word: string): RegExp {
  const spacedWord = Array.from(word).join(' ?');
  if (/^\d+$/.test(word)) {
    return new RegExp(word.length < MIN_INNER_DIGIT_COUNT ? `(?<!\\d)0*${word}` : spacedWord);
  }
  const synonyms = SYNONYM_GROUPS.filter(
    (group) =>
      group.includes(word) || (word.length >= MIN_PREFIX_LENGTH && group[0]?.startsWith(word)),
  ).flat();
  return new RegExp(
    [word, ` ${spacedWord}`, ...synonyms.map((synonym) => ` ${synonym} `)].join('|'),
  );
}

/** Returns the patterns that a search text must all match. */
export function createQueryPatterns(query: string): RegExp[] {
  return listQueryWords(query).map(createWordPattern);
}

/** Returns a test for the jobs that a filter shows. Archived jobs need a query, their own category or a balance. */
export function createJobPredicate({ query, status }: JobFilter): (summary: JobSummary) => boolean {
  const patterns = createQueryPatterns(query);
  const includesArchived = patterns.length > 0 || status === 'archived' || status === 'balanceDue';
  const isInCategory = CATEGORY_PREDICATES[status];
  const idPrefix = JOB_NUMBER_PATTERN.exec(query.trim().toLowerCase())?.[1];
  return (summary) =>
    (includesArchived || !summary.isArchived) &&
    isInCategory(summary) &&
    (patterns.every((pattern) => pattern.test(summary.searchText)) ||
      (idPrefix !== undefined && summary.id.startsWith(idPrefix)));
}

/** Keeps the jobs of the category `status` that contain every word of `query`, in any order. */
export function filterJobs(
  summaries: readonly JobSummary[],
  filter: JobFilter,
): readonly JobSummary[] {
  return summaries.filter(createJobPredicate(filter));
}
