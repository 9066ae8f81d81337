import { createFakeServices } from '../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../test/scenarios/JobScenario';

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
