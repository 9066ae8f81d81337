import { render, screen } from '@testing-library/react-native';
import { type CameraCapturedPicture, CameraView as ExpoCameraView } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle, CameraViewProps } from '../services/camera';
import { CameraView } from './CameraView';

function renderCameraView(props: Partial<CameraViewProps> = {}) {
  const ref = createRef<CameraHandle>();
  render(
    <CameraView
      ref={ref}
      zoom={0}
      isTorchOn={false}
      onReady={jest.fn()}
      onMountError={jest.fn()}
      {...props}
    />,
  );
  return ref;
}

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

it('passes zoom and torch to the camera', () => {
  renderCameraView({ zoom: 0.25, isTorchOn: true });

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
