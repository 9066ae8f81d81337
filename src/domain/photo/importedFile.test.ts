import { parseImportedFile } from './importedFile';
import { createImportValues } from './importValues';
import { listStampRows } from './stampText';

it.each([
  { exif: { DateTimeOriginal: '2026:11:03 14:05:09' }, expected: '2026-11-03T14:05:09' },
  { exif: { DateTime: '2026:11:04 08:00:00' }, expected: '2026-11-04T08:00:00' },
  { exif: { DateTimeOriginal: '0000:00:00 00:00:00' }, expected: null },
  { exif: { DateTimeOriginal: 'yesterday' }, expected: null },
  { exif: {}, expected: null },
])('parses the time of $exif as $expected', ({ exif, expected }) => {
  expect(parseImportedFile(exif).localTime).toBe(expected);
});

it.each([
  { platform: 'iOS', GPSLatitude: 33.45, GPSLongitude: 70.66 },
  { platform: 'Android', GPSLatitude: -33.45, GPSLongitude: -70.66 },
])('parses a southwestern position as $platform reports it', ({ GPSLatitude, GPSLongitude }) => {
  const exif = { GPSLatitude, GPSLatitudeRef: 'S', GPSLongitude, GPSLongitudeRef: 'W' };

  expect(parseImportedFile(exif)).toMatchObject({ lat: -33.45, lng: -70.66 });
});

it.each([
  { GPSLatitude: 0, GPSLongitude: 0 },
  { GPSLatitude: 91, GPSLongitude: 10 },
  { GPSLatitude: NaN, GPSLongitude: NaN },
  { GPSLatitude: 40 },
])('returns no position for %j', (exif) => {
  expect(parseImportedFile(exif)).toMatchObject({ lat: null, lng: null });
});

it("lists the import time, and the file's time and position as unverified", () => {
  const exif = { DateTimeOriginal: '2026:11:03 14:05:09', GPSLatitude: 39.5, GPSLongitude: -105 };
  const values = createImportValues(exif, {
    timeUtc: '2027-03-01T15:00:00.000Z',
    utcOffsetMinutes: -300,
  });

  const rows = listStampRows(values, {
    locale: 'en-GB',
    tempUnit: 'C',
    invalidReadingIds: new Set(),
  });

  expect(rows.map(({ label, value }) => `${label}: ${value}`)).toEqual([
    'Imported: 1 Mar 2027, 10:00',
    'UTC time: 2027-03-01 15:00:00 UTC',
    'File time: 3 Nov 2026, 14:05 (unverified)',
    'File GPS: 39.500000, -105.000000 (unverified)',
  ]);
});
