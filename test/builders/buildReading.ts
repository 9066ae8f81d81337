import { randomUUID } from 'node:crypto';

import { calculateDewPointResult, type LoggedReading } from '../../src/domain/reading/reading';
import { TIME_UTC, UTC_OFFSET_MINUTES } from './constants';

export function buildReading(overrides: Partial<LoggedReading> = {}): LoggedReading {
  const reading = {
    id: randomUUID(),
    label: '',
    ambientC: 20,
    rhPct: 50,
    surfaceC: 18,
    takenAtUtc: TIME_UTC,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    isInvalid: false,
    ...overrides,
  };
  return { ...calculateDewPointResult(reading), ...reading };
}
