import type { JobCoverage } from '../../domain/backup/backupCoverage';
import { readEncryptedValue, writeEncryptedValue } from '../encryptedValues';
import type { StorageContext } from '../StorageContext';

type Shard = Map<string, JobCoverage>;

const HEX_DIGITS = Array.from('0123456789abcdef');

function getShardKey(jobId: string): string {
  return `backup/coverage/${jobId.charAt(0)}`;
}

/**
 * The coverage of each job, in memory and in 16 values by the first digit of the job id. At
 * 10,000 jobs a value has about 150 KB. It is derived, so a lost value costs only a comparison.
 */
export class CoverageIndex {
  private readonly shards = new Map<string, Shard>();
  private readonly changedShardKeys = new Set<string>();

  constructor(private readonly context: StorageContext) {}

  async loadShards(): Promise<void> {
    for (const shardKey of HEX_DIGITS.map(getShardKey)) {
      const entries = await readEncryptedValue(this.context, shardKey).catch(() => null);
      this.shards.set(shardKey, new Map(entries as [string, JobCoverage][] | null));
    }
  }

  getCoverage(jobId: string): JobCoverage | undefined {
    return this.shards.get(getShardKey(jobId))?.get(jobId);
  }

  /** Changes only the memory, until `saveShards`. Null removes the job. */
  setCoverage(jobId: string, coverage: JobCoverage | null): void {
    const shardKey = getShardKey(jobId);
    const shard = this.shards.get(shardKey) ?? new Map<string, JobCoverage>();
    if (coverage) shard.set(jobId, coverage);
    else shard.delete(jobId);
    this.shards.set(shardKey, shard);
    this.changedShardKeys.add(shardKey);
  }

  /** Removes the other jobs, whose revision numbers start again when a restore adds them. */
  retainJobs(jobIds: ReadonlySet<string>): void {
    const coveredIds = [...this.shards.values()].flatMap((shard) => [...shard.keys()]);
    for (const jobId of coveredIds.filter((id) => !jobIds.has(id))) this.setCoverage(jobId, null);
  }

  async saveShards(): Promise<void> {
    for (const shardKey of this.changedShardKeys) {
      await writeEncryptedValue(this.context, shardKey, [...(this.shards.get(shardKey) ?? [])]);
      this.changedShardKeys.delete(shardKey);
    }
  }
}
