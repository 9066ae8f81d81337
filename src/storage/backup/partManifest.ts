import { pick } from 'es-toolkit';
import type { Services } from '../../services/Services';
import type { PartManifest } from './backupFormat';
import { createPartId } from './partFile';
import type { PlannedJob } from './planParts';

/** The fields of a manifest that place a part in its set. */
export type PartPosition = Pick<
  PartManifest,
  'kind' | 'partNumber' | 'earlierParts' | 'earlierJobs' | 'deletedJobIds'
> & {
  previousLogicalTimeMs: number;
};

export function createManifest(
  services: Services,
  { previousLogicalTimeMs, ...position }: PartPosition,
  jobs: readonly PlannedJob[],
): PartManifest {
  const { timeMs, timeUtc } = services.clock.getCurrentTime();
  return {
    ...position,
    partId: createPartId(services),
    createdAtUtc: timeUtc,
    logicalTimeMs: Math.max(timeMs, previousLogicalTimeMs + 1),
    jobs: jobs.map((job) => pick(job, ['id', 'clientName', 'title', 'fileSizes'])),
  };
}
