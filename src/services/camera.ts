import type { ComponentType, Ref } from 'react';

import type { Lens } from '../domain/photo/photo';
import type { Permission } from './permission';

export interface CapturedImage {
  /** A plaintext JPEG that the caller must delete. Its orientation may be an EXIF tag. */
  uri: string;
  /** Dimensions of the upright image, which is landscape when the phone was held sideways. */
  widthPx: number;
  heightPx: number;
}

export interface CameraHandle {
  /** May never settle, so the caller applies a timeout. */
  takePicture: () => Promise<CapturedImage>;
}

export interface CameraCapabilities {
  lenses: readonly Lens[];
  /** Raw zoom settings, ascending from 0, of which each changes the view. */
  zoomSteps: readonly number[];
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** The raw zoom setting, 0 to 1. */
  zoom: number;
  /** One of those that `onReady` reported. */
  lens: Lens;
  isTorchOn: boolean;
  /** May fire more than once, and on iOS also after `onMountError`. */
  onReady: (capabilities: CameraCapabilities) => void;
  onMountError: () => void;
}

export interface QrScannerViewProps {
  /** Fires repeatedly while a code is in view. */
  onScan: (text: string) => void;
  onMountError: () => void;
}

/** Both views fill their parent. Mount one at a time, after permission is granted. */
export interface Camera extends Permission {
  /** Its parent must be exactly 3:4, so that the preview shows the frame that is captured. */
  CameraView: ComponentType<CameraViewProps>;
  QrScannerView: ComponentType<QrScannerViewProps>;
}
