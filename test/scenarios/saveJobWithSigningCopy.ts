import type { SigningCopy } from '../../src/domain/certificate/signingCopies';
import { saveSigningCopy } from '../../src/features/certificates/paper/paperThunks';
import { selectKeyFingerprint } from '../../src/store/sessionSlice';
import { buildContentOf } from '../builders/buildContentOf';
import { buildSignatureInput } from '../builders/buildSignature';
import { createFakeServices } from '../fakes/createFakeServices';
import { type JobScenario, saveFirstJob } from './JobScenario';

/** Has the contractor sign the next version of `job`, for the client to sign on paper. */
export async function signCopyOf(job: JobScenario): Promise<SigningCopy> {
  const keyFingerprint = selectKeyFingerprint(job.store.getState());
  const content = { ...buildContentOf(await job.loadRecord()), keyFingerprint };
  return job.store.dispatch(saveSigningCopy(content, buildSignatureInput({ role: 'contractor' })));
}

/** A new phone whose one job, of 4,800.00, waits for the client's signed page. */
export async function saveJobWithSigningCopy() {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { originalPriceMinor: 480_000 });
  const pair = await job.addPhotoPair();
  return { services, job, pair, signingCopy: await signCopyOf(job) };
}
