import { randomUUID } from 'node:crypto';

import type { Photo, PhotoStamp, ShutterValues } from '../../src/domain/photo/photo';
import { createPayloadHeader } from '../../src/domain/seal';
import { getFilePath } from '../../src/storage/paths';
import { buildSeal } from './buildSeal';
import { JOB_ID, KEY_FINGERPRINT, TIME_UTC, UTC_OFFSET_MINUTES } from './constants';

export function buildShutterValues(overrides: Partial<ShutterValues> = {}): ShutterValues {
  return {
    capturedAtUtc: TIME_UTC,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    lat: 40.712776,
    lng: -74.005974,
    accuracyM: 5,
    locationFixedAtUtc: TIME_UTC,
    isLocationMocked: false,
    headingDeg: 90,
    headingAxis: 'camera',
    pitchDeg: -10,
    rollDeg: 0,
    zoom: 0,
    reading: null,
    ...overrides,
  };
}

export function buildPhoto({
  caption = '',
  markup = [],
  pairNumber = 1,
  ...overrides
}: Partial<PhotoStamp & Pick<Photo, 'caption' | 'markup' | 'pairNumber'>> = {}): Photo {
  const stamp: PhotoStamp = {
    ...createPayloadHeader('photo', KEY_FINGERPRINT),
    ...buildShutterValues(),
    photoId: randomUUID(),
    jobId: JOB_ID,
    pairId: null,
    kind: 'progress',
    imageByteCount: 3_000_000,
    widthPx: 3024,
    heightPx: 4032,
    ...overrides,
  };
  return {
    id: stamp.photoId,
    stamp,
    seal: buildSeal(),
    caption,
    markup,
    pairNumber: stamp.kind === 'before' ? pairNumber : null,
    currentAfterId: null,
    filePath: getFilePath(stamp.jobId, randomUUID()),
    displayFilePath: getFilePath(stamp.jobId, randomUUID()),
    thumbnailFilePath: getFilePath(stamp.jobId, randomUUID()),
  };
}
