import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import type { StampPose } from '../../domain/photo/photo';
import { UNKNOWN_POSE } from '../../domain/pose/cameraPose';
import {
  findCurrentEstimate,
  type PoseEstimate,
  updatePoseEstimate,
} from '../../domain/pose/poseEstimate';
import { useServices } from '../../services/ServicesContext';
import { useClockSelector } from './useClockSelector';

const PoseContext = createContext<PoseEstimate | null>(null);

interface PoseProviderProps {
  /** The pose to line up with. */
  beforePose?: StampPose;
  children: ReactNode;
}

/** Watches the motion sensors while mounted. A sample re-renders only `usePoseEstimate` callers. */
export function PoseProvider({
  beforePose = UNKNOWN_POSE,
  children,
}: PoseProviderProps): ReactNode {
  const { motion, clock } = useServices();
  const [estimate, setEstimate] = useState<PoseEstimate | null>(null);

  useEffect(
    () =>
      motion.watchMotion((sample) => {
        const { timeMs } = clock.getCurrentTime();
        setEstimate((previous) => updatePoseEstimate(previous, sample, timeMs, beforePose));
      }),
    [motion, clock, beforePose],
  );

  return <PoseContext value={estimate}>{children}</PoseContext>;
}

/** Returns null before the first sample, and once the last one is stale. */
export function usePoseEstimate(): PoseEstimate | null {
  const estimate = use(PoseContext);
  return useClockSelector((timeMs) => findCurrentEstimate(estimate, timeMs));
}
