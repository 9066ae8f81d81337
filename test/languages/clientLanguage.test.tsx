import { screen, waitFor } from '@testing-library/react-native/pure';
import { getSendUrl, getSignUrl } from '../../src/common/navigation/changeOrderUrls';
import { updateJob } from '../../src/store/jobThunks';
import { buildJobDetails } from '../builders/buildJob';
import { findPreviewHtml } from '../flows/certificates';
import { flushEffects } from '../flushEffects';
import { renderApp } from '../renderApp';
import { type JobScenario, saveFirstJob } from '../scenarios/JobScenario';
import { pressButton } from '../userActions';
import { createServicesInLocale } from './phoneLocale';

const ENGLISH = {
  language: 'en',
  signLabel: 'Sign',
  emailLabel: 'E-mail',
  consent: /^I agree to what I have just reviewed/,
  subject: 'Change order 1 from Ridgeline Roofing',
  bodyStart: 'Please review change order 1',
  fileNamePattern: /^Change-order-1_2027-\w{8}_Dana-Whitfield_2027-03-01\.pdf$/,
  scheduleEffect: 'No change to the completion date.',
  reportTitle: 'Job Report',
  signOffSubject: 'Work sign-off from Ridgeline Roofing',
} as const;

const SPANISH = {
  language: 'es',
  signLabel: 'Firmar',
  emailLabel: 'Correo',
  consent: /^Acepto lo que acabo de revisar/,
  subject: 'Orden de cambio 1, de Ridgeline Roofing',
  bodyStart: 'Adjuntamos la orden de cambio 1',
  fileNamePattern: /^Orden-de-cambio-1_2027-\w{8}_Dana-Whitfield_2027-03-01\.pdf$/,
  scheduleEffect: 'La fecha de terminación no cambia.',
  reportTitle: 'Reporte del trabajo',
  signOffSubject: 'Acta de entrega, de Ridgeline Roofing',
} as const;

describe.each([
  { crew: SPANISH, client: ENGLISH },
  { crew: ENGLISH, client: SPANISH },
])('with a crew in $crew.language and a client in $client.language', ({ crew, client }) => {
  async function saveJobWithChangeOrder() {
    const services = createServicesInLocale(`${crew.language}-US`);
    const job = await saveFirstJob(services, { clientLanguage: client.language });
    const changeOrder = await job.addChangeOrder();
    return { services, job, changeOrderIds: [changeOrder.id] };
  }

  function switchClientToCrewLanguage({ store, id }: JobScenario) {
    return store.dispatch(updateJob(id, buildJobDetails({ clientLanguage: crew.language })));
  }

  async function sendEmail({ sharing }: ReturnType<typeof createServicesInLocale>) {
    const { composeMessage } = sharing.emailComposer;
    await pressButton(crew.emailLabel);
    await waitFor(() => expect(composeMessage).toHaveBeenCalled());
    await flushEffects();
    return composeMessage.mock.lastCall?.[0];
  }

  it("shows the consent of the review and of the pad in the client's language", async () => {
    const { services, job, changeOrderIds } = await saveJobWithChangeOrder();
    await renderApp({ services, url: getSignUrl(job.id, changeOrderIds) });

    await pressButton(client.signLabel);

    expect(await screen.findAllByText(client.consent)).toHaveLength(2);
  });

  it("writes the message and the file name in the client's language", async () => {
    const { services, job, changeOrderIds } = await saveJobWithChangeOrder();
    await renderApp({ services, url: getSendUrl(job.id, changeOrderIds) });

    expect(await sendEmail(services)).toMatchObject({
      subject: client.subject,
      body: expect.stringContaining(client.bodyStart),
      attachment: { fileName: expect.stringMatching(client.fileNamePattern) },
    });
  });

  it("prints the job report in the client's language", async () => {
    const { services, job } = await saveJobWithChangeOrder();

    await renderApp({ services, url: `/jobs/${job.id}/report` });

    expect(await findPreviewHtml()).toContain(client.reportTitle);
  });

  it('prints a signed change order in the language in which it was signed', async () => {
    const { services, job, changeOrderIds } = await saveJobWithChangeOrder();
    await job.signPendingChangeOrders();
    await switchClientToCrewLanguage(job);

    await renderApp({ services, url: getSendUrl(job.id, changeOrderIds) });

    expect(await findPreviewHtml()).toContain(client.scheduleEffect);
  });

  it('sends an issued work sign-off in the language in which it was signed', async () => {
    const { services, job } = await saveJobWithChangeOrder();
    const certificate = await job.issueCertificate();
    await switchClientToCrewLanguage(job);

    await renderApp({ services, url: `/jobs/${job.id}/certificates/${certificate.id}` });

    expect(await sendEmail(services)).toMatchObject({ subject: client.signOffSubject });
  });
});
