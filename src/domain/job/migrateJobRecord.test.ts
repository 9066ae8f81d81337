import expectedRecord from '../../../test/fixtures/version1/expected-record.json';
import { applyJobUpdate } from './applyJobUpdate';
import { mergeJobRecords } from './mergeJobRecords';
import { migrateJobRecord, type StoredJobRecord } from './migrateJobRecord';

function migrateFixture(jobOverrides = {}) {
  return migrateJobRecord({
    ...expectedRecord,
    job: { ...expectedRecord.job, ...jobOverrides },
  } as StoredJobRecord);
}

it('returns a current record unchanged', () => {
  const record = migrateFixture();

  expect(migrateJobRecord(record)).toBe(record);
});

it('gives a record that a merge with itself does not change', () => {
  expect(mergeJobRecords(migrateFixture(), migrateFixture())).toEqual(migrateFixture());
});

it('lets the version 1 copy with the later updatedAt win a field', () => {
  const laterCopy = migrateFixture({ title: 'Attic', updatedAt: '2030-01-01T00:00:00.000Z' });

  expect(mergeJobRecords(laterCopy, migrateFixture({ title: 'Roof' })).job.title).toBe('Attic');
});

it('lets an edit on a slow clock win over the version 1 copy that it was made from', () => {
  const editedCopy = applyJobUpdate(
    migrateFixture({ title: 'Roof' }),
    (record) => ({ ...record, job: { ...record.job, title: 'Attic' } }),
    0,
  );

  expect(mergeJobRecords(migrateFixture({ title: 'Roof' }), editedCopy).job.title).toBe('Attic');
});

it('replaces a lone surrogate in text that a later seal would cover', () => {
  expect(migrateFixture({ title: 'Roof \ud83c' }).job.title).toBe('Roof \ufffd');
});

it('keeps an edit of a version 2 field against a later version 1 copy', () => {
  const editedCopy = applyJobUpdate(
    migrateFixture(),
    (record) => ({ ...record, job: { ...record.job, clientLanguage: 'es' } }),
    0,
  );
  const laterCopy = migrateFixture({ updatedAt: '2030-01-01T00:00:00.000Z' });

  expect(mergeJobRecords(editedCopy, laterCopy).job.clientLanguage).toBe('es');
});
