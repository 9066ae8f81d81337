import { groupBy } from 'es-toolkit';
import type { JobSummary } from '../domain/job/jobSummary';
import { yieldToUi } from '../services/yieldToUi';
import { readEncryptedFile, writeEncryptedFile } from './encryptedFiles';
import { getDocumentUri, INDEX_DIRECTORY } from './paths';
import type { StorageContext } from './StorageContext';
import { parseVersionedJson, serializeVersionedJson } from './versionedJson';

const RECENT_FILE_NAME = 'recent';
const MAX_RECENT_JOB_COUNT = 24;

/** Format version 1 kept the index in the key-value store, under this prefix. */
const VERSION_1_KEY_PREFIX = 'index/';

function getShardName(jobId: string): string {
  return jobId.charAt(0);
}

/**
 * One summary per job, derived from its record. A save rewrites only the small `recent` file, whose
 * summaries override those of the 16 shard files and move there when it is full.
 */
export class JobIndex {
  private readonly summariesById = new Map<string, JobSummary>();
  private recentIds = new Set<string>();

  constructor(private readonly context: StorageContext) {}

  /** An unreadable file loads as empty, which makes its jobs stale and so causes their repair. */
  async loadFiles(): Promise<void> {
    const { fileSystem } = this.context.services;
    const names = await fileSystem
      .listDirectory(getDocumentUri(fileSystem, INDEX_DIRECTORY))
      .catch(() => []);
    const files = await Promise.all(names.map((name) => this.readFile(name).catch(() => [])));
    const recentSummaries = files.find((_file, index) => names[index] === RECENT_FILE_NAME) ?? [];
    this.summariesById.clear();
    for (const summaries of [...files, recentSummaries]) {
      for (const summary of summaries) this.summariesById.set(summary.id, summary);
    }
    this.recentIds = new Set(recentSummaries.map(({ id }) => id));
  }

  listSummaries(): JobSummary[] {
    return [...this.summariesById.values()];
  }

  /** Maps each indexed job to the revision that its summary was derived from. */
  listRevisions(): Map<string, number> {
    return new Map(this.listSummaries().map(({ id, revision }) => [id, revision]));
  }

  async saveSummaries(summaries: readonly JobSummary[]): Promise<void> {
    if (summaries.length === 0) return;
    for (const summary of summaries) {
      this.summariesById.set(summary.id, summary);
      this.recentIds.add(summary.id);
    }
    if (this.recentIds.size > MAX_RECENT_JOB_COUNT) {
      await this.writeShards([...this.recentIds]);
      this.recentIds.clear();
    }
    await this.writeRecentFile();
  }

  async deleteSummaries(jobIds: readonly string[]): Promise<void> {
    if (jobIds.length === 0) return;
    for (const jobId of jobIds) {
      this.summariesById.delete(jobId);
      this.recentIds.delete(jobId);
    }
    await this.writeShards(jobIds);
    await this.writeRecentFile();
  }

  async deleteVersion1Index(): Promise<void> {
    const { keyValueStore } = this.context.services;
    for (const key of await keyValueStore.getAllKeys()) {
      if (key.startsWith(VERSION_1_KEY_PREFIX)) await keyValueStore.removeItem(key);
    }
  }

  private async writeShards(jobIds: readonly string[]): Promise<void> {
    const shards = groupBy(this.listSummaries(), ({ id }) => getShardName(id));
    for (const name of new Set(jobIds.map(getShardName))) {
      await this.writeFile(name, shards[name] ?? []);
      await yieldToUi();
    }
  }

  private writeRecentFile(): Promise<void> {
    const summaries = [...this.recentIds].flatMap((id) => this.summariesById.get(id) ?? []);
    return this.writeFile(RECENT_FILE_NAME, summaries);
  }

  private async readFile(name: string): Promise<JobSummary[]> {
    const bytes = await readEncryptedFile(this.context, `${INDEX_DIRECTORY}/${name}`);
    return parseVersionedJson(
      this.context.services.codecs.convertToText(bytes, 'utf8'),
    ) as JobSummary[];
  }

  private writeFile(name: string, summaries: readonly JobSummary[]): Promise<void> {
    const { codecs, fileSystem } = this.context.services;
    const path = `${INDEX_DIRECTORY}/${name}`;
    if (summaries.length === 0) return fileSystem.deleteFile(getDocumentUri(fileSystem, path));
    const bytes = codecs.convertToBytes(serializeVersionedJson(summaries), 'utf8');
    return writeEncryptedFile(this.context, { path, bytes });
  }
}
