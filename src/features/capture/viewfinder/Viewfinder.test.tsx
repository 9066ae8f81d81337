import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../../test/fakes/fakeJpeg';
import {
  aimPhone,
  openAfterCamera,
  openBeforeCamera,
  reportFix,
  takePhoto,
} from '../../../../test/flows/capture';
import { pressButton, pressControl } from '../../../../test/userActions';

const LANDSCAPE_IMAGE = { bytes: createFakeJpeg(), widthPx: 4032, heightPx: 3024 };

describe('overlay', () => {
  it('starts at 40 % opacity', async () => {
    await openAfterCamera();

    expect(screen.getByTestId('before-overlay')).toHaveStyle({ opacity: 0.4 });
  });

  it.each([
    ['Fainter overlay', 0.3],
    ['Stronger overlay', 0.5],
  ])('steps with %s to an opacity of %d', async (label, opacity) => {
    await openAfterCamera();

    await pressButton(label);

    expect(screen.getByTestId('before-overlay')).toHaveStyle({ opacity });
  });

  it('stops at 80 % opacity', async () => {
    await openAfterCamera();
    fireEvent(screen.getByLabelText('Overlay opacity'), 'change', { nativeEvent: { value: 75 } });

    await pressButton('Stronger overlay');

    expect(screen.getByTestId('before-overlay')).toHaveStyle({ opacity: 0.8 });
  });

  it('turns a sideways Before photo to fit the frame', async () => {
    await openAfterCamera({ image: LANDSCAPE_IMAGE, rollDeg: -90 });

    expect(screen.getByTestId('before-overlay')).toHaveStyle({
      height: '75%',
      transform: [{ rotate: '90deg' }],
    });
  });

  it('can be turned the other way for a floor photo, which has no roll', async () => {
    await openAfterCamera({ image: LANDSCAPE_IMAGE, pitchDeg: -90, rollDeg: null });

    await pressButton('Rotate overlay');

    expect(screen.getByTestId('before-overlay')).toHaveStyle({ transform: [{ rotate: '270deg' }] });
  });
});

describe('controls', () => {
  it('restores the zoom of the Before photo', async () => {
    await openAfterCamera({ zoom: 0.3 });

    expect(screen.getByTestId('camera-view')).toHaveProp('zoom', 0.3);
  });

  it('keeps the zoom for a retake', async () => {
    await openAfterCamera({ zoom: 0.3 });
    await pressButton('Zoom out');
    await takePhoto();

    await pressButton('Retake');

    expect(await screen.findByTestId('camera-view')).toHaveProp('zoom', 0.2);
  });

  it('turns the torch on', async () => {
    await openBeforeCamera();

    await pressControl('switch', 'Torch');

    expect(screen.getByTestId('camera-view')).toHaveProp('isTorchOn', true);
  });

  it('freezes opacity and zoom with Lock', async () => {
    await openAfterCamera({ zoom: 0.3 });

    await pressControl('switch', 'Lock');

    expect(screen.getByLabelText('Overlay opacity')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Fainter overlay' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Stronger overlay' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });
});

describe('hints', () => {
  it('shows both headings and their delta', async () => {
    const { services } = await openAfterCamera({ headingDeg: 2 });

    await aimPhone(services, { headingDeg: 359 });

    expect(screen.getByText('Before 2° N · Now 359° N · 3° off')).toBeOnTheScreen();
  });

  it('replace the heading of the stamp strip', async () => {
    const { services } = await openAfterCamera({ headingDeg: 2 });

    await aimPhone(services, { headingDeg: 359 });

    expect(screen.getAllByText(/359° N/)).toHaveLength(1);
  });

  it('confirms the heading once the phone has turned to it', async () => {
    const { services } = await openAfterCamera({ headingDeg: 90 });
    await aimPhone(services, { headingDeg: 130 });

    await aimPhone(services, { headingDeg: 95 });

    expect(screen.getByText('Heading OK')).toBeOnTheScreen();
  });

  it('turn with a sideways phone, and fit the area below the reading prompt', async () => {
    const { services } = await openAfterCamera({ image: LANDSCAPE_IMAGE, rollDeg: -90 });
    const layout = { width: 360, height: 300 };
    fireEvent(screen.getByTestId('aiming-hints'), 'layout', { nativeEvent: { layout } });

    await aimPhone(services, { rollDeg: -90 });

    expect(screen.getByText('No current reading')).toBeOnTheScreen();
    expect(screen.getByTestId('aiming-hints')).toHaveStyle({
      height: '120%',
      transform: [{ rotate: '90deg' }],
    });
  });

  it('update without re-rendering the camera', async () => {
    const services = createFakeServices();
    const renderCamera = jest.spyOn(services.camera, 'CameraView');
    await openAfterCamera({ headingDeg: 90 }, services);
    renderCamera.mockClear();

    await reportFix(services);
    await aimPhone(services, { headingDeg: 102 });

    expect(screen.getByText('Turn left 12°')).toBeOnTheScreen();
    expect(renderCamera).toHaveBeenCalledTimes(0);
  });

  it('update without re-rendering the overlay', async () => {
    const { services } = await openAfterCamera({ headingDeg: 90 });
    const renderImage = jest.spyOn(Image.prototype, 'render');

    await reportFix(services);
    await aimPhone(services, { headingDeg: 102 });

    expect(screen.getByText('Turn left 12°')).toBeOnTheScreen();
    expect(renderImage).toHaveBeenCalledTimes(0);
  });
});
