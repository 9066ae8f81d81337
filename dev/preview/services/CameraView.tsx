import { type ReactNode, useImperativeHandle } from 'react';

import type { Bytes } from '../../../src/domain/bytes';
import { LENSES } from '../../../src/domain/photo/photo';
import { isLandscape } from '../../../src/domain/photo/photoGeometry';
import type { CameraViewProps, CapturedImage } from '../../../src/services/camera';
import { createCanvasContext, encodeJpeg, loadImage } from '../canvas';
import { useDeviceState } from '../deviceState';
import type { Picture } from '../picture';
import { writeTemporaryFile } from './fileSystem';

const MAX_MAGNIFICATION = 4;
const CAPTURE_QUALITY = 0.9;

/** Zoom and torch, as CSS values. */
interface Effects {
  scale: number;
  filter: string;
}

async function renderScene({ url, widthPx, heightPx }: Picture, effects: Effects): Promise<Bytes> {
  const context = createCanvasContext(widthPx, heightPx);
  context.filter = effects.filter;
  context.translate(widthPx / 2, heightPx / 2);
  context.scale(effects.scale, effects.scale);
  context.drawImage(await loadImage(url), -widthPx / 2, -heightPx / 2);
  return encodeJpeg(context.canvas, { widthPx, heightPx, quality: CAPTURE_QUALITY });
}

/** A chosen JPEG is captured byte for byte, with its EXIF orientation and without `effects`. */
async function capturePicture(picture: Picture, effects: Effects): Promise<CapturedImage> {
  const { jpegFile, widthPx, heightPx } = picture;
  const jpeg = jpegFile ? await jpegFile.arrayBuffer() : await renderScene(picture, effects);
  return { uri: await writeTemporaryFile(jpeg), widthPx, heightPx };
}

export function CameraView({
  ref,
  zoom,
  lens,
  isTorchOn,
  onReady,
  onMountError,
}: CameraViewProps): ReactNode {
  const { picture, rollDeg } = useDeviceState();
  const effects: Effects = {
    scale: (lens === 'ultraWide' ? 0.5 : 1) * (1 + zoom * (MAX_MAGNIFICATION - 1)),
    filter: isTorchOn ? 'brightness(1.2)' : 'none',
  };
  // The screen is locked to portrait, so the picture turns against the phone's roll.
  const sidewaysRotation = rollDeg > 0 ? '-90deg' : '90deg';

  useImperativeHandle(ref, () => ({ takePicture: () => capturePicture(picture, effects) }));

  return (
    <div className="viewfinder">
      <img
        alt=""
        src={picture.url}
        className={isLandscape(picture) ? 'sideways' : undefined}
        style={{ ...effects, rotate: isLandscape(picture) ? sidewaysRotation : 'none' }}
        onLoad={() => onReady({ lenses: LENSES, zoomSteps: [0, 0.15, 0.3, 0.5] })}
        onError={onMountError}
      />
    </div>
  );
}
