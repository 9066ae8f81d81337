import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openVerify, scanQr } from '../../../test/flows/verify';
import { printJobReport } from '../../../test/scenarios/printJobReport';
import { saveSealedJob } from '../../../test/scenarios/saveSealedJob';
import { setPickedFile } from '../../../test/scenarios/setPickedFile';
import { findHeading, pressButton } from '../../../test/userActions';
import { readIssuedPdf } from '../certificates/certificateThunks';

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

it('shows "Changed since issue" for a job report that predates a signed change order', async () => {
  const { services, job } = await saveSealedJob();
  const { pdfBytes } = await printJobReport(job);
  await job.addChangeOrder();
  await job.signPendingChangeOrders();
  await openVerify(services);
  await setPickedFile(services, pdfBytes.email);

  await pressButton('Open a PDF');

  expect(await screen.findByText('Changed since issue')).toBeOnTheScreen();
});
