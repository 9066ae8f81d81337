import type { JobSummary } from '../domain/job/jobSummary';
import { readEncryptedValue, writeEncryptedValue } from './encryptedValues';
import type { StorageContext } from './StorageContext';

const HEX_DIGITS = Array.from('0123456789abcdef');

function getShardKey(jobId: string): string {
  return `index/${jobId.charAt(0)}`;
}

/**
 * One summary per job, in 16 shards by the first digit of the job id, so that a save rewrites one
 * small value and no value nears Android's 2 MB limit. It is derived from the job records.
 */
export class JobIndex {
  private readonly shards = new Map<string, JobSummary[]>();

  constructor(private readonly context: StorageContext) {}

  /** An unreadable shard loads as empty, which makes its jobs stale and so causes their repair. */
  async loadShards(): Promise<void> {
    await Promise.all(
      HEX_DIGITS.map(getShardKey).map(async (shardKey) => {
        const shard = await readEncryptedValue(this.context, shardKey).catch(() => null);
        this.shards.set(shardKey, (shard as JobSummary[] | null) ?? []);
      }),
    );
  }

  listSummaries(): JobSummary[] {
    return [...this.shards.values()].flat();
  }

  /** Maps each indexed job to the revision that its summary was derived from. */
  listRevisions(): Map<string, number> {
    return new Map(this.listSummaries().map(({ id, revision }) => [id, revision]));
  }

  /** Removes the summaries of `jobIds`, adds `summaries`, and then writes the changed shards. */
  async replaceSummaries(
    jobIds: readonly string[],
    summaries: readonly JobSummary[],
  ): Promise<void> {
    const removedIds = new Set(jobIds);
    const shardKeys = new Set(jobIds.map(getShardKey));
    for (const shardKey of shardKeys) {
      this.shards.set(shardKey, [
        ...summaries.filter(({ id }) => getShardKey(id) === shardKey),
        ...(this.shards.get(shardKey) ?? []).filter(({ id }) => !removedIds.has(id)),
      ]);
    }
    for (const shardKey of shardKeys) {
      await writeEncryptedValue(this.context, shardKey, this.shards.get(shardKey));
    }
  }
}
