import { screen } from '@testing-library/react-native';

import { buildJobDetails } from '../../../../test/builders/buildJob';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { signOnPad } from '../../../../test/flows/signing';
import { renderApp } from '../../../../test/renderApp';
import { type JobScenario, saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../../test/scenarios/readStoredRecord';
import { pressButton } from '../../../../test/userActions';
import { getCountersignUrl } from '../../../common/navigation/changeOrderUrls';
import { updateJob } from '../../../store/jobThunks';
import { updateSettings } from '../../../store/settingsThunks';
import { cancelChangeOrder } from '../changeOrderThunks';

async function saveJobWithTwoSignedChangeOrders() {
  const job = await saveFirstJob(createFakeServices());
  await job.addChangeOrder();
  const secondChangeOrder = await job.addChangeOrder();
  return { job, secondChangeOrder, signatureId: (await job.signPendingChangeOrders()).id };
}

function openCountersign({ services, id }: JobScenario, signatureId: string) {
  return renderApp({ services, url: getCountersignUrl(id, signatureId) });
}

it('shows what the client signed, not later edits', async () => {
  const { job, signatureId } = await saveJobWithTwoSignedChangeOrders();
  await job.store.dispatch(updateJob(job.id, buildJobDetails({ clientName: 'Lee Park' })));

  await openCountersign(job, signatureId);

  expect(await screen.findByText('For Dana Whitfield')).toBeOnTheScreen();
});

it('names a change order that was voided after the client signed', async () => {
  const { job, secondChangeOrder, signatureId } = await saveJobWithTwoSignedChangeOrders();
  await job.store.dispatch(cancelChangeOrder(job.id, secondChangeOrder.id, 'voided', 'Not needed'));

  await openCountersign(job, signatureId);

  expect(await screen.findByText(/^Voided since then: change order 2\./)).toBeOnTheScreen();
});

it('confirms the countersignature', async () => {
  const { job, signatureId } = await saveJobWithTwoSignedChangeOrders();
  await openCountersign(job, signatureId);

  await pressButton('Countersign');
  await signOnPad('Sam Ortega');

  expect(await screen.findByRole('heading', { name: 'Countersigned' })).toBeOnTheScreen();
});

it('seals a saved signature as saved, after one tap', async () => {
  const { job, signatureId } = await saveJobWithTwoSignedChangeOrders();
  await job.store.dispatch(
    updateSettings({ signerName: 'Sam Ortega', savedSignatureSvg: 'M8 8L99 99' }),
  );
  await openCountersign(job, signatureId);

  await pressButton('Use saved signature of Sam Ortega');
  await screen.findByRole('heading', { name: 'Countersigned' });

  const { signatures } = await readStoredRecord(job.services, job.id);
  expect(signatures[1]?.payload).toMatchObject({ method: 'saved', strokesSvg: 'M8 8L99 99' });
});

it('offers nothing to sign when signatureId is unknown', async () => {
  const { job } = await saveJobWithTwoSignedChangeOrders();

  await openCountersign(job, 'unknown');

  expect(await screen.findByText('Nothing to sign here')).toBeOnTheScreen();
});
