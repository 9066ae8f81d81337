import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { openChangeOrder, openUnexpectedTab } from '../../../../test/flows/changeOrders';
import { saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../../test/scenarios/readStoredRecord';
import { repriceChangeOrder, sendChangeOrders } from '../../../../test/scenarios/remoteApprovals';
import { saveJobWithSentChangeOrder } from '../../../../test/scenarios/saveJobWithSentChangeOrder';
import { enterText, pressButton } from '../../../../test/userActions';
import { loadDraft } from '../../../common/drafts/draftThunks';
import { getEditDraftId } from '../changeOrderDrafts';
import { editChangeOrder } from '../changeOrderThunks';

async function saveJobWithThreePending() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const changeOrders = [
    await job.addChangeOrder(),
    await job.addChangeOrder(),
    await job.addChangeOrder(),
  ];
  return { services, job, changeOrders };
}

async function openSendScreen() {
  const { services, job } = await saveJobWithThreePending();
  await openUnexpectedTab(job);
  await pressButton('Send for approval');
  await pressButton('Send 3 change orders');
  await screen.findByRole('button', { name: 'Text' });
  return { services, readRecord: () => readStoredRecord(services, job.id) };
}

it('sends three change orders and authorizes them with one photographed page', async () => {
  await openSendScreen();
  await pressButton('Text');
  await screen.findByText(/^Check your messages/);
  await pressButton('Back');

  await pressButton('Signed on paper');
  await pressButton('Camera');
  await pressButton('Take photo');
  await screen.findByText('Image 1');
  await pressButton('Authorize 3 change orders');
  await pressButton('Done');

  expect(
    await screen.findAllByRole('button', { name: /Authorized, Signed on paper/ }),
  ).toHaveLength(3);
});

describe('two separate sends', () => {
  async function attachPage() {
    const { job } = await saveJobWithSentChangeOrder();
    await sendChangeOrders(job, [await job.addChangeOrder()]);
    await openUnexpectedTab(job);
    await pressButton('Signed on paper');
    await pressButton('Camera');
    await pressButton('Take photo');
    await screen.findByText('Image 1');
    return job;
  }

  it('are authorized with one attached page', async () => {
    const job = await attachPage();
    await userEvent.press(screen.getByRole('checkbox', { name: /^Change order 1/ }));
    await userEvent.press(screen.getByRole('checkbox', { name: /^Change order 2/ }));

    await pressButton('Authorize 2 change orders');
    await screen.findByText('The signed page is on record');

    expect(await readStoredRecord(job.services, job.id)).toMatchObject({
      changeOrders: [{ status: 'authorized' }, { status: 'authorized' }],
      attachments: [{ payload: { kind: 'signedPage' } }],
    });
  });

  it('start with neither ticked', async () => {
    await attachPage();

    await pressButton('Authorize');

    expect(await screen.findByText('Tick what the client signed.')).toBeOnTheScreen();
  });
});

it('records no send when the composer is cancelled', async () => {
  const { services, readRecord } = await openSendScreen();
  services.sharing.textComposer.composeMessage.mockResolvedValue('cancelled');

  await pressButton('Text');
  await screen.findByText('The text was canceled.');

  expect((await readRecord()).deliveries).toEqual([]);
});

it.each(['Text', 'Share'])('removes a send by %s that the user abandoned', async (buttonName) => {
  const { readRecord } = await openSendScreen();
  await pressButton(buttonName);

  await pressButton('I did not send it');
  await pressButton('Remove');

  await waitFor(async () => expect((await readRecord()).deliveries).toEqual([]));
});

it('records a send as soon as the composer puts the app in the background', async () => {
  const { services, readRecord } = await openSendScreen();
  const { composeMessage } = services.sharing.textComposer;
  composeMessage.mockReturnValue(new Promise(noop));
  await pressButton('Text');
  await waitFor(() => expect(composeMessage).toHaveBeenCalled());

  await services.system.foregroundChanges.emitEvent(false);

  await waitFor(async () =>
    expect((await readRecord()).deliveries).toMatchObject([{ isConfirmed: false }]),
  );
});

it('records a send on a retry after the storage was full', async () => {
  const { services, readRecord } = await openSendScreen();
  services.sharing.textComposer.composeMessage.mockImplementation(() => {
    services.fileSystem.freeByteCount = 0;
    return Promise.resolve('sent');
  });
  await pressButton('Text');
  await screen.findByText('This send is not on record');

  services.fileSystem.freeByteCount = 10_000_000_000;
  await pressButton('Record it');
  await screen.findByText('Text sent.');

  expect((await readRecord()).deliveries).toMatchObject([{ route: 'text', isConfirmed: true }]);
});

it('restores a removed page on Undo', async () => {
  await openUnexpectedTab((await saveJobWithSentChangeOrder()).job);
  await pressButton('Signed on paper');
  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Remove: Image 1');

  await pressButton('Undo');

  expect(await screen.findByText('Image 1')).toBeOnTheScreen();
});

it('warns that a paper signature does not cover a photo added after sending', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  const photo = await job.addPhoto({ kind: 'unexpected' });
  await job.store.dispatch(
    editChangeOrder(job.id, changeOrder.id, { ...changeOrder, photoIds: [photo.id] }),
  );
  await openUnexpectedTab(job);

  await pressButton('Signed on paper');

  expect(
    await screen.findByText(/^Photos added to change order 1 after sending/),
  ).toBeOnTheScreen();
});

it('asks for the page before authorizing', async () => {
  await openUnexpectedTab((await saveJobWithSentChangeOrder()).job);

  await pressButton('Signed on paper');
  await pressButton('Authorize 1 change order');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Add the page that the client signed.',
  );
});

it('notes a yes for the sent change orders in three taps', async () => {
  const { job, changeOrders } = await saveJobWithThreePending();
  await sendChangeOrders(job, changeOrders.slice(0, 2));
  await openUnexpectedTab(job);

  await pressButton('Note a yes');
  await pressButton('Note a yes for 2 change orders');
  await pressButton('Save note');

  expect(await screen.findByText(/^Approved, not signed: \$415\.00/)).toBeOnTheScreen();
});

it('shows that the client has the earlier price after an edit', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await repriceChangeOrder(job, changeOrder, 90_000);

  await openChangeOrder(job);

  expect(screen.getByText('The client has the earlier price')).toBeOnTheScreen();
});

describe('an edit that a restart left unsaved', () => {
  async function restartDuringEdit() {
    const job = await saveFirstJob(createFakeServices());
    const { id } = await job.addChangeOrder();
    await openChangeOrder(job);
    await pressButton('Edit');
    await enterText('Description', 'Replace the whole deck');
    await waitFor(async () =>
      expect(await job.store.dispatch(loadDraft(getEditDraftId(job.id, id)))).not.toBeNull(),
    );
    screen.unmount();
    await openUnexpectedTab(job);
  }

  it.each(['Sign', 'Send for approval'])('is asked about before %s', async (buttonName) => {
    await restartDuringEdit();

    await pressButton(buttonName);
    await pressButton('Finish the edit');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue(
      'Replace the whole deck',
    );
  });

  it('can be discarded on the way to the review', async () => {
    await restartDuringEdit();
    await pressButton('Sign');

    await pressButton('Discard');
    await pressButton('Discard draft');

    expect(await screen.findByRole('heading', { name: 'Review and sign' })).toBeOnTheScreen();
  });
});
