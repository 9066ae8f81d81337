import { buildReading } from '../../../test/builders/buildReading';
import { calculateDewPointResult, findCurrentReading, isMarginUnsafe } from './reading';

describe('findCurrentReading', () => {
  const reading = buildReading({ takenAtUtc: '2027-03-01T15:00:00.000Z' });

  it('returns a reading that is 59 minutes old', () => {
    expect(findCurrentReading([reading], Date.parse('2027-03-01T15:59:00Z'))).toBe(reading);
  });

  it('returns null when the reading is 60 minutes old', () => {
    expect(findCurrentReading([reading], Date.parse('2027-03-01T16:00:00Z'))).toBeNull();
  });

  it('returns null when the clock is earlier than the reading', () => {
    expect(findCurrentReading([reading], Date.parse('2027-03-01T14:00:00Z'))).toBeNull();
  });
});

it.each([0.1, 7, 13, 20, 29.4])(
  'does not warn at exactly 3 °C above saturated air at %p °C',
  (ambientC) => {
    const { marginC } = calculateDewPointResult({ ambientC, rhPct: 100, surfaceC: ambientC + 3 });

    expect(isMarginUnsafe(marginC)).toBe(false);
  },
);
