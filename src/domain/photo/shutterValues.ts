import { round } from 'es-toolkit';

import { UNKNOWN_POSE } from '../pose/cameraPose';
import { findCurrentEstimate, type PoseEstimate } from '../pose/poseEstimate';
import type { PositionFix } from '../pose/sensorSamples';
import { createReadingSnapshot, findCurrentReading, type LoggedReading } from '../reading/reading';
import { formatIsoTime } from '../time';
import type { Photo, ShutterValues, StampPose, StampPosition } from './photo';

/** An older fix may be from the previous site. */
const MAX_FIX_AGE_MS = 60_000;
/** Android may time a fix by satellite, which can be ahead of an offline phone's clock. */
const MAX_FIX_CLOCK_SKEW_MS = 30_000;

/** The latest value from each source, of any age. */
export interface ShutterInputs {
  timeMs: number;
  utcOffsetMinutes: number;
  fix: PositionFix | null;
  poseEstimate: PoseEstimate | null;
  zoom: number;
  readings: readonly LoggedReading[];
}

/** Returns `fix` if it is recent enough at `timeMs` to be sealed. */
export function findCurrentFix(fix: PositionFix | null, timeMs: number): PositionFix | null {
  if (!fix) return null;
  const ageMs = timeMs - fix.fixedAtMs;
  return ageMs >= -MAX_FIX_CLOCK_SKEW_MS && ageMs <= MAX_FIX_AGE_MS ? fix : null;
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
  const { timeMs, utcOffsetMinutes, fix, poseEstimate, zoom, readings } = inputs;
  const reading = findCurrentReading(readings, timeMs);
  return {
    capturedAtUtc: formatIsoTime(timeMs),
    utcOffsetMinutes,
    ...createStampPosition(findCurrentFix(fix, timeMs)),
    ...roundPose(findCurrentEstimate(poseEstimate, timeMs)?.stampPose ?? UNKNOWN_POSE),
    zoom,
    reading: reading && createReadingSnapshot(reading),
  };
}

/** Returns the last of `photos` if it is dated after `capturedAtUtc`, which means a clock was wrong. */
export function findLaterPhoto(photos: readonly Photo[], capturedAtUtc: string): Photo | null {
  const lastPhoto = photos.at(-1);
  return lastPhoto && lastPhoto.stamp.capturedAtUtc > capturedAtUtc ? lastPhoto : null;
}
