import { File } from 'expo-file-system';
import { composeAsync, MailComposerStatus } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { sendSMSAsync } from 'expo-sms';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { Message } from '../services/sharing';
import { sharing } from './sharing';

jest.mock('expo-mail-composer');
jest.mock('expo-sharing');
jest.mock('expo-sms');
jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));

const FILE_URI = 'file:///cache/shared/Certificate.pdf';
const CONTENT_URI = 'content://app.provider/shared/Certificate.pdf';
const ATTACHMENT = { uri: FILE_URI, fileName: 'Certificate.pdf', mimeType: 'application/pdf' };

function buildMessage(recipient = ''): Message {
  return { recipient, subject: 'Subject', body: 'Body', attachment: ATTACHMENT };
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue(CONTENT_URI);
  jest.mocked(sendSMSAsync).mockResolvedValue({ result: 'unknown' });
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.SENT });
});

describe('textComposer', () => {
  it.each([
    { platform: 'ios', uri: FILE_URI },
    { platform: 'android', uri: CONTENT_URI },
  ] as const)('attaches $uri on $platform', async ({ platform, uri }) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await sharing.textComposer.composeMessage(buildMessage('555-0100'));

    expect(sendSMSAsync).toHaveBeenCalledWith(['555-0100'], 'Body', {
      attachments: { uri, filename: 'Certificate.pdf', mimeType: 'application/pdf' },
    });
  });

  it('omits an empty recipient', async () => {
    await sharing.textComposer.composeMessage(buildMessage(''));

    expect(sendSMSAsync).toHaveBeenCalledWith([], 'Body', expect.anything());
  });

  it.each(['sent', 'cancelled', 'unknown'] as const)('returns the result %s', async (result) => {
    jest.mocked(sendSMSAsync).mockResolvedValue({ result });

    await expect(sharing.textComposer.composeMessage(buildMessage())).resolves.toBe(result);
  });
});

describe('emailComposer', () => {
  it('attaches the file URI', async () => {
    await sharing.emailComposer.composeMessage(
      buildMessage('client@example.com, office@example.com'),
    );

    expect(composeAsync).toHaveBeenCalledWith({
      recipients: ['client@example.com', 'office@example.com'],
      subject: 'Subject',
      body: 'Body',
      attachments: [FILE_URI],
    });
  });

  it.each([
    { platform: 'ios', status: MailComposerStatus.SENT, expected: 'sent' },
    { platform: 'ios', status: MailComposerStatus.CANCELLED, expected: 'cancelled' },
    { platform: 'ios', status: MailComposerStatus.SAVED, expected: 'unknown' },
    { platform: 'android', status: MailComposerStatus.SENT, expected: 'unknown' },
  ] as const)(
    'returns $expected for status $status on $platform',
    async ({ platform, status, expected }) => {
      jest.replaceProperty(Platform, 'OS', platform);
      jest.mocked(composeAsync).mockResolvedValue({ status });

      await expect(sharing.emailComposer.composeMessage(buildMessage())).resolves.toBe(expected);
    },
  );
});

it('opens the share sheet with the file URI and MIME type', async () => {
  await sharing.openShareSheet(ATTACHMENT);

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'application/pdf' });
});

it('shares several images in one sheet that resolves on cancel', async () => {
  const openSheet = jest.spyOn(Share, 'open');
  const urls = ['file:///cache/shared/1.jpg', 'file:///cache/shared/2.jpg'];

  await sharing.shareImages(urls.map((uri) => ({ ...ATTACHMENT, uri })));

  expect(openSheet.mock.calls).toEqual([[{ urls, type: 'image/jpeg', failOnCancel: false }]]);
});
