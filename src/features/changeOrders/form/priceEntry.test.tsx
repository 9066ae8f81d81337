import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/builders/buildProfile';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { fillChangeOrderForm, openNewChangeOrderForm } from '../../../../test/flows/changeOrders';
import { type JobScenario, saveFirstJob, saveJob } from '../../../../test/scenarios/JobScenario';
import { launchStore } from '../../../../test/scenarios/launchStore';
import { enterText, pressButton, pressControl } from '../../../../test/userActions';
import { selectSettings } from '../../../store/sessionSlice';
import { updateSettings } from '../../../store/settingsThunks';

async function openDescribedForm(job: JobScenario) {
  await openNewChangeOrderForm(job);
  await enterText('Description', 'Anti-slip');
}

function findSavedChangeOrder(totalPattern: string) {
  return screen.findByRole('button', { name: new RegExp(`^Change order 1, .*${totalPattern}`) });
}

it('moves a price from the end of the description to the flat price', async () => {
  await openNewChangeOrderForm(await saveFirstJob(createFakeServices()));
  await enterText('Description', 'Anti-slip, $350');

  await pressButton('Use $350.00 as the flat price');
  await pressButton('Save as pending');

  expect(await findSavedChangeOrder('350.00, Anti-slip$')).toBeOnTheScreen();
});

it.each(['450', '$450/hr'])(
  'saves the rate %p, without hours, as the flat price on request',
  async (rateText) => {
    await openDescribedForm(await saveFirstJob(createFakeServices()));
    await enterText('Hourly rate (USD)', rateText);
    await pressButton('Save as pending');

    await pressButton('Use $450.00 as the flat price');

    expect(await findSavedChangeOrder('450.00')).toBeOnTheScreen();
  },
);

it('saves work at no charge after a confirmation', async () => {
  await openDescribedForm(await saveFirstJob(createFakeServices()));
  await pressButton('Save as pending');

  await pressButton('Continue at no charge');

  expect(await findSavedChangeOrder('\\$0.00')).toBeOnTheScreen();
});

it('asks before a credit larger than the job is signed', async () => {
  await openDescribedForm(
    await saveFirstJob(createFakeServices(), { originalPriceMinor: 100_000 }),
  );
  await enterText('Flat price (USD)', '1500');
  await pressButton('More options');
  await pressControl('radio', 'Credit');

  await pressButton('Get signature');

  expect(await screen.findByText(/Its total would be -\$500\.00\.$/)).toBeOnTheScreen();
});

it('notes that a running job keeps its rate, and offers the new default', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addChangeOrder({ rateMinor: 8500 });
  await job.store.dispatch(updateSettings({ profile: buildProfile({ defaultRate: 9500 }) }));
  await openNewChangeOrderForm(job);
  await screen.findByText('This job keeps its own rate. Your default is $95.00.');

  await pressButton('Use default');

  expect(screen.getByLabelText('Hourly rate (USD)')).toHaveDisplayValue('95.00');
});

it('shows the remembered tax on another job without expanding More options', async () => {
  const job = await saveFirstJob(createFakeServices());
  const otherJob = await saveJob(job.services, job.store);
  await openDescribedForm(job);
  await enterText('Flat price (USD)', '100');
  await pressButton('More options');
  await pressControl('radio', 'On everything');
  await enterText('Tax rate (%)', '6,625');
  await pressButton('Save as pending');
  await findSavedChangeOrder('106.63');
  screen.unmount();

  await openNewChangeOrderForm(otherJob);

  expect(screen.getByText(/^6\.625% tax on everything/)).toBeOnTheScreen();
});

it("keeps the default tax after one job's different rate", async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.store.dispatch(updateSettings({ defaultTax: { base: 'all', ratePct: 10 } }));
  await openDescribedForm(job);
  await enterText('Flat price (USD)', '100');
  await pressButton('More options');
  await enterText('Tax rate (%)', '5');

  await pressButton('Save as pending');
  await findSavedChangeOrder('105.00');

  const store = await launchStore(job.services);
  expect(selectSettings(store.getState()).defaultTax).toEqual({ base: 'all', ratePct: 10 });
});

it("keeps an exempt job's rate of 0", async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.store.dispatch(updateSettings({ defaultTax: { base: 'all', ratePct: 10 } }));
  await openDescribedForm(job);
  await enterText('Flat price (USD)', '100');
  await pressButton('More options');
  await enterText('Tax rate (%)', '0');
  await pressButton('Save as pending');
  await findSavedChangeOrder('100.00');
  screen.unmount();

  await openNewChangeOrderForm(job);

  expect(screen.getByText(/^0% tax on everything/)).toBeOnTheScreen();
});

it("does not make a running job's tax the default again", async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addChangeOrder({ tax: { base: 'all', ratePct: 10 } });
  await openDescribedForm(job);
  await enterText('Flat price (USD)', '100');

  await pressButton('Save as pending');
  await screen.findByRole('button', { name: /^Change order 2,/ });

  const store = await launchStore(job.services);
  expect(selectSettings(store.getState()).defaultTax).toBeNull();
});

it('takes an untaxed line out of the tax', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.store.dispatch(updateSettings({ defaultTax: { base: 'all', ratePct: 10 } }));
  await openNewChangeOrderForm(job);
  await fillChangeOrderForm();

  await pressControl('checkbox', 'No tax on this line');

  expect(screen.getByText('Includes $17.00 tax')).toBeOnTheScreen();
});

it('appends a colon to the hours on Add minutes', async () => {
  await openNewChangeOrderForm(await saveFirstJob(createFakeServices()));
  await enterText('Labor hours', '1');

  await pressButton('Add minutes');

  expect(screen.getByLabelText('Labor hours')).toHaveDisplayValue('1:');
});
