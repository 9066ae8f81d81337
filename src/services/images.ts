import type { Bytes } from '../domain/bytes';
import type { SkiaRuntime } from './skia';

export interface ResizeOptions {
  maxSidePx: number;
  /** 0 to 1. It has little effect on iOS, where only `maxSidePx` controls the size. */
  quality: number;
}

export interface Images {
  /** Returns a JPEG copy of the file at `uri`, never enlarged, with its pixels turned upright. */
  resizeJpeg: (uri: string, options: ResizeOptions) => Promise<Bytes>;
  /** Loads the drawing library on first use. Draw through `withGraphics`, never with it directly. */
  loadSkia: () => Promise<SkiaRuntime>;
  /** Empties the image library's memory and disk caches. */
  clearCaches: () => Promise<void>;
}

export type SkiaLoader = Pick<Images, 'loadSkia'>;
