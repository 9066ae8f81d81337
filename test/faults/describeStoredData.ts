import { difference, sortBy } from 'es-toolkit';

import { listFilePaths } from '../../src/domain/job/jobRecord';
import type { JobSummary } from '../../src/domain/job/jobSummary';
import type { UnlockedStorage } from '../../src/storage/AppStorage';
import { getLedgerPath } from '../../src/storage/backup/ledgerPaths';
import { readEncryptedFile } from '../../src/storage/encryptedFiles';
import { getRecordPath } from '../../src/storage/paths';
import { selectJobSummaries, selectUnreadableJobIds } from '../../src/store/jobListSlice';
import { selectSession } from '../../src/store/sessionSlice';
import type { FakeServices } from '../fakes/createFakeServices';
import { getUnlockedStorage, launchStore } from '../scenarios/launchStore';

/** Rejects when the record or any of its files is unreadable. */
async function describeJob(storage: UnlockedStorage, summary: JobSummary) {
  const { record, revision, baseRevision } = await storage.jobs.readJob(summary.id);
  const filePaths = listFilePaths(record);
  await Promise.all(filePaths.map((path) => readEncryptedFile(storage, path)));
  return {
    ownedPaths: [
      ...filePaths,
      getLedgerPath(summary.id),
      getRecordPath(summary.id, revision),
      getRecordPath(summary.id, baseRevision ?? revision),
    ],
    description: {
      clientName: record.job.clientName,
      status: record.job.status,
      isIndexed: summary.revision === revision,
      fileCount: filePaths.length,
      readingCount: record.readings.length,
      signatureCount: record.signatures.length,
      changeOrderStatuses: record.changeOrders.map(({ status }) => status),
    },
  };
}

/** Relaunches the app and describes what it finds, without the ids that differ between runs. */
export async function describeStoredData(services: FakeServices): Promise<string> {
  const store = await launchStore(services);
  const state = store.getState();
  const summaries = sortBy(selectJobSummaries(state), ['clientName']);
  const jobs = await Promise.all(
    summaries.map((summary) => describeJob(getUnlockedStorage(store), summary)),
  );

  const { fileSystem } = services;
  const uris = [fileSystem.documentDirectoryUri, fileSystem.cacheDirectoryUri].flatMap((uri) =>
    fileSystem.listUris(uri),
  );
  const ownedUris = jobs
    .flatMap(({ ownedPaths }) => ownedPaths)
    .map((path) => fileSystem.documentDirectoryUri + path);
  return JSON.stringify({
    sessionStatus: selectSession(state).status,
    jobs: jobs.map(({ description }) => description),
    unreadableJobIds: selectUnreadableJobIds(state),
    orphanedUris: difference(uris, [
      ...ownedUris,
      ...fileSystem.listUris(`${fileSystem.documentDirectoryUri}index/`),
    ]),
  });
}
