import type { JobRecord } from '../../src/domain/job/jobRecord';
import type { Services } from '../../src/services/Services';
import { AppStorage } from '../../src/storage/AppStorage';

/** Reads a job from storage, as a relaunch would, without disturbing the running app. */
export async function readStoredRecord(services: Services, jobId: string): Promise<JobRecord> {
  const storage = new AppStorage(services);
  await storage.loadKeys();
  return (await storage.unlocked.jobs.readJob(jobId)).record;
}
