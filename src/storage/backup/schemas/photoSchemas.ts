import { array, boolean, object, type ObjectSchema } from 'yup';

import type { ImportedFile } from '../../../domain/photo/importedFile';
import { MARKUP_COLORS, MARKUP_SHAPE_TYPES, type MarkupShape } from '../../../domain/photo/markup';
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
  createListSchema,
  dateSchema,
  integerSchema,
  numberSchema,
  payloadHeaderFields,
  sealSchema,
  textSchema,
} from './fieldSchemas';
import { readingSchema } from './readingSchema';

const importedFileSchema: ObjectSchema<ImportedFile> = object({
  localTime: dateSchema.nullable(),
  lat: numberSchema.nullable(),
  lng: numberSchema.nullable(),
}).defined();

const markupShapeSchema: ObjectSchema<MarkupShape> = object({
  type: createEnumSchema(MARKUP_SHAPE_TYPES),
  color: createKeySchema(MARKUP_COLORS),
  points: createListSchema(object({ x: numberSchema, y: numberSchema }).defined()),
  text: textSchema,
}).defined();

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
  importedFile: importedFileSchema.optional(),
}).defined();

export const photoSchema: ObjectSchema<Photo> = object({
  id: textSchema,
  stamp: stampSchema,
  seal: sealSchema,
  caption: textSchema,
  markup: createListSchema(markupShapeSchema),
  pairNumber: integerSchema.nullable(),
  currentAfterId: textSchema.nullable(),
  filePath: textSchema,
  displayFilePath: textSchema,
  thumbnailFilePath: textSchema,
}).defined();

export const photoSnapshotSchema: ObjectSchema<PhotoSnapshot> = object({
  stamp: stampSchema,
  sealHash: textSchema,
  caption: textSchema,
  markup: array(markupShapeSchema).optional(),
}).defined();
