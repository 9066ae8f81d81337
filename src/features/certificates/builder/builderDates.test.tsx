import { screen } from '@testing-library/react-native';
import { openBuilder } from '../../../../test/flows/certificates';
import { saveJobWithPair } from '../../../../test/scenarios/saveJobWithPair';
import { pickDate, pressButton } from '../../../../test/userActions';
import { MS_PER_DAY } from '../../../domain/time';

describe('a completion date before the photos', () => {
  async function startSigningWithEarlyDate() {
    const { job } = await saveJobWithPair();
    await openBuilder(job);
    await pickDate('Completion date', '2027-02-26');
    await pressButton('Sign as contractor');
  }

  it('is questioned before the pad opens', async () => {
    await startSigningWithEarlyDate();

    expect(await screen.findByText(/but a photo was taken on Mar 1, 2027/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Signer's name")).toBeNull();
  });

  it("is changed to the photo's date on request", async () => {
    await startSigningWithEarlyDate();

    await pressButton('Change to Mar 1, 2027');

    expect(screen.getByRole('button', { name: 'Completion date: Mar 1, 2027' })).toBeOnTheScreen();
  });
});

it('questions a clock that is a year back before the client signs', async () => {
  const { services, job } = await saveJobWithPair();
  services.clock.advanceTime(-365 * MS_PER_DAY);
  await openBuilder(job);

  await pressButton('Hand to client');

  expect(await screen.findByText("Is this phone's clock right?")).toBeOnTheScreen();
});

it('questions the completion date after the clock is confirmed', async () => {
  const { services, job } = await saveJobWithPair();
  services.clock.advanceTime(-365 * MS_PER_DAY);
  await openBuilder(job);
  await pressButton('Hand to client');

  await pressButton('The clock is right');

  expect(await screen.findByText('Is the completion date right?')).toBeOnTheScreen();
});
