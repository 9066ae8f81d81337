import { isBackupOverdue, isInDateRange } from './backupCoverage';

describe('isInDateRange', () => {
  it.each([
    ['2027-03-01T04:59:59.999Z', false],
    ['2027-03-01T05:00:00.000Z', true],
    ['2027-03-03T04:59:59.999Z', true],
    ['2027-03-03T05:00:00.000Z', false],
  ])('for %s and March 1 to 2 at UTC-5 returns %s', (timeUtc, expected) => {
    const range = { fromDate: '2027-03-01', toDate: '2027-03-02' };

    expect(isInDateRange(Date.parse(timeUtc), range, -300)).toBe(expected);
  });
});

describe('isBackupOverdue', () => {
  it.each([
    ['just under 7 days old', null, '2027-03-08T14:59:59.999Z', false],
    ['7 days old', null, '2027-03-08T15:00:00.000Z', true],
    ['made after the last backup', '2027-03-01T14:00:00.000Z', '2027-04-01T00:00:00.000Z', true],
    ['made before the last backup', '2027-03-01T16:00:00.000Z', '2027-04-01T00:00:00.000Z', false],
  ])('handles a signature that is %s', (_name, lastBackupAtUtc, timeUtc, expected) => {
    const summaries = [{ signatureTimesMs: [Date.parse('2027-03-01T15:00:00.000Z')] }];

    expect(isBackupOverdue(summaries, lastBackupAtUtc, Date.parse(timeUtc))).toBe(expected);
  });

  it('returns false without signed work', () => {
    expect(isBackupOverdue([{ signatureTimesMs: [] }], null, Date.parse('2030-01-01'))).toBe(false);
  });
});

it('ignores a last backup date that is in the future', () => {
  const summaries = [{ signatureTimesMs: [Date.parse('2027-01-01')] }];

  expect(isBackupOverdue(summaries, '2028-01-01T00:00:00.000Z', Date.parse('2027-03-01'))).toBe(
    true,
  );
});
