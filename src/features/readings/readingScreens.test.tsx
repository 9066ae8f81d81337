import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { fillReadingForm } from '../../../test/flows/readings';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';
import { enterText, pressButton } from '../../../test/userActions';
import { MS_PER_DAY } from '../../domain/time';

it.each([
  ['5', '-5'],
  ['-5', '5'],
])('changes a temperature of %p to %p with the sign button', async (text, expectedText) => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await renderApp({ services, url: `/jobs/${job.id}/readings/new` });

  await enterText('Air temperature (°C)', text);
  await pressButton('Air temperature: change sign');

  expect(screen.getByLabelText('Air temperature (°C)')).toHaveDisplayValue(expectedText);
});

it('shows a saved reading in the job header', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await renderApp({ services, url: `/jobs/${job.id}` });

  await pressButton('Update reading');
  await fillReadingForm({ ambientC: 20, rhPct: 50, surfaceC: 18 });
  await pressButton('Save reading');

  expect(await screen.findByText('20.0 °C · 50% · margin 8.7 °C')).toBeOnTheScreen();
});

it('lists the readings newest first', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await job.addReading({}, 'Base coat');
  await job.addReading({}, 'Top coat');

  await renderApp({ services, url: `/jobs/${job.id}/readings` });

  const labels = await screen.findAllByText(/coat$/);
  expect(labels.flatMap(({ children }) => children)).toEqual(['Top coat', 'Base coat']);
});

it('leaves a form that a link opened directly after Discard', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await renderApp({ services, url: `/jobs/${job.id}/readings/new` });
  await enterText('Air temperature (°C)', '20');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

it('names a surface that is below the dew point', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await renderApp({ services, url: `/jobs/${job.id}/readings/new` });

  await fillReadingForm({ ambientC: 5, rhPct: 95, surfaceC: 1.67 });

  expect(screen.getByRole('alert')).toHaveTextContent(/^Below the dew point/);
});

it('shows the age of a 4-day-old reading in the job header', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await job.addReading();
  services.clock.advanceTime(4 * MS_PER_DAY);

  await renderApp({ services, url: `/jobs/${job.id}` });

  expect(await screen.findByText('4 days ago · not current')).toBeOnTheScreen();
});

describe('a reading that is marked as entered in error', () => {
  async function markStampedReading() {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    const photo = await job.addPhoto({
      kind: 'before',
      reading: await job.addReading({ surfaceC: -14 }),
    });
    await renderApp({ services, url: `/jobs/${job.id}` });
    await pressButton(/^Readings log/);
    await pressButton('Mark as entered in error');
    await screen.findByText('Entered in error');
    return { services, job, photo };
  }

  it('stays on record, and leaves the sealed photo unchanged', async () => {
    const { services, job, photo } = await markStampedReading();

    const record = await readStoredRecord(services, job.id);
    expect(record.readings).toMatchObject([{ surfaceC: -14, isInvalid: true }]);
    expect(record.photos).toEqual([photo]);
  });

  it('raises no warning on a photo that was sealed with it', async () => {
    await markStampedReading();

    await pressButton('Back');
    await pressButton(/^Before photo/);

    expect(await screen.findByText('entered in error')).toBeOnTheScreen();
    expect(screen.queryByText(/below the dew point/)).not.toBeOnTheScreen();
  });

  it('warns again after Mark as correct', async () => {
    await markStampedReading();

    await pressButton('Mark as correct');

    expect(await screen.findByText('−23.3 °C (below the dew point)')).toBeOnTheScreen();
  });
});
