import { differenceBy, maxBy, noop, pick } from 'es-toolkit';
import { calculateCoverage } from '../../domain/backup/backupCoverage';
import type { BackupReport, OmittedJob } from '../../domain/backup/backupReport';
import { listPresentParts } from '../../domain/backup/backupSet';
import type { JobSummary } from '../../domain/job/jobSummary';
import { indexById } from '../../domain/job/recordEntries';
import type { Settings } from '../../domain/profile/settings';
import type { TaskMonitor } from '../../services/TaskMonitor';
import { yieldToUi } from '../../services/yieldToUi';
import type { AppStorage } from '../AppStorage';
import { readDeletedJobIds } from '../deletedJobs';
import { readAllDrafts } from '../drafts';
import { readKeyMaterial } from '../storedKeys';
import { type EarlierJob, ENTRY_NAMES } from './backupFormat';
import type { BackupLedger } from './BackupLedger';
import { encodeJsonEntry, hashJsonEntry } from './jsonEntries';
import { calculateUriChecksum } from './locateParts';
import {
  type DeliveredPart,
  listWrittenPaths,
  type PartDeliverer,
  PartExporter,
} from './PartExporter';
import type { PartPosition } from './partManifest';
import { readBackupStatus } from './pendingJobs';
import { calculateMaxContentSize, planJob, type PlannedJob, splitIntoParts } from './planParts';

export interface SetUpdateOptions {
  settings: Settings;
  deliverPart: PartDeliverer;
}

interface SetUpdate {
  storage: AppStorage;
  ledger: BackupLedger;
  exporter: PartExporter;
  summaries: readonly JobSummary[];
  deletedJobIds: string[];
  metadataHash: string;
}

/** Yields the jobs that add something to the set, and refreshes the coverage of the others. */
async function* planPendingJobs(
  { storage, ledger, exporter }: SetUpdate,
  pendingJobs: readonly Pick<OmittedJob, 'id' | 'clientName'>[],
): AsyncGenerator<PlannedJob> {
  const draftsByJobId = await readAllDrafts(storage.unlocked);
  for (const pendingJob of pendingJobs) {
    const { id } = pendingJob;
    const storedJob = await exporter.readJob(pendingJob);
    if (!storedJob) continue;
    const copies = await ledger.readPresentCopies(id);
    const drafts = draftsByJobId.get(id) ?? {};
    const job = await planJob(storage.unlocked.services, storedJob, drafts, copies);
    const coverage = calculateCoverage(job.content, copies);
    if (coverage.isComplete) ledger.coverageIndex.setCoverage(id, coverage);
    else yield job;
  }
}

/** The part is listed before its copies, so an interruption only leaves content to copy again. */
async function recordPart(
  { storage, ledger, metadataHash }: SetUpdate,
  jobs: readonly PlannedJob[],
  deliveredPart: DeliveredPart,
): Promise<void> {
  const { manifest, byteCount, uri } = deliveredPart;
  const { partId, partNumber, logicalTimeMs } = manifest;
  const uriChecksum = uri === null ? null : calculateUriChecksum(uri);
  const part = { id: partId, number: partNumber, byteCount, uriChecksum, isMissing: false };
  const parts = [...ledger.getActiveSet().backupSet.parts, part];
  const metadata = { partId, hash: metadataHash };
  await storage.enqueueTask(() => ledger.updateSet({ parts, logicalTimeMs, metadata }));
  for (const job of jobs) {
    await yieldToUi();
    const hashes = pick(job.content, ['recordHash', 'draftsHash']);
    const copy = { ...hashes, partId, filePaths: listWrittenPaths(job, deliveredPart) };
    await storage.enqueueTask(() => ledger.saveCopy(job.content, copy));
  }
  await storage.enqueueTask(() => ledger.coverageIndex.saveShards());
}

