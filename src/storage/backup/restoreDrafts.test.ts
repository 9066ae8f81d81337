import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createPartBytes, launchPhone, restoreBackupBytes } from '../../../test/scenarios/backups';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { loadDraft, saveDraft } from '../../common/drafts/draftThunks';
import { updateJob } from '../../store/jobThunks';

it('restores the draft of a newer backup onto a job that was edited in between', async () => {
  const job = await saveFirstJob(createFakeServices());
  const draftId = { jobId: job.id, formName: 'form' };
  const phone = await launchPhone();
  await restoreBackupBytes(phone, await createPartBytes(job));
  await phone.store.dispatch(updateJob(job.id, { title: 'Gutters' }));
  await job.addReading();
  await job.store.dispatch(saveDraft(draftId, { text: 'Exhaust fan' }));

  await restoreBackupBytes(phone, await createPartBytes(job));

  expect(await phone.store.dispatch(loadDraft(draftId))).toEqual({ text: 'Exhaust fan' });
});
