import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/builders/buildProfile';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { scanQr } from '../../../test/flows/verify';
import { renderApp } from '../../../test/renderApp';
import { replaceSigningKey } from '../../../test/scenarios/replaceSigningKey';
import { saveSealedJob } from '../../../test/scenarios/saveSealedJob';
import { setPickedFile } from '../../../test/scenarios/setPickedFile';
import { pressButton } from '../../../test/userActions';
import { formatFingerprint } from '../../domain/seal';
import type { Services } from '../../services/Services';
import { updateJobRecord } from '../../store/jobRecordThunks';
import { deleteJob, updateJob } from '../../store/jobThunks';
import { updateSettings } from '../../store/settingsThunks';
import { readIssuedPdf } from '../certificates/certificateThunks';

async function openVerify(services: Services = createFakeServices()) {
  await renderApp({ services });
  await pressButton('Verify a certificate');
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

it('verifies a certificate of this phone', async () => {
  const { services, certificate } = await saveSealedJob();
  await openVerify(services);

  await scanQr(certificate.qrText);

  expect(await findHeading('Verified — matches record on this device')).toBeOnTheScreen();
});

it('shows the sealed client, not the edited one', async () => {
  const { services, store, job, certificate } = await saveSealedJob({ clientName: 'Ana Silva' });
  await store.dispatch(updateJob(job.id, { clientName: 'Lee Chen' }));
  await openVerify(services);

  await scanQr(certificate.qrText);

  expect(await screen.findByText('Ana Silva')).toBeOnTheScreen();
});

it('shows the sum of the sealed change orders as Authorized changes', async () => {
  const { services, job } = await saveSealedJob();
  await job.addChangeOrder();
  await job.signPendingChangeOrders();
  const { qrText } = await job.issueCertificate();
  await openVerify(services);

  await scanQr(qrText);

  expect(await screen.findByText('Authorized changes')).toBeOnTheScreen();
  expect(screen.getByText('$415.00')).toBeOnTheScreen();
});

it.each(['Before photo', 'After photo', 'Sealed photo of change order 1'])(
  'shows the image "%s"',
  async (name) => {
    const { services, certificate } = await saveSealedJob();
    await openVerify(services);

    await scanQr(certificate.qrText);

    expect((await screen.findAllByRole('img', { name }))[0]).toBeOnTheScreen();
  },
);

it('marks a change order that was voided after issue', async () => {
  const { services, store, job, certificate } = await saveSealedJob();
  await store.dispatch(
    updateJobRecord(job.id, (record) => ({
      ...record,
      changeOrders: record.changeOrders.map((changeOrder) => ({
        ...changeOrder,
        status: 'voided',
      })),
    })),
  );
  await openVerify(services);

  await scanQr(certificate.qrText);

  expect(await screen.findByText('Voided since issue')).toBeOnTheScreen();
});

it('names the current version for a superseded certificate', async () => {
  const { services, job, certificate } = await saveSealedJob();
  await job.issueCertificate();
  await openVerify(services);

  await scanQr(certificate.qrText);

  expect(await screen.findByText(/The current certificate is version 2/)).toBeOnTheScreen();
});

it('labels a record that another key sealed as restored', async () => {
  const { services, job, certificate } = await saveSealedJob();
  await replaceSigningKey(job);
  await openVerify(services);

  await scanQr(certificate.qrText);

  expect(await findHeading('Verified — matches a restored record')).toBeOnTheScreen();
});

it('reports a QR with an edited total as altered', async () => {
  const { services, certificate } = await saveSealedJob();
  await openVerify(services);

  await scanQr(certificate.qrText.replace('"totalMinor":20750', '"totalMinor":750'));

  expect(await findHeading('Altered — hash mismatch')).toBeOnTheScreen();
});

it("reports another phone's certificate before Setup", async () => {
  const { certificate } = await saveSealedJob();
  await openVerify();

  await scanQr(certificate.qrText);

  expect(await findHeading('Not from this device')).toBeOnTheScreen();
});

it("shows the summary and fingerprint of another phone's certificate", async () => {
  const { certificate } = await saveSealedJob();
  await openVerify();

  await scanQr(certificate.qrText);

  expect(await screen.findByText('Dana Whitfield')).toBeOnTheScreen();
  expect(screen.getByText('Mar 1, 2027')).toBeOnTheScreen();
  expect(screen.getByText('$207.50')).toBeOnTheScreen();
  expect(screen.getByText(formatFingerprint(certificate.payload.keyFingerprint))).toBeOnTheScreen();
});

it('attributes an unreadable photo to the phone', async () => {
  const { services, photos, certificate } = await saveSealedJob();
  await services.fileSystem.corruptFile(photos.before.filePath);
  await openVerify(services);

  await scanQr(certificate.qrText);

  expect(
    await screen.findByText(/photo .* could not be read. The fault is on this phone/),
  ).toBeOnTheScreen();
});

it('finishes a failed check on Try again', async () => {
  const { services, store, job, certificate } = await saveSealedJob();
  await store.dispatch(deleteJob(job.id));
  await openVerify(services);
  jest.spyOn(services, 'calculateSha256').mockRejectedValueOnce(new Error('Out of memory'));
  await scanQr(certificate.qrText);

  await pressButton('Try again');

  expect(await findHeading('Job no longer on this phone')).toBeOnTheScreen();
});

it('reports a chosen file that is not the issued PDF', async () => {
  const { services, certificate } = await saveSealedJob();
  await services.fileSystem.writeFile('file:///inbox/copy', new Uint8Array(5));
  services.filePicker.pickFile.mockResolvedValue('file:///inbox/copy');
  await openVerify(services);
  await scanQr(certificate.qrText);

  await pressButton('Compare a PDF');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This is not the issued PDF/);
});

