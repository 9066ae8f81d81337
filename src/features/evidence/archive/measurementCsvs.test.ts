import { buildJobRecord } from '../../../../test/builders/buildJob';
import { buildPhoto } from '../../../../test/builders/buildPhoto';
import { buildReading } from '../../../../test/builders/buildReading';
import { formatPhotosCsv, formatReadingsCsv } from './measurementCsvs';

it.each([
  ['photos.csv', formatPhotosCsv],
  ['readings.csv', formatReadingsCsv],
])('rounds a margin of 2.999 °C down in %s', (_fileName, formatTable) => {
  const reading = buildReading({ marginC: 2.999 });
  const record = buildJobRecord({ readings: [reading], photos: [buildPhoto({ reading })] });

  expect(formatTable(record)).toContain(',2.99,');
});

it('lists a reading that was entered in error without a condensation risk', () => {
  const record = buildJobRecord({ readings: [buildReading({ marginC: -20, isInvalid: true })] });

  expect(formatReadingsCsv(record)).toContain('-20,false,true');
});
