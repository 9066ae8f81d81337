import { buildShutterValues } from '../../../test/builders/buildPhoto';
import { buildReading } from '../../../test/builders/buildReading';
import type { ShutterValues } from './photo';
import { listStampRows, type StampRow } from './stampText';

it.each<[Partial<ShutterValues>, StampRow]>([
  [{ lat: null }, { label: 'GPS', value: 'location unavailable', isWarning: true }],
  [
    { isLocationMocked: true },
    { label: 'GPS', value: '40.712776, -74.005974 (mock location)', isWarning: true },
  ],
  [{ accuracyM: 50 }, { label: 'Accuracy', value: '±50 m' }],
  [{ accuracyM: 50.2 }, { label: 'Accuracy', value: '±51 m (low accuracy)', isWarning: true }],
  [{ headingDeg: 359.7 }, { label: 'Heading', value: '0° N magnetic' }],
  [{ headingDeg: null }, { label: 'Heading', value: 'unavailable' }],
  [{ reading: null }, { label: 'Reading', value: 'no current reading' }],
])('describes %j', (overrides, expectedRow) => {
  const rows = listStampRows(buildShutterValues(overrides), { locale: 'en-US', tempUnit: 'C' });

  expect(rows).toContainEqual(expectedRow);
});

it('marks a margin below 3 °C as a warning', () => {
  const stamp = buildShutterValues({ reading: buildReading({ surfaceC: 12 }) });

  expect(listStampRows(stamp, { locale: 'en-US', tempUnit: 'C' })).toContainEqual({
    label: 'Margin',
    value: '2.7 °C (condensation risk)',
    isWarning: true,
  });
});
