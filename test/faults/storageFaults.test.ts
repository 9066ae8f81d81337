import { deleteJob } from '../../src/store/jobThunks';
import { deleteAllData } from '../../src/store/launchThunks';
import { deletePhoto } from '../../src/store/photoThunks';
import { completeSetup } from '../../src/store/setupThunks';
import { buildProfile } from '../builders/buildProfile';
import { backUpJobs, movePickedDirectory, restorePickedDirectory } from '../scenarios/backups';
import { JobScenario, saveFirstJob, saveJob } from '../scenarios/JobScenario';
import { saveSealedJob } from '../scenarios/saveSealedJob';
import { FAULTS } from './injectFault';
import { type OperationSetup, runFaultSweep } from './runFaultSweep';

/** Sets up an operation on a job that has a photo pair and a pending change order, beside another job. */
function createJobOperationSetup(
  changeJob: (job: JobScenario) => Promise<unknown>,
): OperationSetup {
  return async (oldServices) => {
    const job = await saveFirstJob(oldServices);
    await job.addPhotoPair();
    await job.addChangeOrder();
    await saveJob(oldServices, job.store, { clientName: 'Other client' });
    return (store, services) => changeJob(new JobScenario(services, store, job.id));
  };
}

const OPERATION_SETUPS: Record<string, OperationSetup> = {
  Setup: () => Promise.resolve((store) => store.dispatch(completeSetup(buildProfile()))),
  'creating a job': createJobOperationSetup((job) =>
    saveJob(job.services, job.store, { clientName: 'New client' }),
  ),
  'saving a change': createJobOperationSetup((job) => job.addReading()),
  'keeping a photo': createJobOperationSetup((job) => job.addPhoto()),
  'deleting a photo': createJobOperationSetup(async (job) => {
    const { photos } = await job.loadRecord();
    await job.store.dispatch(deletePhoto(job.id, String(photos.at(-1)?.id)));
  }),
  signing: createJobOperationSetup((job) => job.signPendingChangeOrders()),
  issuing: createJobOperationSetup((job) => job.issueCertificate()),
  'deleting a job': createJobOperationSetup((job) => job.store.dispatch(deleteJob(job.id))),
  'restoring a job': async (oldServices) => {
    const oldPhone = await saveSealedJob();
    await backUpJobs(oldPhone);
    await movePickedDirectory(oldPhone.services, oldServices);
    await saveFirstJob(oldServices, { clientName: 'Other client' });
    return (store, services) => restorePickedDirectory({ services, store });
  },
  'deleting all data': createJobOperationSetup((job) => job.store.dispatch(deleteAllData())),
};

describe.each(Object.entries(OPERATION_SETUPS))('%s', (_name, setUpOperation) => {
  it.each(FAULTS)(
    'leaves wholly old or wholly new data after a %s at any storage call',
    async (fault) => {
      expect(await runFaultSweep(setUpOperation, fault)).toEqual([
        'fulfilled, new data',
        'rejected, old data',
      ]);
    },
  );
});
