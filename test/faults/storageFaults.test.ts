import { mapValues } from 'es-toolkit';
import { completeSetup } from '../../src/store/setupThunks';
import { buildProfile } from '../builders/buildProfile';
import { backUpJobs, movePickedDirectory, restorePickedDirectory } from '../scenarios/backups';
import { JobScenario, saveFirstJob } from '../scenarios/JobScenario';
import { saveSealedJob } from '../scenarios/saveSealedJob';
import { JOB_WRITES, type JobWrite, saveWritableJob } from './jobWrites';
import { type OperationSetup, repeatForEachFault, runFaultSweep } from './runFaultSweep';

function createJobWriteSetup(writeJob: JobWrite): OperationSetup {
  return async (oldServices) => {
    const context = await saveWritableJob(oldServices);
    return (store, services) =>
      writeJob({ ...context, services, job: new JobScenario(services, store, context.job.id) });
  };
}

const OPERATION_SETUPS: Record<string, OperationSetup> = {
  ...mapValues(JOB_WRITES, createJobWriteSetup),
  Setup: () => Promise.resolve((store) => store.dispatch(completeSetup(buildProfile()))),
  'restoring a job': async (oldServices) => {
    const oldPhone = await saveSealedJob();
    await backUpJobs(oldPhone);
    await movePickedDirectory(oldPhone.services, oldServices);
    await saveFirstJob(oldServices, { clientName: 'Other client' });
    return (store, services) => restorePickedDirectory({ services, store });
  },
};

it.each(Object.entries(OPERATION_SETUPS))(
  '%s leaves wholly old or wholly new data after a fault at any storage call',
  async (_name, setUpOperation) => {
    expect(await runFaultSweep(setUpOperation)).toEqual(
      repeatForEachFault(['fulfilled, new data', 'rejected, old data']),
    );
  },
);
