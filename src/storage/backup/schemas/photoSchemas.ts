import { boolean, object, type ObjectSchema } from 'yup';

import type { Photo, PhotoSnapshot, PhotoStamp } from '../../../domain/photo/photo';
import type { EnvReading } from '../../../domain/reading/reading';
import {
  createEnumSchema,
  dateSchema,
  integerSchema,
  numberSchema,
  payloadHeaderFields,
  sealSchema,
  textSchema,
} from './fieldSchemas';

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

const stampSchema: ObjectSchema<PhotoStamp> = object({
  ...payloadHeaderFields,
  type: createEnumSchema(['photo']),
  photoId: textSchema,
  jobId: textSchema,
  pairId: textSchema.nullable(),
  kind: createEnumSchema(['before', 'after', 'progress', 'unexpected']),
  imageByteCount: integerSchema,
  widthPx: numberSchema,
  heightPx: numberSchema,
  capturedAtUtc: dateSchema,
  utcOffsetMinutes: numberSchema,
  lat: numberSchema.nullable(),
  lng: numberSchema.nullable(),
  accuracyM: numberSchema.nullable(),
  locationFixedAtUtc: dateSchema.nullable(),
  isLocationMocked: boolean().defined().nullable(),
  headingDeg: numberSchema.nullable(),
  headingAxis: createEnumSchema(['camera', 'topEdge']).nullable(),
  pitchDeg: numberSchema.nullable(),
  rollDeg: numberSchema.nullable(),
  zoom: numberSchema,
  reading: readingSchema.nullable(),
}).defined();

export const photoSchema: ObjectSchema<Photo> = object({
  id: textSchema,
  stamp: stampSchema,
  seal: sealSchema,
  caption: textSchema,
  filePath: textSchema,
  displayFilePath: textSchema,
  thumbnailFilePath: textSchema,
}).defined();

export const photoSnapshotSchema: ObjectSchema<PhotoSnapshot> = object({
  stamp: stampSchema,
  sealHash: textSchema,
  caption: textSchema,
}).defined();
