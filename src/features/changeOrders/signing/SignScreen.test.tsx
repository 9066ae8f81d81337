import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { holdExitButton, signOnPad } from '../../../../test/flows/signing';
import { renderApp } from '../../../../test/renderApp';
import { type JobScenario, saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../../test/scenarios/readStoredRecord';
import { pressButton } from '../../../../test/userActions';
import { getSignUrl } from '../../../common/navigation/changeOrderUrls';
import { getJobUrl } from '../../../common/navigation/routes';
import { MS_PER_DAY } from '../../../domain/time';

async function openReview(job: JobScenario, ids: string[]) {
  await renderApp({ services: job.services, url: getJobUrl(job.id) });
  await screen.findByRole('tab', { name: 'Photos' });
  act(() => router.navigate(getSignUrl(job.id, ids)));
}

async function openReviewOfTwoChangeOrders() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await openReview(job, [(await job.addChangeOrder()).id, (await job.addChangeOrder()).id]);
  return { services, readRecord: () => readStoredRecord(services, job.id) };
}

async function signAsClient() {
  await pressButton('Sign');
  await signOnPad('Dana Whitfield');
  await screen.findByText('Please return the phone to Ridgeline Roofing');
}

it("shows a change order's scope, prices and effects", async () => {
  const job = await saveFirstJob(createFakeServices());
  const changeOrder = await job.addChangeOrder({ scheduleChangeDays: 2 });

  await openReview(job, [changeOrder.id]);

  expect(await screen.findByText('Replace rotten roof sheathing')).toBeOnTheScreen();
  expect(screen.getByText('2 h × $85.00')).toBeOnTheScreen();
  expect(screen.getByText('Completion moves 2 days later.')).toBeOnTheScreen();
  expect(screen.getByText('No change to the payment schedule.')).toBeOnTheScreen();
});

it.each([
  { originalPriceMinor: 1_000_000, expectedText: '$10,415.00' },
  { originalPriceMinor: null, expectedText: 'Earlier changes, already signed: $207.50' },
])(
  'accounts for earlier changes when originalPriceMinor is $originalPriceMinor',
  async ({ originalPriceMinor, expectedText }) => {
    const job = await saveFirstJob(createFakeServices(), { originalPriceMinor });
    await job.addChangeOrder();
    await job.signPendingChangeOrders();

    await openReview(job, [(await job.addChangeOrder()).id]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('opens a photo without the controls that change it', async () => {
  const job = await saveFirstJob(createFakeServices());
  const photo = await job.addPhoto({ kind: 'unexpected' });
  await openReview(job, [(await job.addChangeOrder({}, [photo.id])).id]);

  await pressButton('Open photo');

  expect(await screen.findByText('Seal intact')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete|caption/ })).not.toBeOnTheScreen();
});

it('leaves the change orders pending on Sign later', async () => {
  const { readRecord } = await openReviewOfTwoChangeOrders();

  await holdExitButton('Sign later');
  await screen.findByRole('tab', { name: 'Photos' });

  expect((await readRecord()).changeOrders).toMatchObject([
    { status: 'pending' },
    { status: 'pending' },
  ]);
});

describe('while the client holds the phone', () => {
  it.each(['Back', 'Sign later'])('a tap on %s only asks', async (buttonName) => {
    await openReviewOfTwoChangeOrders();
    await screen.findByRole('heading', { name: 'Review and sign' });

    await pressButton(buttonName);
    await pressButton('Stay here');

    expect(screen.queryByRole('tab', { name: 'Photos' })).not.toBeOnTheScreen();
  });

  it("the system's Back leaves only after the contractor confirms", async () => {
    await openReviewOfTwoChangeOrders();
    await screen.findByRole('heading', { name: 'Review and sign' });

    act(() => router.back());
    await pressButton('I am the contractor');

    expect(await screen.findByRole('tab', { name: 'Photos' })).toBeOnTheScreen();
  });

  it('a screen reader leaves without holding', async () => {
    await openReviewOfTwoChangeOrders();

    fireEvent(await screen.findByRole('button', { name: 'Sign later' }), 'accessibilityTap');

    expect(await screen.findByRole('tab', { name: 'Photos' })).toBeOnTheScreen();
  });

  it('the pad shows what is signed', async () => {
    await openReviewOfTwoChangeOrders();

    await pressButton('Sign');

    expect(screen.getByRole('heading', { name: 'Approve 2 changes, +$415.00' })).toBeOnTheScreen();
  });
});

it('authorizes several change orders with one signature', async () => {
  const { readRecord } = await openReviewOfTwoChangeOrders();

  await signAsClient();

  expect(await readRecord()).toMatchObject({
    changeOrders: [{ status: 'authorized' }, { status: 'authorized' }],
    signatures: [{ payload: { consentText: expect.stringContaining('paper copy') } }],
  });
});

it('saves the signature on a retry after the storage was full', async () => {
  const { services, readRecord } = await openReviewOfTwoChangeOrders();
  services.fileSystem.freeByteCount = 0;
  await pressButton('Sign');
  await signOnPad('Dana Whitfield');
  await screen.findByText(/Not enough storage/);

  services.fileSystem.freeByteCount = 10_000_000_000;
  await pressButton('Accept');
  await screen.findByText('Thank you');

  expect((await readRecord()).signatures).toHaveLength(1);
});

it('takes a countersignature directly after the client signs', async () => {
  await openReviewOfTwoChangeOrders();
  await signAsClient();

  await holdExitButton('Countersign');
  await screen.findByRole('heading', { name: 'What the client signed' });
  await pressButton('Countersign');
  await signOnPad('Sam Ortega');

  expect(await screen.findByRole('img', { name: 'Signature of Sam Ortega' })).toBeOnTheScreen();
});

it('returns to the job on Done', async () => {
  await openReviewOfTwoChangeOrders();
  await signAsClient();

  await holdExitButton('Done');

  expect(await screen.findByRole('tab', { name: 'Photos' })).toBeOnTheScreen();
});

it("returns to the job, not the finished flow, on Back from the client's copy", async () => {
  await openReviewOfTwoChangeOrders();
  await signAsClient();
  await holdExitButton('Send copy');
  await screen.findByRole('button', { name: 'E-mail' });

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Photos' })).toBeOnTheScreen();
});

it('offers nothing to sign when an id is unknown', async () => {
  const job = await saveFirstJob(createFakeServices());

  await openReview(job, [(await job.addChangeOrder()).id, 'unknown']);

  expect(await screen.findByText('Nothing to sign here')).toBeOnTheScreen();
});

it('offers nothing to sign when the change order is already signed', async () => {
  const job = await saveFirstJob(createFakeServices());
  const changeOrder = await job.addChangeOrder();
  await job.signPendingChangeOrders();

  await openReview(job, [changeOrder.id]);

  expect(await screen.findByText('Nothing to sign here')).toBeOnTheScreen();
});

it('questions a clock that was a year back for the whole job before the review', async () => {
  const services = createFakeServices();
  services.clock.advanceTime(-365 * MS_PER_DAY);
  const job = await saveFirstJob(services);

  await openReview(job, [(await job.addChangeOrder()).id]);

  expect(
    await screen.findByText(/this version of the app was made on Jan 1, 2027/),
  ).toBeOnTheScreen();
});
