import { fireEvent, render, screen } from '@testing-library/react-native';
import { type CameraCapturedPicture, CameraView as ExpoCameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { flushEffects } from '../../test/flushEffects';
import type { CameraCapabilities, CameraHandle, CameraViewProps } from '../services/camera';
import { CameraView } from './CameraView';

function renderCameraView(props: Partial<CameraViewProps> = {}) {
  const ref = createRef<CameraHandle>();
  render(
    <CameraView
      ref={ref}
      zoom={0}
      lens="standard"
      isTorchOn={false}
      onReady={jest.fn()}
      onMountError={jest.fn()}
      {...props}
    />,
  );
  return ref;
}

function getExpoView() {
  return screen.UNSAFE_getByType(ExpoCameraView);
}

async function startCamera(lensNames = ['Back Camera', 'Back Ultra Wide Camera']) {
  jest.spyOn(ExpoCameraView.prototype, 'getAvailableLensesAsync').mockResolvedValue(lensNames);
  fireEvent(getExpoView(), 'cameraReady');
  await flushEffects();
}

afterEach(() => jest.restoreAllMocks());

function mockPicture(picture: Partial<CameraCapturedPicture>) {
  jest
    .spyOn(ExpoCameraView.prototype, 'takePictureAsync')
    .mockResolvedValue(picture as CameraCapturedPicture);
}

it('returns the URI and dimensions of the picture', async () => {
  mockPicture({ uri: 'file:///cache/Camera/1.jpg', width: 3024, height: 4032 });
  const ref = renderCameraView();

  await expect(ref.current?.takePicture()).resolves.toEqual({
    uri: 'file:///cache/Camera/1.jpg',
    widthPx: 3024,
    heightPx: 4032,
  });
});

it('rejects when the capture resolves without a URI', async () => {
  mockPicture({ width: 3024, height: 4032 });
  const ref = renderCameraView();

  await expect(ref.current?.takePicture()).rejects.toThrow('returned no uri');
});

it('passes zoom and torch to the camera', async () => {
  renderCameraView({ zoom: 0.25, isTorchOn: true });

  await startCamera();

  expect(screen.UNSAFE_getByType(ExpoCameraView).props).toMatchObject({
    zoom: 0.25,
    enableTorch: true,
  });
});

it('captures a 4:3 frame that is oriented by gravity', () => {
  renderCameraView();

  expect(screen.UNSAFE_getByType(ExpoCameraView).props).toMatchObject({
    ratio: '4:3',
    responsiveOrientationWhenOrientationLocked: true,
  });
});

it('keeps the torch off until the camera is ready', () => {
  renderCameraView({ isTorchOn: true });

  expect(getExpoView().props).toMatchObject({ enableTorch: false });
});

it.each([
  ['ios', 'Back Ultra Wide Camera', ['standard', 'ultraWide']],
  ['ios', 'Cámara trasera con ultra gran angular', ['standard', 'ultraWide']],
  ['ios', '背面超広角カメラ', ['standard', 'ultraWide']],
  ['ios', '后置超广角相机', ['standard', 'ultraWide']],
  ['ios', '後置超廣角相機', ['standard', 'ultraWide']],
  ['ios', 'Back Dual Wide Camera', ['standard']],
  ['ios', '背面デュアル広角カメラ', ['standard']],
  ['android', 'Back Ultra Wide Camera', ['standard']],
] as const)(
  'on %s with a "%s" reports the lenses %j',
  async (platform, lensName, expectedLenses) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const onReady = jest.fn();
    renderCameraView({ onReady });

    await startCamera([lensName]);

    expect(onReady).toHaveBeenCalledWith(expect.objectContaining({ lenses: expectedLenses }));
  },
);

it('changes the view at each zoom step of a 4× camera on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onReady = jest.fn<undefined, [CameraCapabilities]>();
  renderCameraView({ onReady });

  await startCamera();

  // The formula of expo-camera's ExpoCameraView.kt.
  const magnifications = onReady.mock.lastCall?.[0].zoomSteps.map((zoom) => Math.max(1, zoom * 4));
  expect(magnifications).toEqual([1, 1.2, 1.6, 2.2, 3, 4]);
});

describe('with the ultra-wide lens and the torch on iOS', () => {
  async function startUltraWideCamera() {
    jest.replaceProperty(Platform, 'OS', 'ios');
    renderCameraView({ lens: 'ultraWide', isTorchOn: true });
    await startCamera();
  }

  it('selects the lens by name, with the torch off', async () => {
    await startUltraWideCamera();

    expect(getExpoView().props).toMatchObject({
      selectedLens: 'Back Ultra Wide Camera',
      enableTorch: false,
    });
  });

  it('turns the torch on once the lens is attached', async () => {
    await startUltraWideCamera();

    fireEvent(getExpoView(), 'availableLensesChanged');

    expect(getExpoView().props).toMatchObject({ enableTorch: true });
  });
});
