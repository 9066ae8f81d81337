import { round } from 'es-toolkit';

import { UNKNOWN_POSE } from '../pose/cameraPose';
import { findCurrentEstimate, type PoseEstimate } from '../pose/poseEstimate';
import { findCurrentFix, type TimedFix } from '../pose/positionTrack';
import type { PositionFix } from '../pose/sensorSamples';
import { createReadingSnapshot, findCurrentReading, type LoggedReading } from '../reading/reading';
import { formatIsoTime } from '../time';
import type { Lens, ShutterValues, StampPose, StampPosition } from './photo';

/** The latest value from each source, of any age. */
export interface ShutterInputs {
  timeMs: number;
  utcOffsetMinutes: number;
  fix: TimedFix | null;
  poseEstimate: PoseEstimate | null;
  zoom: number;
  lens: Lens;
  readings: readonly LoggedReading[];
}

function createStampPosition(fix: PositionFix | null): StampPosition {
  return {
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    locationFixedAtUtc: fix && formatIsoTime(fix.fixedAtMs),
    isLocationMocked: fix?.isMocked ?? null,
  };
}

function roundAngle(angleDeg: number): number {
  // Adding zero converts −0 to 0, the value that JSON stores.
  return round(angleDeg, 1) + 0;
}

function roundPose({ headingDeg, headingAxis, pitchDeg, rollDeg }: StampPose): StampPose {
  return {
    headingDeg: headingDeg === null ? null : roundAngle(headingDeg) % 360,
    headingAxis,
    pitchDeg: pitchDeg === null ? null : roundAngle(pitchDeg),
    rollDeg: rollDeg === null ? null : roundAngle(rollDeg),
  };
}

/** Returns the values to seal for a shutter press at `timeMs`. A stale input is sealed as null. */
export function createShutterValues(inputs: ShutterInputs): ShutterValues {
  const { timeMs, utcOffsetMinutes, fix, poseEstimate, zoom, lens, readings } = inputs;
  const reading = findCurrentReading(readings, timeMs);
  return {
    capturedAtUtc: formatIsoTime(timeMs),
    utcOffsetMinutes,
    ...createStampPosition(findCurrentFix(fix, timeMs)),
    ...roundPose(findCurrentEstimate(poseEstimate, timeMs)?.stampPose ?? UNKNOWN_POSE),
    zoom,
    ...(lens !== 'standard' && { lens }),
    reading: reading && createReadingSnapshot(reading),
  };
}
