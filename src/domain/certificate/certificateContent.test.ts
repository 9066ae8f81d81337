import { buildContentOf, buildPhotoPair } from '../../../test/builders/buildContentOf';
import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import { buildPhoto } from '../../../test/builders/buildPhoto';
import { buildReading } from '../../../test/builders/buildReading';
import { listFrontPagePhotos } from './certificatePhotos';
import { getCertificateLocale } from './certificateText';

it("takes the start date from the job's first photo, not from the chosen pair", () => {
  const firstPhoto = buildPhoto({ capturedAtUtc: '2027-02-10T15:00:00.000Z' });
  const pair = buildPhotoPair({ capturedAtUtc: '2027-02-20T15:00:00.000Z' });
  const record = buildJobRecord({ photos: [firstPhoto, pair.before, pair.after] });

  expect(buildContentOf(record, { pair }).startedOn).toBe('2027-02-10');
});

it('has no start date when the first photo is later than the completion date', () => {
  const record = buildJobRecord({ photos: [buildPhoto()] });

  expect(buildContentOf(record, { completedOn: '2027-02-01' }).startedOn).toBeNull();
});

it.each(['kind', 'language', 'terms', 'furtherPairs', 'signOffPhotos', 'readings', 'balance'])(
  'omits %s when it has its default',
  (fieldName) => {
    const content = buildContentOf(buildJobRecord(), { pair: buildPhotoPair() });

    expect(content).not.toHaveProperty(fieldName);
  },
);

it('is a work sign-off without a pair', () => {
  expect(buildContentOf(buildJobRecord(), { pair: null }).kind).toBe('workSignOff');
});

it('puts the chosen photo of a work sign-off on page 1', () => {
  const signOffPhotos = [buildPhoto({ caption: 'New valve' })];

  const content = buildContentOf(buildJobRecord(), { pair: null, signOffPhotos });

  expect(listFrontPagePhotos(content)).toMatchObject([{ caption: 'New valve' }]);
});

it('leaves a reading that was entered in error out of the log', () => {
  const readings = [buildReading({ surfaceC: 6, isInvalid: true }), buildReading({ surfaceC: 19 })];

  const content = buildContentOf(buildJobRecord({ readings }), { hasReadingsLog: true });

  expect(content.readings).toMatchObject([{ surfaceC: 19 }]);
});

it.each([
  { clientLanguage: 'es', phoneLocale: 'en-US', expectedLocale: 'es-US' },
  { clientLanguage: 'en', phoneLocale: 'es-MX', expectedLocale: 'en-MX' },
] as const)(
  'prints in $expectedLocale for a client language $clientLanguage on $phoneLocale',
  ({ clientLanguage, phoneLocale, expectedLocale }) => {
    const content = buildContentOf(buildJobRecord({ job: buildJob({ clientLanguage }) }));

    expect(getCertificateLocale(content, phoneLocale)).toBe(expectedLocale);
  },
);
