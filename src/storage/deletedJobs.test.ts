import { createFakeServices } from '../../test/fakes/createFakeServices';
import { findPlaintext } from '../../test/leaks/findPlaintext';
import { saveFirstJob } from '../../test/scenarios/JobScenario';
import { getUnlockedStorage } from '../../test/scenarios/launchStore';
import { saveSealedJob } from '../../test/scenarios/saveSealedJob';
import { exportEvidence } from '../features/evidence/evidenceThunks';
import { writeAttachment } from '../store/attachmentThunks';
import { deleteJob } from '../store/jobThunks';
import { readDeletedJobIds } from './deletedJobs';

it('leaves no plaintext of a sent PDF after its job is deleted', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const bytes = services.codecs.convertToBytes('%PDF-1.4', 'utf8');
  await job.store.dispatch(
    writeAttachment({ fileName: 'Report.pdf', mimeType: 'application/pdf', bytes }),
  );

  await job.store.dispatch(deleteJob(job.id));

  expect(findPlaintext(services, '%PDF-1.4')).toEqual([]);
});

it('leaves no exported evidence in the cache after its job is deleted', async () => {
  const { services, job } = await saveSealedJob();
  await job.store.dispatch(exportEvidence(job.id, {}));

  await job.store.dispatch(deleteJob(job.id));

  expect(services.fileSystem.listUris('file:///cache/')).toEqual([]);
});

it('remembers a deletion that only the freed space allows to be written', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await job.store.dispatch(deleteJob(job.id));

  expect(await readDeletedJobIds(getUnlockedStorage(job.store))).toEqual([job.id]);
});
