import type { ReactNode } from 'react';

import { isLandscape } from '../../../src/domain/photo/photoGeometry';
import { SCENE_NAMES } from '../../scenes/drawScene';
import {
  getDeviceState,
  LOCATION_STATES,
  PASSCODE_STATES,
  updateDeviceState,
  useDeviceState,
} from '../deviceState';
import { createScenePicture, loadJpegPicture, type Picture } from '../picture';
import { findQrTexts } from '../services/qrReader';
import { AngleInput, FileInput, SelectInput } from './inputs';

async function scanQrImage(imageFile: File): Promise<void> {
  const [pendingQrText] = await findQrTexts(imageFile);
  if (!pendingQrText) throw new Error(`No QR code was found in ${imageFile.name}`);
  updateDeviceState({ pendingQrText });
}

/** Also turns the phone when the picture changes between portrait and landscape. */
function setPicture(picture: Picture): void {
  if (isLandscape(picture) !== isLandscape(getDeviceState().picture)) {
    updateDeviceState({ rollDeg: isLandscape(picture) ? -90 : 0 });
  }
  updateDeviceState({ picture });
}

export function ControlPanel(): ReactNode {
  const state = useDeviceState();

  return (
    <aside className="controls" aria-label="Preview controls">
      <h2>Preview controls</h2>
      <p>These stand in for the camera and sensors. Whatever the app shares is downloaded.</p>
      <SelectInput
        label="Scene"
        options={SCENE_NAMES}
        value={state.picture.name}
        onChange={(sceneName) => setPicture(createScenePicture(sceneName))}
      />
      <FileInput
        label="Camera JPEG"
        accept="image/jpeg"
        onChoose={async (file) => setPicture(await loadJpegPicture(file))}
      />
      <AngleInput
        label="Heading"
        minDeg={0}
        maxDeg={359}
        valueDeg={state.headingDeg}
        onChange={(headingDeg) => updateDeviceState({ headingDeg })}
      />
      <AngleInput
        label="Pitch"
        minDeg={-90}
        maxDeg={90}
        valueDeg={state.pitchDeg}
        onChange={(pitchDeg) => updateDeviceState({ pitchDeg })}
      />
      <AngleInput
        label="Roll"
        minDeg={-180}
        maxDeg={180}
        valueDeg={state.rollDeg}
        onChange={(rollDeg) => updateDeviceState({ rollDeg })}
      />
      <SelectInput
        label="Location state"
        options={LOCATION_STATES}
        value={state.locationState}
        onChange={(locationState) => updateDeviceState({ locationState })}
      />
      <SelectInput
        label="Camera permission"
        options={['granted', 'undetermined', 'denied', 'blocked']}
        value={state.cameraPermission}
        onChange={(cameraPermission) => updateDeviceState({ cameraPermission })}
      />
      <SelectInput
        label="App state"
        options={['active', 'inactive', 'background']}
        value={state.appState}
        onChange={(appState) => updateDeviceState({ appState })}
      />
      <SelectInput
        label="Passcode"
        options={PASSCODE_STATES}
        value={state.passcodeState}
        onChange={(passcodeState) => updateDeviceState({ passcodeState })}
      />
      <FileInput label="QR image" accept="image/png,image/jpeg" onChoose={scanQrImage} />
    </aside>
  );
}
