import { difference, pick, sortBy } from 'es-toolkit';

import { type JobRecord, listFilePaths } from '../../src/domain/job/jobRecord';
import type { JobSummary } from '../../src/domain/job/jobSummary';
import { ENTRY_LIST_NAMES } from '../../src/domain/job/recordEntries';
import type { UnlockedStorage } from '../../src/storage/AppStorage';
import { getLedgerPath } from '../../src/storage/backup/ledgerPaths';
import { readAllDrafts } from '../../src/storage/drafts';
import { readEncryptedFile } from '../../src/storage/encryptedFiles';
import { getRecordPath } from '../../src/storage/paths';
import { readSettings } from '../../src/storage/settings';
import { readSuggestionIndex } from '../../src/storage/suggestions';
import { selectJobSummaries, selectUnreadableJobIds } from '../../src/store/jobListSlice';
import { selectSession } from '../../src/store/sessionSlice';
import type { FakeServices } from '../fakes/createFakeServices';
import { findPlaintext, MARKER } from '../leaks/findPlaintext';
import { getUnlockedStorage, launchStore } from '../scenarios/launchStore';

function describeRecord(record: JobRecord) {
  return {
    clientName: record.job.clientName,
    status: record.job.status,
    entryCounts: ENTRY_LIST_NAMES.map((listName) => record[listName].length),
    signedContentCount: Object.keys(record.signedContents).length,
    cancelledSignatureCount: record.cancelledSignatureIds.length,
    photos: record.photos.map((photo) => pick(photo, ['markup', 'currentAfterId'])),
    readings: record.readings.map((reading) => pick(reading, ['isInvalid'])),
    changeOrders: record.changeOrders.map(({ status, approvalNote }) => ({
      status,
      approverName: approvalNote?.approverName,
    })),
  };
}

/** Describes the values that are outside every record. */
async function describeValues(storage: UnlockedStorage) {
  const keys = await storage.services.keyValueStore.getAllKeys();
  return {
    settings: await readSettings(storage),
    drafts: [...(await readAllDrafts(storage)).values()],
    suggestions: (await readSuggestionIndex(storage)).suggestions,
    alignmentKeys: keys.filter((key) => key.startsWith('alignments/')),
  };
}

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
      ...describeRecord(record),
      isIndexed: summary.revision === revision,
      fileCount: filePaths.length,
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
  const sessionStatus = selectSession(state).status;
  return JSON.stringify({
    sessionStatus,
    values: sessionStatus === 'ready' ? await describeValues(getUnlockedStorage(store)) : null,
    plaintextNames: findPlaintext(services, MARKER),
    jobs: jobs.map(({ description }) => description),
    unreadableJobIds: selectUnreadableJobIds(state),
    orphanedUris: difference(uris, [
      ...ownedUris,
      ...fileSystem.listUris(`${fileSystem.documentDirectoryUri}index/`),
    ]),
  });
}
