import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { findPreviewHtml } from '../../../../test/flows/certificates';
import { openChangeOrder } from '../../../../test/flows/changeOrders';
import { renderApp } from '../../../../test/renderApp';
import { saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { enterText, pickDate, pressButton, pressControl } from '../../../../test/userActions';
import { getChangeOrderUrl } from '../../../common/navigation/changeOrderUrls';
import { updateJob } from '../../../store/jobThunks';

async function saveJobWithPendingChangeOrder() {
  const job = await saveFirstJob(createFakeServices(), { originalPriceMinor: 100_000 });
  await job.addChangeOrder();
  return job;
}

async function saveJobWithSignedChangeOrder() {
  const job = await saveJobWithPendingChangeOrder();
  await job.signPendingChangeOrders({ signerName: 'Dana Whitfield' });
  return job;
}

async function duplicateChangeOrder(expectedHeading: string) {
  await pressButton('Duplicate');
  await pressButton('Save as pending');
  await screen.findByRole('heading', { name: expectedHeading });
}

it('returns to the tab with one Back after two duplicates', async () => {
  await openChangeOrder(await saveJobWithPendingChangeOrder());
  await duplicateChangeOrder('Change order 2');
  await duplicateChangeOrder('Change order 3');

  await pressButton('Back');

  expect(await screen.findByText('3 pending: $622.50')).toBeOnTheScreen();
});

it('does not copy photos to a duplicate', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addChangeOrder({}, [(await job.addPhoto({ kind: 'unexpected' })).id]);
  await openChangeOrder(job);
  await screen.findByRole('button', { name: 'View photo 1' });

  await duplicateChangeOrder('Change order 2');

  expect(screen.queryByRole('button', { name: 'View photo 1' })).not.toBeOnTheScreen();
});

it('shows who approved, how and when', async () => {
  await openChangeOrder(await saveJobWithPendingChangeOrder());

  await pressButton('Note an approval');
  await pressControl('radio', 'Phone');
  await pickDate('When', '2027-02-26');
  await pressButton('Save note');

  expect(
    await screen.findByText(/^Dana Whitfield approved by phone on Feb 26, 2027\./),
  ).toBeOnTheScreen();
});

it('removes an approval note', async () => {
  await openChangeOrder(await saveJobWithPendingChangeOrder());
  await pressButton('Note an approval');
  await pressButton('Save note');

  await pressButton('Remove note');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Note an approval' })).toBeOnTheScreen();
});

it('shows when a change order was declined', async () => {
  await openChangeOrder(await saveJobWithPendingChangeOrder());

  await pressButton('Decline');
  await pressButton('Decline change order');

  expect(await screen.findByText('Declined on Mar 1, 2027, 10:00 AM')).toBeOnTheScreen();
});

it('asks for a reason before voiding', async () => {
  await openChangeOrder(await saveJobWithSignedChangeOrder());

  await pressButton('Void');
  await pressButton('Void change order');

  expect(
    await screen.findByText('Enter the reason for voiding this change order.'),
  ).toBeOnTheScreen();
});

it('still shows the signature of a voided change order', async () => {
  await openChangeOrder(await saveJobWithSignedChangeOrder());

  await pressButton('Void');
  await enterText('Reason', 'Counted twice');
  await pressButton('Void change order');
  await screen.findByText('Counted twice');

  expect(screen.getByRole('img', { name: 'Signature of Dana Whitfield' })).toBeOnTheScreen();
});

it('warns that the client will read the reason for voiding a signed change order', async () => {
  await openChangeOrder(await saveJobWithSignedChangeOrder());

  await pressButton('Void');

  expect(await screen.findByText(/^Your client will read the reason\./)).toBeOnTheScreen();
});

it('offers to send a void notice', async () => {
  await openChangeOrder(await saveJobWithSignedChangeOrder());
  await pressButton('Void');
  await enterText('Reason', 'Counted twice');
  await pressButton('Void change order');

  await pressButton('Send void notice');

  expect(await findPreviewHtml()).toContain('Void notice.');
});

it('offers no Edit for a signed change order', async () => {
  await openChangeOrder(await saveJobWithSignedChangeOrder());

  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

it('opens what the client signed for a countersignature', async () => {
  await openChangeOrder(await saveJobWithSignedChangeOrder());

  await pressButton('Countersign');

  expect(await screen.findByRole('heading', { name: 'What the client signed' })).toBeOnTheScreen();
});

it('shows the signed total after the original price has changed', async () => {
  const job = await saveJobWithSignedChangeOrder();
  await job.store.dispatch(updateJob(job.id, { originalPriceMinor: 500_000 }));

  await openChangeOrder(job);

  expect(screen.getByText('$1,207.50')).toBeOnTheScreen();
});

it('leads to the tab from a link to an unknown change order', async () => {
  const { services, id } = await saveJobWithPendingChangeOrder();

  await renderApp({ services, url: getChangeOrderUrl(id, 'unknown') });

  expect(await screen.findByText('1 pending: $207.50')).toBeOnTheScreen();
});
