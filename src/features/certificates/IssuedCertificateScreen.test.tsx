import { screen } from '@testing-library/react-native';
import QrCode from 'react-native-qrcode-svg';

import { buildProfile } from '../../../test/builders/buildProfile';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { findPreviewHtml } from '../../../test/flows/certificates';
import { renderApp } from '../../../test/renderApp';
import { type JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton } from '../../../test/userActions';
import type { Certificate } from '../../domain/certificate/certificate';
import { updateJob } from '../../store/jobThunks';
import { updateSettings } from '../../store/settingsThunks';

async function saveCertificate(services = createFakeServices()) {
  const job = await saveFirstJob(services, {
    clientName: 'José Muñoz',
    clientPhone: '(555) 010-4477',
    clientEmail: 'jose@example.com',
    title: 'New roof',
  });
  await job.addPhotoPair();
  return { services, job, certificate: await job.issueCertificate() };
}

async function openVersion({ services, id }: JobScenario, certificate: Certificate) {
  await renderApp({ services, url: `/jobs/${id}/certificates/${certificate.id}` });
  await screen.findByLabelText('Issued certificate');
}

it('shows the HTML that was printed, also after the job is edited', async () => {
  const { services, job, certificate } = await saveCertificate();
  await job.store.dispatch(updateJob(job.id, { clientName: 'Dana Reyes' }));

  await openVersion(job, certificate);

  expect(services.printer.printPdf).toHaveBeenCalledWith(await findPreviewHtml(), 'letter');
});

it('shows the HTML that was printed, also after the units and paper size change', async () => {
  const { services, job, certificate } = await saveCertificate();
  const profile = buildProfile({ tempUnit: 'F', paperSize: 'a4' });
  await job.store.dispatch(updateSettings({ profile }));

  await openVersion(job, certificate);

  expect(services.printer.printPdf).toHaveBeenCalledWith(await findPreviewHtml(), 'letter');
});

it('shows the stored QR text as a code', async () => {
  const { job, certificate } = await saveCertificate();
  await openVersion(job, certificate);

  await pressButton('Show QR code');

  expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(certificate.qrText);
});

it('e-mails the client with a readable subject and file name', async () => {
  const { services, job, certificate } = await saveCertificate();
  await openVersion(job, certificate);

  await pressButton('E-mail');
  await screen.findByText('Check your mail app to see if it went out.');

  expect(services.sharing.emailComposer.composeMessage.mock.lastCall?.[0]).toMatchObject({
    recipient: 'jose@example.com',
    subject: 'Certificate from Ridgeline Roofing: New roof',
    attachment: {
      fileName: expect.stringMatching(/^Certificate_2027-[0-9A-F]{8}_Jose-Munoz_2027-03-01\.pdf$/),
    },
  });
});

it.each([
  { result: 'sent', expectedText: 'Text sent.' },
  { result: 'unknown', expectedText: 'Check your messages to see if it went out.' },
] as const)('shows "$expectedText" for the result $result', async ({ result, expectedText }) => {
  const { services, job, certificate } = await saveCertificate();
  services.sharing.textComposer.composeMessage.mockResolvedValue(result);
  await openVersion(job, certificate);

  await pressButton('Text');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("shows the client's number, which a messaging app may ignore", async () => {
  const { job, certificate } = await saveCertificate();

  await openVersion(job, certificate);

  expect(screen.getByText('(555) 010-4477')).toBeOnTheScreen();
});

it('offers e-mail instead of a text that is over the limit', async () => {
  const services = createFakeServices();
  services.printer.printPdf.mockResolvedValue(new Uint8Array(600_000));
  const { job, certificate } = await saveCertificate(services);

  await openVersion(job, certificate);

  expect(screen.getByRole('button', { name: 'Text' })).toBeDisabled();
  expect(screen.getByText('Too large to text. Use e-mail.')).toBeOnTheScreen();
});

it('shows an error when the stored PDF is unreadable', async () => {
  const { services, job, certificate } = await saveCertificate();
  await services.fileSystem.corruptFile(certificate.pdf.pdfPath);
  await openVersion(job, certificate);

  await pressButton('Share');

  expect(await screen.findByRole('alert')).toHaveTextContent(/stored PDF could not be read/);
});

it('marks a version that a later one replaced', async () => {
  const { job, certificate } = await saveCertificate();
  await job.issueCertificate();

  await openVersion(job, certificate);

  expect(screen.getByText('Replaced by version 2.')).toBeOnTheScreen();
});

it('shows "Changed since issue" after a change order is signed', async () => {
  const { job, certificate } = await saveCertificate();
  await job.addChangeOrder();
  await job.signPendingChangeOrders();

  await openVersion(job, certificate);

  expect(screen.getByText('Changed since issue')).toBeOnTheScreen();
});

it('says that the stored PDF lacks a later accent color', async () => {
  const { job, certificate } = await saveCertificate();
  await job.store.dispatch(
    updateSettings({ branding: { accentName: 'teal', logoPngBase64: null } }),
  );

  await openVersion(job, certificate);

  expect(screen.getByText(/^The PDF that you send keeps its earlier look/)).toBeOnTheScreen();
});