it('keeps the first of two codes that arrive before a render', async () => {
  await openVerify();
  const scanner = await screen.findByTestId('qr-scanner');

  act(() => {
    fireEvent(scanner, 'scan', 'Lot 14');
    fireEvent(scanner, 'scan', '{"certId":"1","payloadHash":"2"}');
  });

  expect(await findHeading('Not a certificate code')).toBeOnTheScreen();
});

it('stops the camera on a result', async () => {
  await openVerify();

  await scanQr('Lot 14');
  await findHeading('Not a certificate code');

  expect(screen.queryByTestId('qr-scanner')).not.toBeOnTheScreen();
});

it('checks a second code after Check another', async () => {
  await openVerify();
  await scanQr('Lot 14');

  await pressButton('Check another');
  await scanQr('{"formatVersion":3,"certId":"1","payloadHash":"2"}');

  expect(await findHeading('Update the app to check this')).toBeOnTheScreen();
});

it('mounts the scanner again on Try again after a mount error', async () => {
  await openVerify();
  fireEvent(await screen.findByTestId('qr-scanner'), 'mountError');

  await pressButton('Try again');

  expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
});

it('starts the scanner once camera permission is granted', async () => {
  const services = createFakeServices();
  services.camera.setPermission('undetermined', 'granted');
  await openVerify(services);

  await pressButton('Continue');

  expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
});

it('shows "Changed since issue" and the current total after a further signed change order', async () => {
  const { services, job, certificate } = await saveSealedJob({ originalPriceMinor: 480_000 });
  await job.addChangeOrder();
  await job.signPendingChangeOrders();
  await openVerify(services);

  await scanQr(certificate.qrText);

  expect(await screen.findByText('Changed since issue')).toBeOnTheScreen();
  expect(screen.getByText(/The total is now \$5,215\.00/)).toBeOnTheScreen();
});

it.each(['Main house', '27 Orchard Lane', 'CLM-88', 'HIC-204718', '2 h × $85.00', 'Ten years.'])(
  'shows the sealed fact "%s"',
  async (expectedText) => {
    const { services, store, job } = await saveSealedJob({
      siteLabel: 'Main house',
      address: '27 Orchard Lane',
      reference: 'CLM-88',
    });
    await store.dispatch(
      updateSettings({ profile: buildProfile({ licenseNumber: 'HIC-204718' }) }),
    );
    const { qrText } = await job.issueCertificate({ warranty: 'Ten years.' });
    await openVerify(services);

    await scanQr(qrText);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it("names the business of another phone's PDF before Setup, with no camera permission", async () => {
  const { store, certificate } = await saveSealedJob();
  const services = createFakeServices();
  services.camera.setPermission('blocked');
  await openVerify(services);
  await setPickedFile(services, await store.dispatch(readIssuedPdf(certificate.pdf)));

  await pressButton('Open a PDF');

  expect(await findHeading('Not from this device')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Every page and photo .* in the name of "Ridgeline Roofing"/),
  ).toBeOnTheScreen();
});

it('verifies the code in a screenshot', async () => {
  const { services, certificate } = await saveSealedJob();
  services.photoLibrary.selectFiles([{}]);
  services.qrReader.readQrTexts.mockResolvedValue([certificate.qrText]);
  await openVerify(services);

  await pressButton('Open a screenshot');

  expect(await findHeading('Verified — matches record on this device')).toBeOnTheScreen();
});
