import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { takeAndKeepPhoto } from '../../../../test/flows/capture';
import { openNewChangeOrderForm, openUnexpectedTab } from '../../../../test/flows/changeOrders';
import { saveFirstJob, saveJob } from '../../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../../test/scenarios/readStoredRecord';
import { enterText, pressButton } from '../../../../test/userActions';
import { selectProfile } from '../../../store/sessionSlice';
import { updateSettings } from '../../../store/settingsThunks';

const PLYWOOD = { name: 'Plywood', qty: 3, unit: 'sheet', unitCostMinor: 1250 };

/** Returns an empty job. Another job has "Rotten sheet" at 207.50. */
async function saveSecondJob() {
  const firstJob = await saveFirstJob(createFakeServices());
  await firstJob.addChangeOrder({ description: 'Rotten sheet', materials: [PLYWOOD] });
  return saveJob(firstJob.services, firstJob.store);
}

it('saves a repeat change order with a new photo in five taps', async () => {
  const job = await saveSecondJob();
  await openUnexpectedTab(job);
  const pressSpy = jest.spyOn(userEvent, 'press');

  await pressButton('+ UNEXPECTED');
  await pressButton('Use Rotten sheet with a new photo');
  await takeAndKeepPhoto();
  await pressButton('Save as pending');
  await screen.findByRole('button', { name: /^Change order 1, Pending/ });

  expect(pressSpy).toHaveBeenCalledTimes(5);
  expect((await readStoredRecord(job.services, job.id)).changeOrders).toMatchObject([
    { terms: { description: 'Rotten sheet' }, totalMinor: 20_750, photoIds: [expect.any(String)] },
  ]);
});

it('fills in a material with its last price and unit', async () => {
  await openNewChangeOrderForm(await saveSecondJob());
  await enterText('Material 1', 'ply');

  await pressButton('Use Plywood, $12.50 / sheet');

  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('sheet');
  expect(screen.getByText('$12.50')).toBeOnTheScreen();
});

it('restores a typed price that a suggestion replaced', async () => {
  await openNewChangeOrderForm(await saveSecondJob());
  await enterText('Flat price (USD)', '350');
  await enterText('Description', 'rot');
  await pressButton('Use Rotten sheet, $207.50');

  await pressButton('Undo');

  expect(screen.getByText('$350.00')).toBeOnTheScreen();
});

it('saves an applied suggestion in the draft', async () => {
  await openNewChangeOrderForm(await saveSecondJob());
  await pressButton('Use Rotten sheet, $207.50');
  await pressButton('Back');

  await pressButton('Resume');

  expect(await screen.findByLabelText('Material 1')).toHaveDisplayValue('Plywood');
});

it('restores a removed suggestion on Undo', async () => {
  await openNewChangeOrderForm(await saveSecondJob());
  await pressButton('Stop suggesting Rotten sheet');
  await waitFor(() => expect(screen.queryByText('Rotten sheet')).not.toBeOnTheScreen());

  await pressButton('Undo');

  expect(await screen.findByText('Rotten sheet')).toBeOnTheScreen();
});

it('says beside the total that a suggestion has another rate than the default', async () => {
  const job = await saveSecondJob();
  const profile = { ...selectProfile(job.store.getState()), defaultRate: 9500 };
  await job.store.dispatch(updateSettings({ profile }));
  await openNewChangeOrderForm(job);

  await pressButton('Use Rotten sheet, $207.50');

  expect(screen.getByText('Labor at $85.00, not your default $95.00')).toBeOnTheScreen();
});
