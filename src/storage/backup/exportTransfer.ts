import type { PassphraseKey } from '../../crypto/passphraseKey';
import type { BackupReport } from '../../domain/backup/backupReport';
import type { JobSummary } from '../../domain/job/jobSummary';
import type { TaskMonitor } from '../../services/TaskMonitor';
import { type AppStorage } from '../AppStorage';
import { UnreadableJobError } from '../storageErrors';
import type { PartManifest } from './backupFormat';
import { type PartDeliverer, PartExporter } from './PartExporter';
import type { PartPosition } from './partManifest';
import { calculateMaxContentSize, planJob, splitIntoParts } from './planParts';

interface TransferOptions {
  job: Pick<JobSummary, 'id' | 'clientName' | 'photoCount'>;
  key: PassphraseKey;
  deliverPart: PartDeliverer;
}

/** Delivers one job without its drafts, the signing key or the settings. The ledger ignores it. */
export async function exportTransfer(
  storage: AppStorage,
  { job, key, deliverPart }: TransferOptions,
  monitor: TaskMonitor = {},
): Promise<BackupReport> {
  const { services } = storage.unlocked;
  const options = { key, identityEntries: [], deliverPart, pendingJobs: [job], monitor };
  const exporter = new PartExporter(storage, options);
  const storedJob = await exporter.readJob(job);
  if (!storedJob) throw new UnreadableJobError(job.id);

  const plannedJob = await planJob(services, storedJob, {}, []);
  const maxByteCount = await calculateMaxContentSize(services.fileSystem);
  const manifests: PartManifest[] = [];
  for await (const jobs of splitIntoParts([plannedJob], maxByteCount)) {
    const position: PartPosition = {
      kind: 'transfer',
      partNumber: manifests.length + 1,
      earlierParts: Object.fromEntries(manifests.map((part) => [part.partId, part.partNumber])),
      deletedJobIds: [],
      previousLogicalTimeMs: manifests.at(-1)?.logicalTimeMs ?? 0,
    };
    const deliveredPart = await exporter.exportPart(position, jobs);
    if (deliveredPart) manifests.push(deliveredPart.manifest);
  }
  return exporter.createReport();
}
