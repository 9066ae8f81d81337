import { buildSignatureInput } from '../../../test/builders/buildSignature';
import { getSigningDate } from './signature';

describe('getSigningDate', () => {
  it('returns the local date of a drawn signature', () => {
    const signature = buildSignatureInput({
      signedAtUtc: '2027-03-02T01:00:00.000Z',
      utcOffsetMinutes: -300,
    });

    expect(getSigningDate(signature)).toBe('2027-03-01');
  });

  it('returns the entered date of a signature on paper', () => {
    const paper = { signedOn: '2027-02-20', attachmentSealHashes: [] };

    expect(getSigningDate(buildSignatureInput({ method: 'paper', paper }))).toBe('2027-02-20');
  });
});
