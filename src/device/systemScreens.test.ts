import { photoLibrary } from './photoLibrary';
import { sharing } from './sharing';
import { isSystemScreenOpen } from './systemScreens';

jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker');
jest.mock('expo-mail-composer');
jest.mock('expo-sharing');
jest.mock('expo-sms');
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const ATTACHMENT = { uri: 'file:///cache/a.pdf', fileName: 'a.pdf', mimeType: 'application/pdf' };
const MESSAGE = { recipient: '', subject: '', body: '', attachment: ATTACHMENT };

it.each([
  ['text composer', () => sharing.textComposer.composeMessage(MESSAGE)],
  ['e-mail composer', () => sharing.emailComposer.composeMessage(MESSAGE)],
  ['share sheet', () => sharing.openShareSheet(ATTACHMENT)],
  ['image share sheet', () => sharing.shareImages([ATTACHMENT])],
  ['photo picker', () => photoLibrary.pickPhotos(1)],
])('counts the %s as open until its call settles', async (_name, openScreen) => {
  const result = openScreen();
  const wasOpen = isSystemScreenOpen();
  await Promise.allSettled([result]);

  expect([wasOpen, isSystemScreenOpen()]).toEqual([true, false]);
});
