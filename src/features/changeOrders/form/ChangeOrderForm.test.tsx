import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { takeAndKeepPhoto } from '../../../../test/flows/capture';
import {
  fillChangeOrderForm,
  openChangeOrder,
  openNewChangeOrderForm,
} from '../../../../test/flows/changeOrders';
import { holdExitButton } from '../../../../test/flows/signing';
import { renderApp } from '../../../../test/renderApp';
import { saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { enterText, pressButton, pressControl } from '../../../../test/userActions';
import { getChangeOrderUrl } from '../../../common/navigation/changeOrderUrls';
import { cancelChangeOrder } from '../changeOrderThunks';

async function openFilledForm() {
  const services = createFakeServices();
  await openNewChangeOrderForm(await saveFirstJob(services));
  await fillChangeOrderForm();
  return services;
}

it('shows the total while typing', async () => {
  await openFilledForm();

  expect(screen.getByText('$207.50')).toBeOnTheScreen();
});

describe('while the keyboard is visible', () => {
  beforeEach(() => {
    jest.mocked(useKeyboardState).mockReturnValue(true);
  });
  afterEach(() => {
    jest.mocked(useKeyboardState).mockReturnValue(false);
  });

  it('reduces the footer to the total and Get signature', async () => {
    await openFilledForm();

    expect(screen.getByText('$207.50')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get signature' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Save as pending' })).toBeNull();
  });
});

it('takes a removed material out of the total', async () => {
  await openFilledForm();

  await pressButton('Remove material 1');

  expect(screen.getByText('$170.00')).toBeOnTheScreen();
});

it('restores a removed material on Undo', async () => {
  await openFilledForm();
  await pressButton('Remove material 1');

  await pressButton('Undo');

  expect(screen.getByText('$207.50')).toBeOnTheScreen();
});

it('lists the change order after Save as pending', async () => {
  await openFilledForm();

  await pressButton('Save as pending');

  expect(
    await screen.findByRole('button', { name: 'Change order 1, Pending, $207.50, Rotten sheet' }),
  ).toBeOnTheScreen();
});

it('returns to the tab, not the form, when the signature is skipped', async () => {
  await openFilledForm();
  await pressButton('Get signature');
  await screen.findByText('No change to the completion date.');

  await holdExitButton('Sign later');

  expect(await screen.findByRole('button', { name: /^Change order 1, Pending/ })).toBeOnTheScreen();
});

it('attaches a kept photo', async () => {
  await openFilledForm();

  await pressButton('Add photo');
  await takeAndKeepPhoto();

  expect(await screen.findByRole('img', { name: 'Photo 1' })).toBeOnTheScreen();
});

it('restores a removed photo on Undo', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addChangeOrder({}, [(await job.addPhoto({ kind: 'unexpected' })).id]);
  await openChangeOrder(job);
  await pressButton('Edit');
  await pressButton('Remove photo 1');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

it('attaches a photo that is already in the job', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto({ kind: 'before' });
  await openNewChangeOrderForm(job);

  await pressButton('From job');
  await pressControl('checkbox', /Before/);
  await pressButton('Use 1 photo');

  expect(await screen.findByRole('img', { name: 'Photo 1' })).toBeOnTheScreen();
});

it('attaches an imported photo', async () => {
  const { photoLibrary } = await openFilledForm();
  photoLibrary.selectFiles([{}]);

  await pressButton('Import');

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

it('keeps the photos when a voided change order is redone', async () => {
  const job = await saveFirstJob(createFakeServices());
  const { id } = await job.addChangeOrder({}, [(await job.addPhoto({ kind: 'unexpected' })).id]);
  await job.store.dispatch(cancelChangeOrder(job.id, id, 'voided', 'Wrong price'));

  await renderApp({ services: job.services, url: getChangeOrderUrl(job.id, id, 'duplicate') });

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

it('expands More options when it holds an error', async () => {
  await openFilledForm();
  await pressButton('More options');
  await pressControl('radio', 'On materials');
  await pressButton('More options');

  await pressButton('Save as pending');

  expect(await screen.findByText('Enter the tax rate.')).toBeOnTheScreen();
});

it('clears the message about the rate when the hours are cleared', async () => {
  await openFilledForm();
  await enterText('Hourly rate (USD)', '');
  await pressButton('Save as pending');
  await screen.findByText('Enter the hourly rate.');

  await enterText('Labor hours', '');

  expect(screen.queryByText('Enter the hourly rate.')).not.toBeOnTheScreen();
});

it('states the limit of the total while typing', async () => {
  await openFilledForm();

  await enterText('Hourly rate (USD)', '9999999999');

  expect(screen.getByText('The total can be at most $9,999,999,999.99.')).toBeOnTheScreen();
});

it('saves the same input on a retry after a failed save', async () => {
  const { fileSystem } = await openFilledForm();
  fileSystem.freeByteCount = 0;
  await pressButton('Save as pending');
  await screen.findByText(/^Not enough storage/);
  fileSystem.freeByteCount = 10_000_000_000;

  await pressButton('Save as pending');

  expect(await screen.findByText('1 pending: $207.50')).toBeOnTheScreen();
});
