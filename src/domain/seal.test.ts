import { formatFingerprintLines } from './seal';

it('formats a fingerprint as two lines of four groups', () => {
  expect(formatFingerprintLines('093dd82c1a99aadfdd1f8daea22949f3')).toBe(
    '093D D82C 1A99 AADF\nDD1F 8DAE A229 49F3',
  );
});
