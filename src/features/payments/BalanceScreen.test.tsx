import { screen } from '@testing-library/react-native';
import { buildPayment } from '../../../test/builders/buildPayment';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { enterText, pickDate, pressButton } from '../../../test/userActions';
import { getJobUrl } from '../../common/navigation/routes';
import { recordPayment } from './paymentThunks';

/** Opens a job of 10,000.00 with a deposit of 3,000.00. */
async function openBalanceWithDeposit() {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { originalPriceMinor: 1_000_000 });
  await job.store.dispatch(recordPayment(job.id, buildPayment({ amountMinor: 300_000 })));
  await renderApp({ services, url: getJobUrl(job.id, 'details') });
  await pressButton('Balance and payments');
  await screen.findByText('$7,000.00');
  return services;
}

it('lists a recorded payment with its date and note', async () => {
  await openBalanceWithDeposit();
  await pressButton('Record payment');
  await enterText('Amount (USD)', '$2,500');
  await pickDate('Date received', '2027-02-25');
  await enterText('Note', 'Check 1042');

  await pressButton('Save payment');

  expect(
    await screen.findByRole('button', { name: '$2,500.00, Feb 25, 2027, Check 1042' }),
  ).toBeOnTheScreen();
});

it('fills in the full balance', async () => {
  await openBalanceWithDeposit();
  await pressButton('Record payment');

  await pressButton('Full balance: $7,000.00');

  expect(screen.getByLabelText('Amount (USD)')).toHaveDisplayValue('7000.00');
});

it('refuses a payment of zero', async () => {
  await openBalanceWithDeposit();
  await pressButton('Record payment');
  await enterText('Amount (USD)', '0');

  await pressButton('Save payment');

  expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
});

it('updates the balance after a correction', async () => {
  await openBalanceWithDeposit();
  await pressButton(/^\$3,000\.00/);
  await enterText('Amount (USD)', '300');

  await pressButton('Save payment');

  expect(await screen.findByText('$9,700.00')).toBeOnTheScreen();
});

it('restores a removed payment on Undo', async () => {
  await openBalanceWithDeposit();
  await pressButton(/^Remove the payment of \$3,000\.00/);
  await screen.findByText(/^No payments yet/);

  await pressButton('Undo');

  expect(await screen.findByText('$7,000.00')).toBeOnTheScreen();
});

it('keeps offering Undo after it failed', async () => {
  const { fileSystem } = await openBalanceWithDeposit();
  await pressButton(/^Remove the payment/);
  await screen.findByText('Payment of $3,000.00 removed');
  fileSystem.freeByteCount = 0;

  await pressButton('Undo');

  expect(await screen.findByText(/^Not enough storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});
