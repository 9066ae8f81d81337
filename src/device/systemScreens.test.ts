import { camera } from './camera';
import { location } from './location';
import { photoLibrary } from './photoLibrary';
import { sharing } from './sharing';
import { consumeExpectedPause } from './systemScreens';

jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker');
jest.mock('expo-mail-composer');
jest.mock('expo-sharing');
jest.mock('expo-sms');
jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));

const ATTACHMENT = { uri: 'file:///cache/a.pdf', fileName: 'a.pdf', mimeType: 'application/pdf' };
const MESSAGE = { recipient: '', subject: '', body: '', attachment: ATTACHMENT };

it.each([
  ['text composer', () => sharing.textComposer.composeMessage(MESSAGE)],
  ['e-mail composer', () => sharing.emailComposer.composeMessage(MESSAGE)],
  ['share sheet', () => sharing.openShareSheet(ATTACHMENT)],
  ['image share sheet', () => sharing.shareImages([ATTACHMENT])],
  ['camera prompt', () => camera.requestPermission()],
  ['location prompt', () => location.requestPermission()],
  ['photo picker', () => photoLibrary.pickPhotos(1)],
])('expects a pause for the %s', async (_name, openScreen) => {
  const result = openScreen();
  const isPauseExpected = consumeExpectedPause();
  await Promise.allSettled([result]);

  expect(isPauseExpected).toBe(true);
});
