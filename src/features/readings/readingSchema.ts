import { type NumberSchema, object, type ObjectSchema } from 'yup';

import { createNumberSchema } from '../../common/forms/numberSchemas';
import { createTextSchema } from '../../common/forms/textSchemas';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { MAX_RH_PCT, MIN_RH_PCT } from '../../domain/reading/dewPoint';
import {
  MAX_TEMPERATURE_C,
  type Measurements,
  MIN_TEMPERATURE_C,
} from '../../domain/reading/reading';
import {
  convertToCelsius,
  formatTemperature,
  type TempUnit,
} from '../../domain/reading/temperature';

const MAX_DECIMAL_COUNT = 2;

export type ReadingFormOutput = Measurements & { label: string };

/** The two temperatures are typed in the user's unit; the schema converts them to Celsius. */
export type ReadingFormInput = Record<keyof ReadingFormOutput, string>;

function createTemperatureSchema(tempUnit: TempUnit, locale: string): NumberSchema<number> {
  const range = [MIN_TEMPERATURE_C, MAX_TEMPERATURE_C].map((valueC) =>
    formatTemperature(valueC, tempUnit),
  );
  const rangeMessage = `Enter a temperature from ${range.join(' to ')}.`;
  return createNumberSchema({
    locale,
    maxDecimalCount: MAX_DECIMAL_COUNT,
    unitPattern: new RegExp(`°?\\s*${tempUnit}?$`, 'i'),
  })
    .transform((value: number | null) =>
      value === null ? null : convertToCelsius(value, tempUnit),
    )
    .required(rangeMessage)
    .min(MIN_TEMPERATURE_C, rangeMessage)
    .max(MAX_TEMPERATURE_C, rangeMessage);
}

export function createReadingSchema(
  tempUnit: TempUnit,
  locale: string,
): ObjectSchema<ReadingFormOutput> {
  const humidityMessage = `Enter a humidity from ${MIN_RH_PCT} to ${MAX_RH_PCT}%.`;
  return object({
    ambientC: createTemperatureSchema(tempUnit, locale),
    rhPct: createNumberSchema({
      locale,
      maxDecimalCount: MAX_DECIMAL_COUNT,
      unitPattern: /%?\s*(?:RH)?$/i,
    })
      .required(humidityMessage)
      .min(MIN_RH_PCT, humidityMessage)
      .max(MAX_RH_PCT, humidityMessage),
    surfaceC: createTemperatureSchema(tempUnit, locale),
    label: createTextSchema(MAX_TEXT_LENGTHS.readingLabel),
  });
}
