import { useState } from 'react';

import type { Photo } from '../../domain/photo/photo';
import { calculateOverlayRotationDeg } from '../../domain/pose/overlayRotation';

const DEFAULT_OVERLAY_OPACITY_PCT = 40;

export interface CameraSettings {
  zoom: number;
  isTorchOn: boolean;
  overlayOpacityPct: number;
  /** Clockwise, in quarter turns from 0 to 270. */
  overlayRotationDeg: number;
  /** Freezes zoom and the overlay. */
  isLocked: boolean;
}

export interface CameraSettingsProps {
  settings: CameraSettings;
  onChangeSettings: (changes: Partial<CameraSettings>) => void;
}

/** Starts from the zoom and rotation of `before`. */
export function useCameraSettings(before: Photo | null): CameraSettingsProps {
  const [settings, setSettings] = useState<CameraSettings>({
    zoom: before?.stamp.zoom ?? 0,
    isTorchOn: false,
    overlayOpacityPct: DEFAULT_OVERLAY_OPACITY_PCT,
    overlayRotationDeg: before ? calculateOverlayRotationDeg(before.stamp) : 0,
    isLocked: false,
  });
  return {
    settings,
    onChangeSettings: (changes) => setSettings((previous) => ({ ...previous, ...changes })),
  };
}
