import { useState } from 'react';
import type { Lens, Photo } from '../../../domain/photo/photo';
import { calculateOverlayRotationDeg } from '../../../domain/pose/overlayRotation';

const DEFAULT_OVERLAY_OPACITY_PCT = 40;

/** The settings that an After photo takes from its Before photo. */
interface Framing {
  zoom: number;
  lens: Lens;
  /** Clockwise, in quarter turns from 0 to 270. */
  overlayRotationDeg: number;
}

export interface CameraSettings extends Framing {
  isTorchOn: boolean;
  overlayOpacityPct: number;
  /** Shows the Before photo's main edges instead of the photo. */
  isOutlineOn: boolean;
  /** Freezes zoom, lens and the overlay. */
  isLocked: boolean;
}

export interface CameraSettingsProps {
  settings: CameraSettings;
  onChangeSettings: (changes: Partial<CameraSettings>) => void;
}

function getFraming(before: Photo | null): Framing {
  return {
    zoom: before?.stamp.zoom ?? 0,
    lens: before?.stamp.lens ?? 'standard',
    overlayRotationDeg: before ? calculateOverlayRotationDeg(before.stamp) : 0,
  };
}

/** Restores the framing of each new `before`. The other settings hold from shot to shot. */
export function useCameraSettings(before: Photo | null): CameraSettingsProps {
  const [framedPhoto, setFramedPhoto] = useState(before);
  const [settings, setSettings] = useState<CameraSettings>({
    ...getFraming(before),
    isTorchOn: false,
    overlayOpacityPct: DEFAULT_OVERLAY_OPACITY_PCT,
    isOutlineOn: false,
    isLocked: false,
  });

  function onChangeSettings(changes: Partial<CameraSettings>): void {
    setSettings((previous) => ({ ...previous, ...changes }));
  }

  if (before !== framedPhoto) {
    setFramedPhoto(before);
    onChangeSettings(getFraming(before));
  }
  return { settings, onChangeSettings };
}
