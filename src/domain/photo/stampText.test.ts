import { buildShutterValues } from '../../../test/builders/buildPhoto';
import { buildReading } from '../../../test/builders/buildReading';
import type { ShutterValues } from './photo';
import { listStampRows, type StampOptions, type StampRow, type StampRowId } from './stampText';

const OPTIONS: StampOptions = { locale: 'en-US', tempUnit: 'C', invalidReadingIds: new Set() };

function findRow(rowId: StampRowId, overrides: Partial<ShutterValues>, options = OPTIONS) {
  return listStampRows(buildShutterValues(overrides), options).find(({ id }) => id === rowId);
}

it.each<[StampRowId, Partial<ShutterValues>, Omit<StampRow, 'id'>]>([
  ['position', { lat: null }, { label: 'GPS', value: 'location unavailable', isWarning: true }],
  [
    'position',
    { isLocationMocked: true },
    { label: 'GPS', value: '40.712776, -74.005974 (mock location)', isWarning: true },
  ],
  ['accuracy', { accuracyM: 50 }, { label: 'Accuracy', value: '±50 m' }],
  [
    'accuracy',
    { accuracyM: 50.2 },
    { label: 'Accuracy', value: '±51 m (low accuracy)', isWarning: true },
  ],
  ['heading', { headingDeg: 359.7 }, { label: 'Heading', value: '0° N magnetic' }],
  ['heading', { headingDeg: null }, { label: 'Heading', value: 'unavailable' }],
  [
    'heading',
    { headingDeg: 270, headingAxis: 'topEdge', pitchDeg: 75 },
    { label: 'Heading', value: '90° E magnetic, bottom edge' },
  ],
  ['lens', { lens: 'ultraWide' }, { label: 'Lens', value: '0.5× ultra wide' }],
  ['reading', { reading: null }, { label: 'Reading', value: 'no current reading' }],
])('formats the %s row of %j', (id, overrides, expectedRow) => {
  expect(findRow(id, overrides)).toEqual({ id, ...expectedRow });
});

it.each([
  [12, '2.7 °C (condensation risk)'],
  [8, '−1.3 °C (below the dew point)'],
])('warns about the margin of a surface at %d °C', (surfaceC, expectedValue) => {
  const row = findRow('margin', { reading: buildReading({ surfaceC }) });

  expect(row).toMatchObject({ label: 'Margin', value: expectedValue, isWarning: true });
});

it.each([
  ['2027-03-01T15:00:59.000Z', 'just before the photo'],
  ['2027-03-01T15:58:00.000Z', '58 min before the photo'],
])('states the age of a 15:00 reading on a photo taken at %s', (capturedAtUtc, expectedValue) => {
  const reading = buildReading({ takenAtUtc: '2027-03-01T15:00:00.000Z' });

  expect(findRow('reading', { reading, capturedAtUtc })?.value).toBe(expectedValue);
});

describe('a sealed reading that was later marked as entered in error', () => {
  const reading = buildReading({ id: 'reading-1', surfaceC: -14 });
  const options = { ...OPTIONS, invalidReadingIds: new Set(['reading-1']) };

  it('is labelled', () => {
    expect(findRow('reading', { reading }, options)?.value).toBe('entered in error');
  });

  it('shows its margin without a warning', () => {
    expect(findRow('margin', { reading }, options)).toEqual({
      id: 'margin',
      label: 'Margin',
      value: '−23.3 °C',
    });
  });
});
