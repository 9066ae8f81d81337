import { buildPhotoPair } from '../../../test/builders/buildContentOf';
import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import { saveJobWithSigningCopy } from '../../../test/scenarios/saveJobWithSigningCopy';
import type { JobRecord } from '../job/jobRecord';
import { type CertificateDraft, getInitialChoices, resolveChoices } from './certificateChoices';
import type { CertificateOptions } from './certificateContent';
import { markSigningCopyCancelled } from './signingCopies';

const SAVED_TEXTS = {
  defaultWarranty: 'Two years',
  defaultTerms: 'Net 30',
  paymentInstructions: 'Check',
};

function resolveDraft(record: JobRecord, draft: CertificateDraft | null): CertificateOptions {
  const choices = getInitialChoices(record, SAVED_TEXTS, draft);
  return resolveChoices(record, choices, 'certificate', '2027-01-25');
}

it('starts a first certificate with the saved texts', () => {
  expect(getInitialChoices(buildJobRecord(), SAVED_TEXTS, null)).toMatchObject({
    warranty: 'Two years',
    terms: 'Net 30',
    paymentInstructions: 'Check',
  });
});

it.each([
  {
    name: 'the job was marked complete after the draft',
    draft: { completedOn: '2027-01-11', jobCompletedOn: null },
    completedOn: '2027-01-20',
    expectedDate: '2027-01-20',
  },
  {
    name: 'the draft corrects the date of a completed job',
    draft: { completedOn: '2027-01-11', jobCompletedOn: '2027-01-20' },
    completedOn: '2027-01-20',
    expectedDate: '2027-01-11',
  },
  {
    name: 'an open job has a version 1 draft',
    draft: { completedOn: '2027-01-11' },
    completedOn: null,
    expectedDate: '2027-01-11',
  },
  { name: 'an open job has no draft', draft: null, completedOn: null, expectedDate: '2027-01-25' },
])('completes on $expectedDate when $name', ({ draft, completedOn, expectedDate }) => {
  const record = buildJobRecord({ job: buildJob({ completedOn }) });

  expect(resolveDraft(record, draft).completedOn).toBe(expectedDate);
});

it('does not repeat the pair of page 1 as a further pair', () => {
  const { id, before, after } = buildPhotoPair();
  const record = buildJobRecord({ photos: [before, after] });

  expect(resolveDraft(record, { furtherPairIds: [id] }).furtherPairs).toEqual([]);
});

it.each([
  {
    originalPriceMinor: 480_000,
    expectedBalance: { paidMinor: 100_000, dueMinor: 380_000, paymentInstructions: 'Check' },
  },
  {
    originalPriceMinor: 100_000,
    expectedBalance: { paidMinor: 100_000, dueMinor: 0, paymentInstructions: '' },
  },
  { originalPriceMinor: null, expectedBalance: null },
])(
  'gives the balance $expectedBalance for a price of $originalPriceMinor',
  ({ originalPriceMinor, expectedBalance }) => {
    const payments = [
      { id: 'deposit', paidOn: '2027-01-05', amountMinor: 100_000, note: 'Private' },
    ];
    const record = buildJobRecord({ job: buildJob({ originalPriceMinor }), payments });

    expect(resolveDraft(record, { hasBalance: true }).balance).toEqual(expectedBalance);
  },
);

it.each([
  { warranty: '', expectedWarranty: 'Two years' },
  { warranty: 'Typed', expectedWarranty: 'Typed' },
])(
  'turns the warranty "$warranty" of a draft that predates the saved one into "$expectedWarranty"',
  ({ warranty, expectedWarranty }) => {
    const draft = { warranty, savedTexts: { ...SAVED_TEXTS, defaultWarranty: '' } };

    expect(getInitialChoices(buildJobRecord(), SAVED_TEXTS, draft).warranty).toBe(expectedWarranty);
  },
);

it('starts from the texts and the date of a cancelled signing copy', async () => {
  const { job, signingCopy } = await saveJobWithSigningCopy();
  const record = markSigningCopyCancelled(await job.loadRecord(), signingCopy);

  expect(getInitialChoices(record, SAVED_TEXTS, null)).toMatchObject({
    warranty: signingCopy.content.warranty,
    completedOn: '2027-03-01',
  });
});
