import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBackupBytes,
  createPartBytes,
  launchPhone,
  openBackupBytes,
  restoreBackupBytes,
} from '../../../test/scenarios/backups';
import { saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { discardDraft, loadDraft, saveDraft } from '../../common/drafts/draftThunks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { deleteJob } from '../../store/jobThunks';
import { applyBackup } from './applyBackup';

async function setUpJob() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  return { services, job, draftId: { jobId: job.id, formName: 'change-orders/new' } };
}

it('restores only the chosen job', async () => {
  const { services, job } = await setUpJob();
  await saveJob(services, job.store, { clientName: 'Other client' });
  const phone = await launchPhone();
  const backup = await openBackupBytes(phone, await createBackupBytes(job));

  await phone.store.dispatch(applyBackup(backup, new Set([job.id])));

  expect(selectJobSummaries(phone.store.getState())).toMatchObject([
    { clientName: 'Dana Whitfield' },
  ]);
});

describe('a job that was deleted after its backup', () => {
  async function deleteBackedUpJob() {
    const { job } = await setUpJob();
    const firstPart = await createPartBytes(job);
    await job.store.dispatch(deleteJob(job.id));
    return { job, firstPart };
  }

  it('stays deleted', async () => {
    const { job, firstPart } = await deleteBackedUpJob();

    await restoreBackupBytes(job, firstPart);

    expect(selectJobSummaries(job.store.getState())).toEqual([]);
  });

  it('is named in the report', async () => {
    const { job, firstPart } = await deleteBackedUpJob();

    const { jobs } = await restoreBackupBytes(job, firstPart);

    expect(jobs).toMatchObject([{ clientName: 'Dana Whitfield', outcome: 'deleted' }]);
  });

  it('returns when it is chosen', async () => {
    const { job, firstPart } = await deleteBackedUpJob();

    await job.store.dispatch(applyBackup(await openBackupBytes(job, firstPart), new Set([job.id])));

    expect(selectJobSummaries(job.store.getState())).toHaveLength(1);
  });

  it('stays deleted on a new phone', async () => {
    const { job, firstPart } = await deleteBackedUpJob();

    const { jobs } = await restoreBackupBytes(
      await launchPhone(),
      firstPart,
      await createPartBytes(job),
    );

    expect(jobs).toMatchObject([{ outcome: 'deleted' }]);
  });

  it('stays deleted on a new phone that restores the newer part first', async () => {
    const { job, firstPart } = await deleteBackedUpJob();
    const phone = await launchPhone();
    await restoreBackupBytes(phone, await createPartBytes(job));

    expect((await restoreBackupBytes(phone, firstPart)).jobs).toMatchObject([
      { outcome: 'deleted' },
    ]);
  });
});

describe('a draft', () => {
  it('is restored on a new phone', async () => {
    const { job, draftId } = await setUpJob();
    await job.store.dispatch(saveDraft(draftId, { text: 'Fan' }));
    const phone = await launchPhone();

    await restoreBackupBytes(phone, await createPartBytes(job));

    expect(await phone.store.dispatch(loadDraft(draftId))).toEqual({ text: 'Fan' });
  });

  it('does not replace one that was typed since', async () => {
    const { job, draftId } = await setUpJob();
    await job.store.dispatch(saveDraft(draftId, { text: 'Fan' }));
    const part = await createPartBytes(job);
    await job.store.dispatch(saveDraft(draftId, { text: 'Fan and duct' }));

    await restoreBackupBytes(job, part);

    expect(await job.store.dispatch(loadDraft(draftId))).toEqual({ text: 'Fan and duct' });
  });

  it('replaces one that came from an earlier part', async () => {
    const { job, draftId } = await setUpJob();
    const phone = await launchPhone();
    await job.store.dispatch(saveDraft(draftId, { text: 'Fan' }));
    await restoreBackupBytes(phone, await createPartBytes(job));
    await job.store.dispatch(saveDraft(draftId, { text: 'Fan and duct' }));

    await restoreBackupBytes(phone, await createPartBytes(job));

    expect(await phone.store.dispatch(loadDraft(draftId))).toEqual({ text: 'Fan and duct' });
  });

  it('stays discarded when a later part lacks it', async () => {
    const { job, draftId } = await setUpJob();
    await job.store.dispatch(saveDraft(draftId, { text: 'Fan' }));
    const firstPart = await createPartBytes(job);
    await job.store.dispatch(discardDraft(draftId));
    const phone = await launchPhone();

    await restoreBackupBytes(phone, firstPart, await createPartBytes(job));

    expect(await phone.store.dispatch(loadDraft(draftId))).toBeNull();
  });
});
