import { createFakeServices } from '../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../test/scenarios/JobScenario';
import { saveSealedJob } from '../../test/scenarios/saveSealedJob';

async function issueQrText(clientName: string) {
  const job = await saveFirstJob(createFakeServices(), { clientName });
  await job.addPhotoPair();
  return (await job.issueCertificate()).qrText;
}

it('does not truncate a short client name', async () => {
  expect(JSON.parse(await issueQrText('José Muñoz'))).toMatchObject({ clientName: 'José Muñoz' });
});

it.each(['W', '山', '"', '🏠'])(
  'is at most 550 ASCII bytes with a long name of %p',
  async (character) => {
    expect(await issueQrText(character.repeat(80))).toMatch(/^[ -~]{400,550}$/);
  },
);

it('keeps the business name whole beside a long client name', async () => {
  expect(JSON.parse(await issueQrText('W'.repeat(80)))).toMatchObject({
    businessName: 'Ridgeline Roofing',
  });
});

it('states the final price', async () => {
  const { certificate } = await saveSealedJob({ originalPriceMinor: 480_000 });

  expect(JSON.parse(certificate.qrText)).toMatchObject({ totalMinor: 500_750 });
});

it('states the local date of an issue at 5:52 PM in Los Angeles', async () => {
  const { services, job } = await saveSealedJob();
  const timeUtc = '2027-03-03T01:52:00.000Z';
  jest
    .spyOn(services.clock, 'getCurrentTime')
    .mockReturnValue({ timeUtc, timeMs: Date.parse(timeUtc), utcOffsetMinutes: -480 });

  const { qrText } = await job.issueCertificate();

  expect(JSON.parse(qrText)).toMatchObject({ issuedOn: '2027-03-02' });
});
