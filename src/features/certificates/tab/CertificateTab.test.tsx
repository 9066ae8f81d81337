import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { findPreviewHtml, openCertificateTab } from '../../../../test/flows/certificates';
import { saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { saveJobWithSharedVersion } from '../../../../test/scenarios/saveJobWithSharedVersion';
import { pickDate, pressButton } from '../../../../test/userActions';
import { updateJob } from '../../../store/jobThunks';
import { markWorkComplete } from '../certificateThunks';

it('offers the missing After photo while Generate certificate is disabled', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto({ kind: 'before' });

  await openCertificateTab(job);

  expect(screen.getByRole('button', { name: 'Generate certificate' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Shoot After' })).toBeEnabled();
});

it('shows the authorized total that the first certificate will state', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhotoPair();
  await job.addChangeOrder();
  await job.signPendingChangeOrders();

  await openCertificateTab(job);

  expect(screen.getByText('$207.50')).toBeOnTheScreen();
});

it('marks the work complete on the picked date', async () => {
  await openCertificateTab(await saveFirstJob(createFakeServices()));

  await pressButton('Mark work complete');
  await pickDate('Completion date', '2027-02-26');
  await pressButton('Mark complete');

  expect(await screen.findByText('Work completed Feb 26, 2027')).toBeOnTheScreen();
});

it('reopens a completed job', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.store.dispatch(markWorkComplete(job.id, '2027-02-26'));
  await openCertificateTab(job);

  await pressButton('Reopen job');

  expect(await screen.findByText('Work in progress')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark work complete' })).toBeOnTheScreen();
});

it('leads from the pending warning to the Unexpected tab', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addChangeOrder();
  await openCertificateTab(job);

  await pressButton('Review change orders');

  expect(await screen.findByRole('tab', { name: 'Unexpected', selected: true })).toBeOnTheScreen();
});

it('shows "Changed since issue" after the address is edited', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhotoPair();
  await job.issueCertificate();
  await job.store.dispatch(updateJob(job.id, { address: '418 Alder Lane' }));

  await openCertificateTab(job);

  expect(screen.getByText('Changed since issue')).toBeOnTheScreen();
});

it('shows when and how a version was sent', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhotoPair();
  await job.issueCertificate();
  await openCertificateTab(job);
  await pressButton('Send certificate');
  await pressButton('E-mail');
  await screen.findByRole('button', { name: 'I did not send it' });

  await pressButton('Back');

  expect(await screen.findByText(/Sent by e-mail on Mar 1, 2027/)).toBeOnTheScreen();
});

it('opens an earlier version', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhotoPair();
  await job.issueCertificate({ warranty: 'One year' });
  await job.issueCertificate({ warranty: 'Two years' });
  await openCertificateTab(job);

  await pressButton('Version 1 (replaced)');

  expect(await findPreviewHtml()).toContain('One year');
});

it('lists two certificates of one version under their seals', async () => {
  const { job } = await saveJobWithSharedVersion();

  await openCertificateTab(job);

  expect(screen.getAllByRole('button', { name: /^Version 1, seal \w{4} \w{4}$/ })).toHaveLength(2);
});
