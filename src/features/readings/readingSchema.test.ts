import { createReadingSchema } from './readingSchema';

const VALID_INPUT = { ambientC: '20', rhPct: '50', surfaceC: '12', label: '' };

it.each([
  ['−5', 'C', -5],
  ['20°', 'C', 20],
  ['68 °F', 'F', 20],
  ['158f', 'F', 70],
  ['-40', 'F', -40],
] as const)('reads the temperature %p in %s as %p °C', (text, tempUnit, expectedC) => {
  const schema = createReadingSchema(tempUnit, 'en-US');

  expect(schema.validateSync({ ...VALID_INPUT, ambientC: text }).ambientC).toBe(expectedC);
});

it.each(['50%', '50 % RH'])('reads the humidity %p as 50', (text) => {
  const schema = createReadingSchema('C', 'en-US');

  expect(schema.validateSync({ ...VALID_INPUT, rhPct: text }).rhPct).toBe(50);
});

it.each([
  [{ ambientC: '70.1' }, 'Enter a temperature from −40.0 °C to 70.0 °C.'],
  [{ surfaceC: '' }, 'Enter a temperature from −40.0 °C to 70.0 °C.'],
  [{ ambientC: '68°F' }, 'This is not a number'],
  [{ rhPct: '0' }, 'Enter a humidity from 1 to 100%.'],
  [{ rhPct: '101' }, 'Enter a humidity from 1 to 100%.'],
])('refuses %j in Celsius', (input, expectedMessage) => {
  const schema = createReadingSchema('C', 'en-US');

  expect(() => schema.validateSync({ ...VALID_INPUT, ...input })).toThrow(expectedMessage);
});
