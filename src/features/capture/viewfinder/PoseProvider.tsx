import { createContext, type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';

import { useClockSelector } from '../../../common/async/useClockSelector';
import type { StampPose } from '../../../domain/photo/photo';
import { UNKNOWN_POSE } from '../../../domain/pose/cameraPose';
import {
  findCurrentEstimate,
  type PoseEstimate,
  updatePoseEstimate,
} from '../../../domain/pose/poseEstimate';
import type { MotionSample } from '../../../domain/pose/sensorSamples';
import { useServices } from '../../../services/ServicesContext';

const PoseContext = createContext<PoseEstimate | null>(null);

interface PoseProviderProps {
  /** The pose to line up with. */
  beforePose?: StampPose;
  overlayRotationDeg: number;
  /** Stops the sensors, which Android samples at their maximum rate. */
  isPaused: boolean;
  children: ReactNode;
}

/** Watches the motion sensors while mounted. A sample re-renders only `usePoseEstimate` callers. */
export function PoseProvider({
  beforePose = UNKNOWN_POSE,
  overlayRotationDeg,
  isPaused,
  children,
}: PoseProviderProps): ReactNode {
  const { motion, clock } = useServices();
  const [estimate, setEstimate] = useState<PoseEstimate | null>(null);

  const addSample = useEffectEvent((sample: MotionSample) => {
    const { timeMs } = clock.getCurrentTime();
    const target = { ...beforePose, gripRollDeg: -overlayRotationDeg };
    setEstimate((previous) => updatePoseEstimate(previous, sample, timeMs, target));
  });

  useEffect(() => {
    if (isPaused) return;
    return motion.watchMotion((sample) => addSample(sample));
  }, [motion, isPaused]);

  return <PoseContext value={estimate}>{children}</PoseContext>;
}

/** Returns null before the first sample, and once the last one is stale. */
export function usePoseEstimate(): PoseEstimate | null {
  const estimate = use(PoseContext);
  return useClockSelector((timeMs) => findCurrentEstimate(estimate, timeMs));
}
