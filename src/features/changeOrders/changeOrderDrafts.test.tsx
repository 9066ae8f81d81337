import { screen } from '@testing-library/react-native';

import { buildChangeOrderFormInput } from '../../../test/builders/buildChangeOrderFormInput';
import { buildJobRecord } from '../../../test/builders/buildJob';
import { buildPhoto } from '../../../test/builders/buildPhoto';
import { buildProfile } from '../../../test/builders/buildProfile';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  openChangeOrder,
  openNewChangeOrderForm,
  openUnexpectedTab,
} from '../../../test/flows/changeOrders';
import { killAppAfterDraftWrite, listDraftKeys } from '../../../test/flows/drafts';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { enterText, pressButton } from '../../../test/userActions';
import { saveDraft } from '../../common/drafts/draftThunks';
import { createSettings } from '../../domain/profile/settings';
import { getNewChangeOrderDraftId, hasUnsavedInput } from './changeOrderDrafts';
import { createEmptyChangeOrderInput } from './form/changeOrderFormInput';

async function saveJobWithChangeOrderAndDraft() {
  const job = await saveFirstJob(createFakeServices());
  await job.addChangeOrder();
  const draft = buildChangeOrderFormInput({ description: 'Cracked rafter' });
  await job.store.dispatch(saveDraft(getNewChangeOrderDraftId(job.id), draft));
  return job;
}

async function openFormWithFailingDrafts() {
  const services = createFakeServices();
  await openNewChangeOrderForm(await saveFirstJob(services));
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
}

it.each([
  { photoId: 'kept', expected: true },
  { photoId: 'cancelled', expected: false },
])(
  'counts a draft with only a $photoId photo as unsaved input: $expected',
  ({ photoId, expected }) => {
    const record = buildJobRecord({ photos: [{ ...buildPhoto(), id: 'kept' }] });
    const emptyInput = createEmptyChangeOrderInput(
      'id',
      record,
      createSettings(buildProfile()),
      'en-US',
    );

    expect(hasUnsavedInput(record, { ...emptyInput, photoIds: [photoId] })).toBe(expected);
  },
);

it('does not count a draft with only a tax rate as unsaved input', () => {
  const record = buildJobRecord();
  const emptyInput = createEmptyChangeOrderInput(
    'id',
    record,
    createSettings(buildProfile()),
    'en-US',
  );

  expect(hasUnsavedInput(record, { ...emptyInput, taxBase: 'all', taxRatePct: '8' })).toBe(false);
});

it('restores the input after the process is killed in the background', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await openNewChangeOrderForm(job);
  await enterText('Description', 'Cracked rafter');
  await killAppAfterDraftWrite(services);
  await openUnexpectedTab(job);
  await pressButton('Resume');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Cracked rafter');
});

it('shows the draft on the tab after Back', async () => {
  await openNewChangeOrderForm(await saveFirstJob(createFakeServices()));
  await enterText('Description', 'Cracked rafter');

  await pressButton('Back');

  expect(await screen.findByText('Cracked rafter')).toBeOnTheScreen();
});

it('leaves no draft after a save', async () => {
  const job = await saveJobWithChangeOrderAndDraft();
  await openNewChangeOrderForm(job);
  await enterText('Description', 'Two cracked rafters');

  await pressButton('Save as pending');
  await screen.findByText('2 pending: $415.00');

  expect(await listDraftKeys(job.services)).toEqual([]);
});

it('ignores a draft whose change order is already saved', async () => {
  const job = await saveFirstJob(createFakeServices());
  const { id } = await job.addChangeOrder();
  await job.store.dispatch(
    saveDraft(getNewChangeOrderDraftId(job.id), buildChangeOrderFormInput({ id })),
  );

  await openNewChangeOrderForm(job);

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
});

it('starts an empty form after the draft is discarded', async () => {
  await openUnexpectedTab(await saveJobWithChangeOrderAndDraft());

  await pressButton('Discard');
  await pressButton('Discard draft');
  await pressButton('+ UNEXPECTED');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
});

it('offers to resume the draft before Duplicate would replace it', async () => {
  await openChangeOrder(await saveJobWithChangeOrderAndDraft());

  await pressButton('Duplicate');
  await pressButton('Resume');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Cracked rafter');
});

it('continues with the duplicate once the draft is discarded', async () => {
  await openChangeOrder(await saveJobWithChangeOrderAndDraft());
  await pressButton('Duplicate');

  await pressButton('Discard');
  await pressButton('Discard draft');

  expect(await screen.findByDisplayValue('Replace rotten roof sheathing')).toBeOnTheScreen();
});

it('keeps the draft of a new change order while another change order is edited', async () => {
  await openChangeOrder(await saveJobWithChangeOrderAndDraft());
  await pressButton('Edit');
  await enterText('Labor hours', '3');
  await pressButton('Save as pending');
  await screen.findByText('3 h × $85.00');

  await pressButton('Back');

  expect(await screen.findByText('Cracked rafter')).toBeOnTheScreen();
});

it('resumes unsaved edits from the change order', async () => {
  await openChangeOrder(await saveJobWithChangeOrderAndDraft());
  await pressButton('Edit');
  await enterText('Labor hours', '3');
  await pressButton('Back');

  await pressButton('Resume');

  expect(await screen.findByLabelText('Labor hours')).toHaveDisplayValue('3');
});

it('stays on the form and shows the failure when the draft cannot be written', async () => {
  await openFormWithFailingDrafts();

  await enterText('Description', 'Cracked rafter');
  await pressButton('Back');

  expect(await screen.findByText(/^The draft could not be saved/)).toBeOnTheScreen();
});

it('asks before leaving after a failed draft write', async () => {
  await openFormWithFailingDrafts();
  await enterText('Description', 'Cracked rafter');
  await screen.findByText(/^The draft could not be saved/);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

it('opens the draft on a retry after a failed read', async () => {
  const job = await saveJobWithChangeOrderAndDraft();
  await openUnexpectedTab(job);
  await screen.findByText('Cracked rafter');
  jest.spyOn(job.services.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await pressButton('Resume');

  await pressButton('Try again');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Cracked rafter');
});
