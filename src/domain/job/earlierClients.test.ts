import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import { getUsualClientLanguage, suggestClients } from './earlierClients';
import type { Job } from './job';
import { createJobSummary } from './jobSummary';

function buildSummaries(jobs: Partial<Job>[]) {
  return jobs.map((job) => createJobSummary(buildJobRecord({ job: buildJob(job) }), 1));
}

it('suggests a client once for each address', () => {
  const summaries = buildSummaries([
    { address: '9 Elm St' },
    { address: '9 elm st.' },
    { address: '4 Mill Ln' },
  ]);

  expect(suggestClients(summaries, 'whit')).toMatchObject([
    { address: '9 Elm St' },
    { address: '4 Mill Ln' },
  ]);
});

it('does not suggest a client whose address matches the typed name', () => {
  expect(suggestClients(buildSummaries([{ address: '4 Miller Ln' }]), 'Miller')).toEqual([]);
});

it('does not suggest a client whose job title matches the typed name', () => {
  const summaries = buildSummaries([{ clientName: 'Dana Whitfield', title: 'Roof' }]);

  expect(suggestClients(summaries, 'Ro')).toEqual([]);
});

it('suggests a client whose name is longer once normalized', () => {
  const summaries = buildSummaries([{ clientName: 'Groß-Weiß-Süß Li' }]);

  expect(suggestClients(summaries, 'Li')).toHaveLength(1);
});

it.each([
  ['Pat Van Kirk', 'vankirk'],
  ["Pat O'Brien", 'obri'],
])('suggests %p for %p', (clientName, typedName) => {
  expect(suggestClients(buildSummaries([{ clientName }]), typedName)).toHaveLength(1);
});

it('suggests the phone number of an earlier job when the latest has none', () => {
  const summaries = buildSummaries([{ clientPhone: '' }, { clientPhone: '303-555-0142' }]);

  expect(suggestClients(summaries, 'whit')).toMatchObject([
    { clientPhone: '' },
    { clientPhone: '303-555-0142' },
  ]);
});

it('gives a first job the language of the app', () => {
  expect(getUsualClientLanguage([], 'es')).toBe('es');
});

it('gives a later job the language of most jobs', () => {
  const summaries = buildSummaries([
    { clientLanguage: 'es' },
    { clientLanguage: 'en' },
    { clientLanguage: 'en' },
  ]);

  expect(getUsualClientLanguage(summaries, 'es')).toBe('en');
});
