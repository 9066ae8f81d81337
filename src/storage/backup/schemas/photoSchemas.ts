import { boolean, object, type ObjectSchema } from 'yup';

import {
  HEADING_AXES,
  LENSES,
  type Photo,
  PHOTO_KIND_LABELS,
  type PhotoSnapshot,
  type PhotoStamp,
} from '../../../domain/photo/photo';
import {
  createEnumSchema,
  createKeySchema,
  dateSchema,
  integerSchema,
  numberSchema,
  payloadHeaderFields,
  sealSchema,
  textSchema,
} from './fieldSchemas';
import { readingSchema } from './readingSchema';

const stampSchema: ObjectSchema<PhotoStamp> = object({
  ...payloadHeaderFields,
  type: createEnumSchema(['photo']),
  photoId: textSchema,
  jobId: textSchema,
  pairId: textSchema.nullable(),
  kind: createKeySchema(PHOTO_KIND_LABELS),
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
  headingAxis: createEnumSchema(HEADING_AXES).nullable(),
  pitchDeg: numberSchema.nullable(),
  rollDeg: numberSchema.nullable(),
  zoom: numberSchema,
  lens: createEnumSchema(LENSES).optional(),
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
