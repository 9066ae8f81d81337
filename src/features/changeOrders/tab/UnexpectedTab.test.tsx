import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { openUnexpectedTab } from '../../../../test/flows/changeOrders';
import { renderApp } from '../../../../test/renderApp';
import { saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { pressButton, pressControl } from '../../../../test/userActions';
import { cancelChangeOrder } from '../changeOrderThunks';

/** A price of 12,000.00, 14 signed change orders of 207.50 with one voided, and a signed credit of 37.50. */
async function saveRoofingJob() {
  const job = await saveFirstJob(createFakeServices(), { originalPriceMinor: 1_200_000 });
  const firstChangeOrder = await job.addChangeOrder();
  await Promise.all(Array.from({ length: 13 }, () => job.addChangeOrder(firstChangeOrder.terms)));
  await job.signPendingChangeOrders();
  await job.store.dispatch(
    cancelChangeOrder(job.id, firstChangeOrder.id, 'voided', 'Counted twice'),
  );
  await job.addChangeOrder({ kind: 'credit', laborHours: 0 });
  await job.signPendingChangeOrders();
  return job;
}

async function saveJobWithTwoPendingChangeOrders() {
  const job = await saveFirstJob(createFakeServices());
  await job.addChangeOrder({ description: 'North slope' });
  await job.addChangeOrder({ description: 'South slope' });
  return job;
}

it("shows the roofing job's authorized changes on its card", async () => {
  await renderApp(await saveRoofingJob());

  expect(await screen.findByText('Changes $2,660.00')).toBeOnTheScreen();
});

it("shows the roofing job's totals", async () => {
  await openUnexpectedTab(await saveRoofingJob());

  expect(screen.root).toHaveTextContent(
    /Original price\$12,000\.00Authorized changes\$2,660\.00New total\$14,660\.00/,
  );
});

it('shows no new total for a job without a price', async () => {
  await openUnexpectedTab(await saveJobWithTwoPendingChangeOrders());

  expect(screen.queryByText('New total')).not.toBeOnTheScreen();
});

it('lists pending change orders before newer ones that are closed', async () => {
  const job = await saveJobWithTwoPendingChangeOrders();
  const { id } = await job.addChangeOrder();
  await job.store.dispatch(cancelChangeOrder(job.id, id, 'declined', ''));

  await openUnexpectedTab(job);

  expect(screen.root).toHaveTextContent(/Pending \(2\)#2.*#1.*Declined or voided \(1\)#3/);
});

it('preselects every pending change order for signing', async () => {
  await openUnexpectedTab(await saveJobWithTwoPendingChangeOrders());

  await pressButton('Sign');

  expect(await screen.findByRole('button', { name: 'Sign 2 change orders' })).toBeEnabled();
});

it('shows the client only the selected change orders', async () => {
  await openUnexpectedTab(await saveJobWithTwoPendingChangeOrders());
  await pressButton('Sign');

  await pressControl('checkbox', '#1 · $207.50');
  await pressButton('Sign 1 change order');

  expect(await screen.findByText(/slope$/)).toHaveTextContent('South slope');
});

it('disables sending while no change order is selected', async () => {
  await openUnexpectedTab(await saveJobWithTwoPendingChangeOrders());
  await pressButton('Send for approval');

  await pressControl('checkbox', 'Select all');

  expect(screen.getByRole('button', { name: 'Send 0 change orders' })).toBeDisabled();
});

it('skips the selection when one change order is pending', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addChangeOrder();
  await openUnexpectedTab(job);

  await pressButton('Sign');

  expect(await screen.findByText('No change to the completion date.')).toBeOnTheScreen();
});

it('leaves the voided change order out of the signed copy', async () => {
  await openUnexpectedTab(await saveRoofingJob());

  await pressButton('Send signed copy');

  expect(await screen.findByRole('button', { name: 'Send 14 change orders' })).toBeOnTheScreen();
});
