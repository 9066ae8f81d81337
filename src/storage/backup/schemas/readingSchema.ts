import { object, type ObjectSchema } from 'yup';
import type { EnvReading } from '../../../domain/reading/reading';
import { dateSchema, numberSchema, textSchema } from './fieldSchemas';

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