function listEarlierJobs(
  { ledger, summaries }: SetUpdate,
  partJobs: readonly PlannedJob[],
): EarlierJob[] {
  const partsById = indexById(listPresentParts(ledger.getActiveSet().backupSet));
  return differenceBy(summaries, partJobs, ({ id }) => id).flatMap(({ id, clientName }) => {
    const partIds = ledger.coverageIndex.getCoverage(id)?.partIds ?? [];
    const parts = partIds.flatMap((partId) => partsById.get(partId) ?? []);
    const newestPart = maxBy(parts, ({ number }) => number);
    return newestPart ? { id, clientName, partId: newestPart.id } : [];
  });
}

async function addPart(update: SetUpdate, jobs: readonly PlannedJob[]): Promise<void> {
  const { backupSet } = update.ledger.getActiveSet();
  const position: PartPosition = {
    kind: 'set',
    partNumber: Math.max(0, ...backupSet.parts.map(({ number }) => number)) + 1,
    earlierParts: Object.fromEntries(
      listPresentParts(backupSet).map(({ id, number }) => [id, number]),
    ),
    earlierJobs: listEarlierJobs(update, jobs),
    deletedJobIds: update.deletedJobIds,
    previousLogicalTimeMs: backupSet.logicalTimeMs,
  };
  const deliveredPart = await update.exporter.exportPart(position, jobs);
  if (deliveredPart) await recordPart(update, jobs, deliveredPart);
}

function hasCurrentMetadata({ ledger, metadataHash }: SetUpdate): boolean {
  const { backupSet } = ledger.getActiveSet();
  const { metadata } = backupSet;
  return (
    metadata?.hash === metadataHash &&
    listPresentParts(backupSet).some(({ id }) => id === metadata.partId)
  );
}

/**
 * Adds whatever the active set lacks. Each delivered part is recorded at once, so a call after an
 * interruption does only what is left. It enters the write queue only for short steps.
 */
export async function updateBackupSet(
  storage: AppStorage,
  { settings, deliverPart }: SetUpdateOptions,
  monitor: TaskMonitor = {},
): Promise<BackupReport> {
  const { unlocked } = storage;
  const { services } = unlocked;
  const ledger = await storage.loadLedger();
  // The job list can be incomplete after a failed launch, so the index is compared with the records.
  const { summaries, unreadableJobIds } = await storage.enqueueTask(() =>
    unlocked.jobs.repairIndex(noop),
  );
  const clientNames = new Map(summaries.map(({ id, clientName }) => [id, clientName]));
  const { pendingJobs } = await readBackupStatus(unlocked, ledger, summaries);
  const deletedJobIds = (await readDeletedJobIds(unlocked)).filter((id) => !clientNames.has(id));
  const signingKey = pick(await readKeyMaterial(services), ['privateKey', 'publicKey']);
  const identityEntries = [
    { name: ENTRY_NAMES.signingKey, bytes: encodeJsonEntry(services.codecs, signingKey) },
    { name: ENTRY_NAMES.settings, bytes: encodeJsonEntry(services.codecs, settings) },
  ];
  const { key } = ledger.getActiveSet();
  const exporter = new PartExporter(storage, {
    key,
    identityEntries,
    deliverPart,
    pendingJobs,
    monitor,
  });
  const metadataHash = await hashJsonEntry(services, [
    signingKey.publicKey,
    settings,
    deletedJobIds,
  ]);
  const update = { storage, ledger, exporter, summaries, deletedJobIds, metadataHash };

  const pendingIds = [...pendingJobs.map(({ id }) => id), ...unreadableJobIds];
  const namedJobs = pendingIds.map((id) => ({ id, clientName: clientNames.get(id) ?? null }));
  const maxByteCount = await calculateMaxContentSize(services.fileSystem);
  for await (const jobs of splitIntoParts(planPendingJobs(update, namedJobs), maxByteCount)) {
    await addPart(update, jobs);
  }
  if (!hasCurrentMetadata(update)) await addPart(update, []);
  await storage.enqueueTask(async () => {
    ledger.coverageIndex.retainJobs(new Set(clientNames.keys()));
    await ledger.coverageIndex.saveShards();
    await ledger.updateSet({ completedAtMs: services.clock.getCurrentTime().timeMs });
  });
  return exporter.createReport();
}
