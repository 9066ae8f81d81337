import { object, type ObjectSchema } from 'yup';
import type { EnvReading, LoggedReading } from '../../../domain/reading/reading';
import { booleanSchema, dateSchema, numberSchema, textSchema } from './fieldSchemas';

export const readingSchema: ObjectSchema<EnvReading> = object({
  id: textSchema,
  label: textSchema,
  ambientC: numberSchema,
  rhPct: numberSchema,
  surfaceC: numberSchema,
  dewPointC: numberSchema,
  marginC: numberSchema,
  takenAtUtc: dateSchema,
  utcOffsetMinutes: numberSchema,
}).defined();

export const loggedReadingSchema: ObjectSchema<LoggedReading> = readingSchema.shape({
  isInvalid: booleanSchema,
});
