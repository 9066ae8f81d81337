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
import { translateMessage } from '../../domain/text/appTranslation';

const MAX_DECIMAL_COUNT = 2;

export type ReadingFormOutput = Measurements & { label: string };

/** The two temperatures are typed in the user's unit; the schema converts them to Celsius. */
export type ReadingFormInput = Record<keyof ReadingFormOutput, string>;

function createTemperatureSchema(tempUnit: TempUnit, locale: string): NumberSchema<number> {
  const getRangeMessage = (): string =>
    translateMessage('Enter a temperature from {min} to {max}.', {
      min: formatTemperature(MIN_TEMPERATURE_C, tempUnit),
      max: formatTemperature(MAX_TEMPERATURE_C, tempUnit),
    });
  return createNumberSchema({
    locale,
    maxDecimalCount: MAX_DECIMAL_COUNT,
    unitPattern: new RegExp(`°?\\s*${tempUnit}?$`, 'i'),
  })
    .transform((value: number | null) =>
      value === null ? null : convertToCelsius(value, tempUnit),
    )
    .required(getRangeMessage)
    .min(MIN_TEMPERATURE_C, getRangeMessage)
    .max(MAX_TEMPERATURE_C, getRangeMessage);
}

export function createReadingSchema(
  tempUnit: TempUnit,
  locale: string,
): ObjectSchema<ReadingFormOutput> {
  const getHumidityMessage = (): string =>
    translateMessage('Enter a humidity from {min} to {max}%.', {
      min: MIN_RH_PCT,
      max: MAX_RH_PCT,
    });
  return object({
    ambientC: createTemperatureSchema(tempUnit, locale),
    rhPct: createNumberSchema({
      locale,
      maxDecimalCount: MAX_DECIMAL_COUNT,
      unitPattern: /%?\s*(?:RH)?$/i,
    })
      .required(getHumidityMessage)
      .min(MIN_RH_PCT, getHumidityMessage)
      .max(MAX_RH_PCT, getHumidityMessage),
    surfaceC: createTemperatureSchema(tempUnit, locale),
    label: createTextSchema(MAX_TEXT_LENGTHS.readingLabel),
  });
}
