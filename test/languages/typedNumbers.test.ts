import { createHoursSchema, createMoneySchema } from '../../src/common/forms/numberSchemas';

describe.each(['es-US', 'es-MX', 'es-ES'])('on a phone in %s', (locale) => {
  it.each([
    ['12.50', 1250],
    ['12,50', 1250],
    ['$1,250.50', 125_050],
    ['1.250,50', 125_050],
    ['85 dólares', 8500],
    ['$85 la hora', 8500],
    ['4.25 c/u', 425],
  ])('reads the amount "%s" as %i cents', (typedText, expectedMinor) => {
    expect(createMoneySchema('USD', locale).validateSync(typedText)).toBe(expectedMinor);
  });

  it.each([
    ['1,5 horas', 1.5],
    ['1 hora y 30 minutos', 1.5],
    ['45 minutos', 0.75],
  ])('reads the duration "%s" as %d hours', (typedText, expectedHours) => {
    expect(createHoursSchema(locale).validateSync(typedText)).toBe(expectedHours);
  });
});
