import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/builders/buildProfile';
import { openVerify, scanQr } from '../../../test/flows/verify';
import { replaceSigningKey } from '../../../test/scenarios/replaceSigningKey';
import { saveSealedJob } from '../../../test/scenarios/saveSealedJob';
import { findHeading, pressButton } from '../../../test/userActions';
import { formatFingerprint } from '../../domain/seal';
import { updateJobRecord } from '../../store/jobRecordThunks';
import { deleteJob, updateJob } from '../../store/jobThunks';
import { updateSettings } from '../../store/settingsThunks';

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
