import { isEqual } from 'es-toolkit';
import { indexById } from '../../domain/job/recordEntries';
import type { Services } from '../../services/Services';
import { deleteJobDrafts, type JobDrafts, writeDraft } from '../drafts';
import type { StorageContext } from '../StorageContext';
import { type BackupLedger } from './BackupLedger';
import { hashDrafts } from './jobContent';
import type { PartJob } from './PartReader';

/** Whether a part before number `partNumber` of the ledger's set holds exactly these drafts. */
async function areDraftsSuperseded(
  services: Services,
  ledger: BackupLedger,
  { jobId, drafts, partNumber }: { jobId: string; drafts: JobDrafts; partNumber: number },
): Promise<boolean> {
  const draftsHash = await hashDrafts(services, drafts);
  const { parts } = ledger.getActiveSet().backupSet;
  const earlierParts = indexById(parts.filter(({ number }) => number < partNumber));
  const copies = await ledger.readPresentCopies(jobId);
  return copies.some((copy) => copy.draftsHash === draftsHash && earlierParts.has(copy.partId));
}

/**
 * Stores the drafts of `partJob`, and resolves all that the job then has. The phone's own drafts
 * win, unless they came from an earlier part of the same set, whose `ledger` is given.
 */
export async function restoreDrafts(
  context: StorageContext,
  { record, drafts }: PartJob,
  storedDrafts: JobDrafts,
  { ledger, partNumber }: { ledger: BackupLedger | null; partNumber: number },
): Promise<JobDrafts> {
  if (isEqual(drafts, storedDrafts)) return storedDrafts;
  const jobId = record.job.id;
  const canReplace =
    ledger !== null &&
    (await areDraftsSuperseded(context.services, ledger, {
      jobId,
      drafts: storedDrafts,
      partNumber,
    }));
  if (canReplace) await deleteJobDrafts(context, jobId);
  const keptDrafts = canReplace ? {} : storedDrafts;
  for (const [formName, values] of Object.entries(drafts)) {
    if (!(formName in keptDrafts)) await writeDraft(context, { jobId, formName }, values);
  }
  return { ...drafts, ...keptDrafts };
}
