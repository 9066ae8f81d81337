import type { EnvReading } from '../reading/reading';
import type { PayloadHeader, Seal } from '../seal';
import { defineMessage, type Message } from '../text/translation';
import type { ImportedFile } from './importedFile';
import type { Markup } from './markup';

export const PHOTO_KIND_LABELS = {
  before: defineMessage('Before'),
  after: defineMessage('After'),
  progress: defineMessage('Progress'),
  unexpected: defineMessage('Unexpected'),
} as const;

export type PhotoKind = keyof typeof PHOTO_KIND_LABELS;

export const PHOTO_NAMES: Record<PhotoKind, Message> = {
  before: defineMessage('Before photo'),
  after: defineMessage('After photo'),
  progress: defineMessage('Progress photo'),
  unexpected: defineMessage('Unexpected photo'),
};

/** The axis along which heading is measured. Floors and ceilings use the phone's top edge. */
export const HEADING_AXES = ['camera', 'topEdge'] as const;

export type HeadingAxis = (typeof HEADING_AXES)[number];

export const LENSES = ['standard', 'ultraWide'] as const;

export type Lens = (typeof LENSES)[number];

/** Every field is null when the phone had no recent fix. */
export interface StampPosition {
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  locationFixedAtUtc: string | null;
  /** Also null on iOS, which does not report it. */
  isLocationMocked: boolean | null;
}

/** A field is null when the phone has no sensor for it. */
export interface StampPose {
  /** Magnetic, clockwise from north, from 0 up to 360. */
  headingDeg: number | null;
  headingAxis: HeadingAxis | null;
  /** Positive when the camera points above the horizon. */
  pitchDeg: number | null;
  /** Positive clockwise as the user sees it. */
  rollDeg: number | null;
}

/** The values at the shutter press. */
export interface ShutterValues extends StampPosition, StampPose {
  capturedAtUtc: string;
  utcOffsetMinutes: number;
  /** The camera's raw zoom setting, 0 to 1. It is not a magnification factor. */
  zoom: number;
  /** Absent means "standard". */
  lens?: Lens;
  reading: EnvReading | null;
  /** Present for a photo from the library. `capturedAtUtc` is then the time of the import. */
  importedFile?: ImportedFile;
}

/** The payload that is sealed together with the original image bytes. */
export interface PhotoStamp extends PayloadHeader<'photo'>, ShutterValues {
  photoId: string;
  jobId: string;
  /** Shared by a Before photo and its After photos; null for other kinds. */
  pairId: string | null;
  kind: PhotoKind;
  imageByteCount: number;
  /** Dimensions of the upright image. */
  widthPx: number;
  heightPx: number;
}

export interface Photo {
  id: string;
  stamp: PhotoStamp;
  seal: Seal;
  /** Editable, and outside the seal. */
  caption: string;
  /** Editable, and outside the seal. */
  markup: Markup;
  /** Assigned to a Before photo when it is added to a job, and never changed. Otherwise null. */
  pairNumber: number | null;
  /** On a Before photo, the After photo that the user chose over the most recent one. */
  currentAfterId: string | null;
  /** The sealed original. Its orientation may be an EXIF tag. */
  filePath: string;
  /** An upright copy of at most 2048 px. */
  displayFilePath: string;
  thumbnailFilePath: string;
}

/** A photo as signed content and documents refer to it. */
export interface PhotoSnapshot {
  stamp: PhotoStamp;
  sealHash: string;
  caption: string;
  /** Absent when the photo had none. */
  markup?: Markup;
}

export function createPhotoSnapshot({ stamp, seal, caption, markup }: Photo): PhotoSnapshot {
  return { stamp, sealHash: seal.sealHash, caption, ...(markup.length > 0 && { markup }) };
}

/** Returns `photo` with the caption and markup that the signer of `snapshot` saw. */
export function applyPhotoSnapshot(photo: Photo, { caption, markup = [] }: PhotoSnapshot): Photo {
  return { ...photo, caption, markup };
}

export function hasMarkup({ markup }: Pick<Photo, 'markup'>): boolean {
  return markup.length > 0;
}
